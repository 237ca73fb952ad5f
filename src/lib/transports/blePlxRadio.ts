import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { RadioProblem } from '@/lib/link/connectionState';
import { createListeners } from './listeners';

/** Unknown and Resetting are left out: they pass by themselves. */
const SETTLED_STATES: Partial<Record<State, RadioProblem | null>> = {
  [State.PoweredOn]: null,
  [State.PoweredOff]: 'radioOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'noBluetooth',
};

const ANDROID_12 = 31;

/** The library asks for nothing on Android. iOS asks by itself when the manager is made. */
async function hasPermission(prompt: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const needed =
    Platform.Version >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];

  const held = await Promise.all(needed.map((each) => PermissionsAndroid.check(each)));
  if (held.every(Boolean)) return true;
  if (!prompt) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((each) => answers[each] === RESULTS.GRANTED);
}

/** The library's manager, and whether the radio behind it may be used. */
export function createBlePlxRadio() {
  const changes = createListeners<RadioProblem | null>();
  let made: BleManager | null = null;

  /** Made on first use, since making it raises the permission prompt on iOS. */
  function manager(): BleManager {
    if (made) return made;
    made = new BleManager();
    made.onStateChange((state) => {
      const problem = SETTLED_STATES[state];
      if (problem !== undefined) changes.emit(problem);
    });
    return made;
  }

  function settledState(): Promise<RadioProblem | null> {
    let stopListening = () => {};
    return new Promise<RadioProblem | null>((resolve, reject) => {
      // Listening comes first, or a change that lands during the question would be missed.
      stopListening = changes.add(resolve);
      manager()
        .state()
        .then((state) => {
          const problem = SETTLED_STATES[state];
          if (problem !== undefined) resolve(problem);
        }, reject);
    }).finally(() => stopListening());
  }

  return {
    manager,
    onChange: changes.add,
    check: async (prompt: boolean): Promise<RadioProblem | null> =>
      (await hasPermission(prompt)) ? settledState() : 'permissionDenied',
  };
}
