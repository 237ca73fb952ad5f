import type { Cancel } from '@/lib/clock';
import { LinkError } from '@/lib/link/transport';
import type { Peripheral } from './serialLink';
import type { Characteristic } from './serialPort';

export function isNotFound(error: unknown): boolean {
  return (error as Partial<DOMException> | null)?.name === 'NotFoundError';
}

/** The browser rejects where it could have returned an empty list. */
function noneIfNotFound(error: unknown): never[] {
  if (isNotFound(error)) return [];
  throw error;
}

function listenTo(target: EventTarget, type: string, listener: () => void): Cancel {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}

export function webPeripheral(device: BluetoothDevice | undefined): Peripheral {
  if (!device?.gatt) throw new LinkError('connectFailed');
  const server = device.gatt;
  return {
    connect: () => server.connect(),
    disconnect: async () => server.disconnect(),
    onDisconnect: (listener) => listenTo(device, 'gattserverdisconnected', listener),
    async discover() {
      const found: Characteristic[] = [];
      // One at a time: the browser rejects an operation while another is under way.
      for (const service of await server.getPrimaryServices().catch(noneIfNotFound)) {
        const characteristics = await service.getCharacteristics().catch(noneIfNotFound);
        found.push(...characteristics.map((each) => toCharacteristic(service.uuid, each)));
      }
      return found;
    },
  };
}

function toCharacteristic(
  service: string,
  source: BluetoothRemoteGATTCharacteristic,
): Characteristic {
  const { write, writeWithoutResponse, notify, indicate } = source.properties;
  return {
    service,
    uuid: source.uuid,
    writesWithResponse: write,
    writesWithoutResponse: writeWithoutResponse,
    notifies: notify || indicate,
    write(text, withResponse) {
      const bytes = new TextEncoder().encode(text);
      return withResponse
        ? source.writeValueWithResponse(bytes)
        : source.writeValueWithoutResponse(bytes);
    },
    listen(link, onText) {
      const passOn = () => onText(new TextDecoder().decode(source.value));
      link.onEnd(listenTo(source, 'characteristicvaluechanged', passOn));
      return source.startNotifications();
    },
  };
}
