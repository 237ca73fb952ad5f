import { createFakeRobot, type FakeRobot } from './fakeRobot';

const refuse = (name, message) => Promise.reject(new DOMException(message, name));

/** An event target that can tell how many listeners it has. */
function countingTarget(listeners: Set<unknown>) {
  const target = new EventTarget();
  const { addEventListener, removeEventListener } = EventTarget.prototype;
  return Object.assign(target, {
    addEventListener(type, listener) {
      listeners.add(listener);
      addEventListener.call(target, type, listener);
    },
    removeEventListener(type, listener) {
      listeners.delete(listener);
      removeEventListener.call(target, type, listener);
    },
  });
}

function createDevice(robot: FakeRobot, allowed: Set<string>, browser, listeners) {
  const device = Object.assign(countingTarget(listeners), {
    id: robot.id,
    name: robot.localName ?? robot.name ?? undefined,
  });
  /** Everything discovered belongs to one connection, and is useless after it. */
  let link = null;

  function endLink() {
    const ended = link;
    if (!ended) return;
    link = null;
    robot.radio.detach();
    ended.abort?.(new DOMException('GATT Server is disconnected.', 'NetworkError'));
    device.dispatchEvent(new Event('gattserverdisconnected'));
  }

  function operate(own, operation) {
    if (!own || own !== link) return refuse('NetworkError', 'GATT Server is disconnected.');
    if (own.abort) return refuse('NetworkError', 'GATT operation already in progress.');
    return new Promise((resolve, reject) => {
      own.abort = reject;
      operation().then(resolve, reject);
    }).finally(() => (own.abort = null));
  }

  function characteristicOf(own, layout) {
    const write = (withResponse) => (bytes) =>
      operate(own, () => robot.radio.write(layout, new TextDecoder().decode(bytes), withResponse));
    const characteristic = Object.assign(countingTarget(listeners), {
      uuid: layout.uuid,
      properties: layout,
      writeValueWithResponse: write(true),
      writeValueWithoutResponse: write(false),
      startNotifications: () =>
        operate(own, async () => {
          await robot.radio.pass('subscribe');
          if (layout.carriesReplies) own.subscribed = characteristic;
          return characteristic;
        }),
    });
    return characteristic;
  }

  function onPacket(text) {
    if (!link?.subscribed) return;
    link.subscribed.value = new DataView(Uint8Array.from(text, (c) => c.charCodeAt(0)).buffer);
    link.subscribed.dispatchEvent(new Event('characteristicvaluechanged'));
  }

  async function discover(own) {
    await robot.radio.pass('discover');
    const uuids = [...allowed].filter((uuid) =>
      robot.characteristics.some(({ service }) => service === uuid),
    );
    if (uuids.length === 0) return refuse('NotFoundError', 'No Services found in device.');
    return uuids.map((uuid) => ({
      uuid,
      getCharacteristics: () =>
        operate(own, async () =>
          robot.characteristics
            .filter(({ service }) => service === uuid)
            .map((layout) => characteristicOf(own, layout)),
        ),
    }));
  }

  const gatt = {
    device,
    get connected() {
      return link !== null;
    },
    // As in older Chrome, `disconnect` does not call off a connect that is under way.
    async connect() {
      robot.connectAttempts++;
      await robot.radio.pass('connect');
      if (!robot.inRange || !browser.radioOn) return refuse('NetworkError', 'Connection failed.');
      link ??= {};
      robot.radio.attach({ onPacket, onDrop: endLink });
      return gatt;
    },
    disconnect: endLink,
    getPrimaryServices: () => operate(link, () => discover(link)),
  };
  return Object.assign(device, { gatt });
}

/** A `navigator.bluetooth` (the `bluetooth` field) with its controls. Runs in a page or in Node. */
export function createFakeWebBluetooth({ robots = [createFakeRobot()] } = {}) {
  const devices = new Map();
  const allowed = new Set<string>();
  const listeners = new Set();
  let permitted = true;

  async function requestDevice({ filters = [], acceptAllDevices = false, optionalServices = [] }) {
    if (globalThis.navigator?.userActivation?.isActive === false) {
      return refuse('SecurityError', 'Must be handling a user gesture to show a request.');
    }
    if (acceptAllDevices === filters.length > 0) throw new TypeError('Give filters or accept all.');
    if (optionalServices.some((uuid) => /[A-Z]/.test(uuid))) throw new TypeError('Invalid UUID.');
    if (!permitted) return refuse('NotFoundError', 'User denied the browser permission to scan.');

    const matches = ({ localName, name }) =>
      acceptAllDevices || filters.some((each) => (localName ?? name)?.startsWith(each.namePrefix));
    browser.choosersOpened++;
    const robot = await browser.choose(robots.filter((each) => each.inRange && matches(each)));
    if (!robot) return refuse('NotFoundError', 'User cancelled the requestDevice() chooser.');

    for (const uuid of optionalServices) allowed.add(uuid);
    if (!devices.has(robot)) devices.set(robot, createDevice(robot, allowed, browser, listeners));
    return devices.get(robot);
  }

  const browser = {
    bluetooth: { requestDevice, getAvailability: async () => !browser.blocked },
    /** By a school's policy. The radio's switch makes no difference to `getAvailability`. */
    blocked: false,
    robots,
    robot: robots[0],
    radioOn: true,
    choosersOpened: 0,
    /** What the student picks among the robots listed. Nothing means closing the chooser. */
    choose: (listed: FakeRobot[]): unknown => listed[0],
    setRadio(on: boolean) {
      browser.radioOn = on;
      if (!on) for (const robot of robots) robot.drop();
    },
    setPermission(granted: boolean) {
      permitted = granted;
    },
    listenerCount: () => listeners.size,
  };
  return browser;
}

/** For a page's init script. */
export function installFakeWebBluetooth(options?: { robots?: FakeRobot[] }) {
  const browser = createFakeWebBluetooth(options);
  Object.defineProperty(navigator, 'bluetooth', { value: browser.bluetooth, configurable: true });
  return browser;
}
