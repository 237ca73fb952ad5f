import {
  ConnectionPriority,
  type BleManager,
  type Characteristic as BleCharacteristic,
} from 'react-native-ble-plx';
import { toLinkError } from './blePlxErrors';
import type { Peripheral } from './serialLink';
import { SERIAL_SERVICES, type Characteristic } from './serialPort';

/** Later than the app's own limit. It ends an attempt that a cancel missed; iOS never would. */
const NATIVE_CONNECT_TIMEOUT_MS = 15_000;

function failToConnect(error: unknown): never {
  throw toLinkError(error, 'connectFailed');
}

export function blePlxPeripheral(manager: BleManager, deviceId: string): Peripheral {
  async function discover() {
    // Asked for here because, as a connect option, it hides why an Android connect failed.
    // It only shortens the connection interval, so a refusal does not matter.
    manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High).catch(() => {});

    const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const found = await Promise.all(
      SERIAL_SERVICES.filter((uuid) => serviceUUIDs?.includes(uuid)).map((uuid) =>
        manager.characteristicsForDevice(deviceId, uuid),
      ),
    );
    return found.flat().map(toCharacteristic);
  }

  return {
    connect: () =>
      manager
        .connectToDevice(deviceId, { timeout: NATIVE_CONNECT_TIMEOUT_MS })
        .catch(failToConnect),
    disconnect: () => manager.cancelDeviceConnection(deviceId),
    onDisconnect(listener) {
      const subscription = manager.onDeviceDisconnected(deviceId, listener);
      return () => subscription.remove();
    },
    discover: () => discover().catch(failToConnect),
  };
}

function toCharacteristic(source: BleCharacteristic): Characteristic {
  return {
    service: source.serviceUUID,
    uuid: source.uuid,
    writesWithResponse: source.isWritableWithResponse,
    writesWithoutResponse: source.isWritableWithoutResponse,
    notifies: source.isNotifiable || source.isIndicatable,
    write: (text, withResponse) =>
      withResponse ? source.writeWithResponse(btoa(text)) : source.writeWithoutResponse(btoa(text)),
    // The library never says when notifications are on. The handshake's repeats cover the gap.
    async listen(link, onText) {
      const monitor = source.monitor((error, update) => {
        // Removing the monitor reports an error too, but by then the link is over.
        if (error) link.end(toLinkError(error, 'connectFailed'));
        else if (update?.value && !link.isOver()) onText(atob(update.value));
      });
      link.onEnd(() => monitor.remove());
    },
  };
}
