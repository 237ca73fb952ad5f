import { DeviceEventEmitter, Platform } from 'react-native';

export const CODE = {
  cancelled: 2,
  timedOut: 3,
  unauthorized: 101,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  discoveryFailed: 300,
  writeFailed: 401,
  notifyFailed: 403,
  scanStartFailed: 600,
  locationOff: 601,
};

/** The native side passes errors as JSON in a message. */
export const bleError = (errorCode) => new Error(JSON.stringify({ errorCode }));

const failWith = (code) => () => Promise.reject(bleError(code));
const isAndroid = Platform.OS === 'android';

/** The part of the fake native module that connects, discovers, writes and notifies. */
export function createNativeLinks(phone) {
  /** Connections and attempts at one, by device id. */
  const links = new Map();
  /** A characteristic's id is its index here. */
  const discovered = [];

  function endLink(link, code) {
    if (links.get(link.robot.id) !== link) return;
    links.delete(link.robot.id);
    clearTimeout(link.timeout);
    if (link.connected) link.robot.radio.detach();
    for (const reject of link.pending) reject(bleError(code));
    // The error is null whatever the cause. Only iOS is quiet about an attempt that we cancel.
    if (link.connected || isAndroid || code !== CODE.cancelled) {
      DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: link.robot.id }]);
    }
  }

  /** An operation that fails as soon as its link ends. */
  function operate(link, operation) {
    if (!link || links.get(link.robot.id) !== link) return failWith(CODE.notConnected)();
    return new Promise((resolve, reject) => {
      link.pending.add(reject);
      operation(link)
        .then(resolve, reject)
        .finally(() => link.pending.delete(reject));
    });
  }

  /** On Android both directions share one value when they share a characteristic. */
  function garbles(direction, layout) {
    const now = isAndroid && layout.takesLines && layout.carriesReplies;
    if (!now || phone.garbleNext !== direction) return false;
    phone.garbleNext = null;
    return true;
  }

  function onPacket(link, text) {
    if (!link.monitor) return;
    const value = btoa(garbles('reply', link.monitor.layout) ? link.lastWrite : text);
    link.lastReply = text;
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, link.monitor.transactionId]);
  }

  async function connectToDevice(id, options) {
    if (!phone.radioOn) throw bleError(CODE.poweredOff);
    const robot = phone.robots.find((each) => each.id === id);
    const link = { robot, pending: new Set(), acknowledgements: [], lastWrite: '', lastReply: '' };
    const masked = isAndroid && (options?.requestMTU || options?.connectionPriority);
    const fail = () => endLink(link, masked ? CODE.cancelled : CODE.connectionFailed);
    links.set(id, link);
    robot.connectAttempts++;
    if (options?.timeout) {
      const code = isAndroid ? CODE.cancelled : CODE.timedOut;
      link.timeout = setTimeout(() => endLink(link, code), options.timeout);
    }
    return operate(link, async () => {
      await robot.radio.pass('connect').catch(fail);
      if (!robot.inRange || links.get(id) !== link) return new Promise(() => {});
      clearTimeout(link.timeout);
      link.connected = true;
      robot.radio.attach({
        onPacket: (text) => onPacket(link, text),
        onDrop: () => endLink(link, CODE.disconnected),
      });
      return { id };
    });
  }

  async function cancelDeviceConnection(id) {
    const link = links.get(id);
    if (!link) throw bleError(isAndroid ? CODE.notConnected : CODE.cancelled);
    endLink(link, CODE.cancelled);
    if (!link.connected && !isAndroid) throw bleError(CODE.cancelled);
    await link.robot.radio.pass('disconnect').catch(failWith(CODE.notConnected));
    return { id };
  }

  function writeCharacteristic(characteristicId, base64, withResponse) {
    const { link, layout } = discovered[characteristicId];
    link.lastWrite = atob(base64);
    const text = garbles('write', layout) ? link.lastReply : link.lastWrite;
    const send = (resolve, reject) => {
      // On iOS the first acknowledgement resolves every write that waits for one.
      const waiting = !isAndroid && withResponse ? link.acknowledgements : [];
      waiting.push(resolve);
      link.robot.radio.write(layout, text, withResponse).then(
        () => waiting.splice(0).forEach((each) => each({})),
        () => reject(bleError(CODE.writeFailed)),
      );
    };
    return operate(link, () => new Promise(send));
  }

  const monitors = new Map();

  function monitorCharacteristic(characteristicId, transactionId) {
    const { link, layout } = discovered[characteristicId];
    const untilCancelled = (_resolve, reject) => {
      monitors.set(transactionId, () => {
        link.monitor = null;
        reject(bleError(CODE.cancelled));
      });
      link.robot.radio.pass('subscribe').then(
        () => layout.carriesReplies && (link.monitor = { layout, transactionId }),
        () => reject(bleError(CODE.notifyFailed)),
      );
    };
    return operate(link, () => new Promise(untilCancelled));
  }

  function describeCharacteristic(link, layout) {
    return {
      id: discovered.push({ link, layout }) - 1,
      uuid: layout.uuid,
      serviceUUID: layout.service,
      isWritableWithResponse: layout.write,
      isWritableWithoutResponse: layout.writeWithoutResponse,
      isNotifiable: layout.notify,
      isIndicatable: layout.indicate,
    };
  }

  return {
    endAll: () => [...links.values()].forEach((link) => endLink(link, CODE.poweredOff)),
    methods: {
      connectToDevice,
      cancelDeviceConnection,
      writeCharacteristic,
      monitorCharacteristic,
      isDeviceConnected: async (id) => links.get(id)?.connected === true,
      cancelTransaction: async (transactionId) => monitors.get(transactionId)?.(),
      requestConnectionPriorityForDevice: (id, priority) =>
        operate(links.get(id), async () => {
          if (phone.refusesPriority) throw bleError(CODE.cancelled);
          phone.priority = priority;
          return { id };
        }),
      discoverAllServicesAndCharacteristicsForDevice: (id) =>
        operate(links.get(id), ({ robot }) =>
          robot.radio.pass('discover').then(() => ({ id }), failWith(CODE.discoveryFailed)),
        ),
      servicesForDevice: (id) =>
        operate(links.get(id), async ({ robot }) =>
          [...new Set(robot.characteristics.map((each) => each.service))].map((uuid) => ({ uuid })),
        ),
      characteristicsForDevice: (id, service) =>
        operate(links.get(id), async (link) =>
          link.robot.characteristics
            .filter((layout) => layout.service === service)
            .map((layout) => describeCharacteristic(link, layout)),
        ),
    },
  };
}
