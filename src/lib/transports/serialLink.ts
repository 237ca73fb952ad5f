import type { Cancel } from '@/lib/clock';
import { createTask, type Task } from '@/lib/link/task';
import { LinkError, type RobotTransport } from '@/lib/link/transport';
import { createLineFramer } from './lineFramer';
import { createListeners } from './listeners';
import { chooseSerialPort, type Characteristic } from './serialPort';

/** One device, as both Bluetooth libraries can present it. */
export interface Peripheral {
  connect(): Promise<unknown>;
  disconnect(): Promise<unknown>;
  onDisconnect(listener: () => void): Cancel;
  /** The characteristics of those services that the kit profile names. */
  discover(): Promise<Characteristic[]>;
}

type SerialLink = Pick<RobotTransport, 'connect' | 'write' | 'onLine' | 'onDrop' | 'disconnect'>;

interface Link {
  deviceId: string;
  task: Task;
  /** Set once the serial port is open. */
  toRobot?: Characteristic;
}

/** All that the two Bluetooth transports do alike: a serial line to one device at a time. */
export function createSerialLink(peripheralOf: (deviceId: string) => Peripheral): SerialLink {
  const lines = createListeners<string>();
  const drops = createListeners();
  let current: Link | null = null;
  let closed: Promise<unknown> = Promise.resolve();

  async function open(link: Link) {
    const { deviceId, task } = link;
    const peripheral = peripheralOf(deviceId);
    const hangUp = () => {
      // Rejects if the connection is gone already, which is what we wanted.
      closed = peripheral.disconnect().catch(() => {});
    };
    task.onEnd(() => {
      hangUp();
      if (current !== link) return;
      current = null;
      if (link.toRobot) drops.emit();
    });

    await task.step(async () => {
      await peripheral.connect();
      // A cancel can miss a connection that is just being made, which would keep the robot taken.
      if (task.isOver() && current?.deviceId !== deviceId) hangUp();
    });
    // Not sooner: the event also fires for a failed connect and for our own earlier disconnect.
    task.onEnd(peripheral.onDisconnect(() => task.end(new LinkError('connectFailed'))));

    const port = chooseSerialPort(await task.step(peripheral.discover));
    if (!port) throw new LinkError('notARobot');
    await task.step(() => port.fromRobot.listen(task, createLineFramer(lines.emit)));
    task.throwIfOver();
    link.toRobot = port.toRobot;
  }

  async function disconnect() {
    const link = current;
    current = null;
    link?.task.end();
    await closed;
  }

  return {
    async connect(deviceId) {
      void disconnect();
      const link: Link = { deviceId, task: createTask() };
      current = link;
      try {
        await open(link);
      } catch (error) {
        link.task.end();
        throw error;
      }
    },
    async write(text) {
      const toRobot = current?.toRobot;
      if (!toRobot) throw new LinkError('disconnected');
      await toRobot.write(text, toRobot.writesWithResponse);
    },
    onLine: lines.add,
    onDrop: drops.add,
    disconnect,
  };
}
