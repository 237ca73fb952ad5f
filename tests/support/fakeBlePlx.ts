// A fake of NativeModules.BlePlx, which react-native-ble-plx's real JavaScript runs over.
// Import it before anything that imports the library, which reads the native module once.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { bleError, CODE, createNativeLinks } from './fakeBlePlxLinks';
import { createFakeRobot } from './fakeRobot';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
const LOW_LATENCY = 2;
const ADVERTISING_MS = 500;
const LOW_POWER_SCAN_MS = 5000;
const isAndroid = Platform.OS === 'android';

NativeModules.BlePlx = {
  ...Object.fromEntries(EVENTS.map((name) => [name, name])),
  addListener() {},
  removeListeners() {},
};

/** Puts a fresh phone behind the native module: radio on, and permission granted once asked. */
export function installFakeBlePlx({ robots = [createFakeRobot()], androidApi = 34 } = {}) {
  let permission = 'unasked';
  let promptAnswered = Promise.resolve();
  /** Unknown or Resetting, while the system has not made up its mind. */
  let passingState = null;
  const scanStarts = [];
  const scans = new Set();
  let latestScan = null;

  function state() {
    if (passingState) return passingState;
    if (!phone.supported) return 'Unsupported';
    if (!isAndroid && permission === 'denied') return 'Unauthorized';
    return phone.radioOn ? 'PoweredOn' : 'PoweredOff';
  }

  function announce(passing = null) {
    passingState = passing;
    DeviceEventEmitter.emit('StateChangeEvent', state());
  }

  async function prompt() {
    phone.prompts++;
    await promptAnswered;
    if (permission === 'unasked') permission = 'granted';
  }

  async function createClient() {
    phone.managersMade++;
    if (isAndroid) return;
    passingState = 'Unknown';
    await (permission === 'unasked' ? prompt() : null);
    announce();
  }

  function scanRefusal() {
    if (!phone.radioOn) return CODE.poweredOff;
    if (permission === 'denied' || (isAndroid && permission !== 'granted'))
      return CODE.unauthorized;
    if (!isAndroid) return null;
    if (androidApi < 31 && !phone.locationOn) return CODE.locationOff;
    if (Date.now() - (scanStarts.at(-5) ?? -Infinity) < 30_000) return CODE.scanStartFailed;
    scanStarts.push(Date.now());
    return null;
  }

  function stopScan(scan) {
    clearTimeout(scan?.timer);
    scans.delete(scan);
  }

  async function startDeviceScan(_uuids, options) {
    const refusal = scanRefusal();
    if (refusal) return void DeviceEventEmitter.emit('ScanEvent', [bleError(refusal).message]);
    // Android loses hold of a scan that is still running. iOS replaces it.
    if (!isAndroid) stopScan(latestScan);
    const scan = (latestScan = { seen: new Set(), timer: undefined });
    scans.add(scan);

    const advertise = () => {
      if (!scans.has(scan)) return;
      scan.timer = setTimeout(advertise, ADVERTISING_MS);
      for (const { id, name, localName, rssi, inRange, isConnected } of robots) {
        const repeat = scan.seen.has(id) && !isAndroid && !options?.allowDuplicates;
        if (!inRange || isConnected() || repeat) continue;
        scan.seen.add(id);
        DeviceEventEmitter.emit('ScanEvent', [null, { id, name, localName, rssi }]);
      }
    };
    if (isAndroid && options?.scanMode !== LOW_LATENCY) {
      scan.timer = setTimeout(advertise, LOW_POWER_SCAN_MS);
    } else void Promise.resolve().then(advertise);
  }

  const phone = {
    robots,
    robot: robots[0],
    radioOn: true,
    supported: true,
    /** Only Android before 12 cares. */
    locationOn: true,
    refusesPriority: false,
    /** "write" or "reply": Android spoils the next one, on a characteristic used both ways. */
    garbleNext: null,

    prompts: 0,
    permissionsAsked: [],
    managersMade: 0,
    priority: null,
    runningScans: () => scans.size,
    listenerCount: () => EVENTS.reduce((n, name) => n + DeviceEventEmitter.listenerCount(name), 0),

    /** The answer to the prompt, or a change made in the system's settings. */
    setPermission(granted: boolean) {
      permission = granted ? 'granted' : 'denied';
      if (!isAndroid) announce();
    },
    /** The prompt stays up until the result is called. */
    holdPrompt(): () => void {
      let answer;
      promptAnswered = new Promise((resolve) => (answer = resolve));
      return answer;
    },
    /** Android passes through Resetting, and its links drop before it says that it is off. */
    setRadio(on: boolean, { settleMs = 0 } = {}) {
      if (isAndroid || settleMs > 0) announce('Resetting');
      phone.radioOn = on;
      if (!on) {
        scans.forEach(stopScan);
        links.endAll();
      }
      if (settleMs > 0) setTimeout(() => announce(), settleMs);
      else announce();
    },
  };

  const links = createNativeLinks(phone);
  Object.assign(NativeModules.BlePlx, links.methods, {
    createClient,
    destroyClient: async () => {},
    state: async () => state(),
    startDeviceScan,
    stopDeviceScan: async () => stopScan(latestScan),
  });

  if (isAndroid) {
    Object.defineProperty(Platform, 'Version', { value: androidApi, configurable: true });
    PermissionsAndroid.check = async () => permission === 'granted';
    PermissionsAndroid.requestMultiple = async (names) => {
      phone.permissionsAsked = names;
      await prompt();
      return Object.fromEntries(names.map((name) => [name, permission]));
    };
  }
  return phone;
}
