import { installFakeBlePlx } from '../../support/fakeBlePlx';
import { createFakeWebBluetooth } from '../../support/fakeWebBluetooth';
import { pass, withFakeTime } from './phone';
import { parseReply } from '@/lib/link/protocol';
import { createBluetoothTransport } from '@/lib/transports/bluetooth';
import { createPracticeRobot } from '@/lib/transports/practiceRobot';
import { createWebBluetoothTransport } from '@/lib/transports/webBluetooth';

withFakeTime();

const controlsOf = (robot) => ({
  written: () => robot.lines,
  drop: robot.drop,
  setSilent: (silent) => (robot.silent = silent),
});

const TRANSPORTS = {
  'ble-plx'() {
    const { robot } = installFakeBlePlx();
    return { transport: createBluetoothTransport(), robot: controlsOf(robot) };
  },
  'Web Bluetooth'() {
    const { robot, bluetooth } = createFakeWebBluetooth();
    return { transport: createWebBluetoothTransport(bluetooth), robot: controlsOf(robot) };
  },
  'practice robot'() {
    const practice = createPracticeRobot();
    return { transport: practice, robot: practice };
  },
};

describe.each(Object.keys(TRANSPORTS))('RobotTransport contract: %s', (name) => {
  let transport, robot, device, lines, onDrop;

  beforeEach(async () => {
    ({ transport, robot } = TRANSPORTS[name]());
    expect(await transport.checkRadio({ prompt: true })).toBeNull();
    const scan = transport.scan({ showAll: false }, (found) => (device = found));
    await pass();
    transport.stopScan();
    await scan;

    lines = [];
    onDrop = jest.fn();
    transport.onLine((line) => lines.push(line));
    transport.onDrop(onDrop);
    await transport.connect(device.id);
  });

  async function send(text) {
    await transport.write(text);
    await pass();
  }

  test('writes nothing of its own, and answers HELLO with a handshake', async () => {
    await send('HELLO\n');
    expect(robot.written()).toEqual(['HELLO']);
    expect(lines.map(parseReply)).toMatchObject([{ type: 'handshake' }]);
  });

  test('carries several lines in one write, and gives each reply without its ending', async () => {
    await send('S,S1,180\nD,M1,-100\n');
    expect(robot.written()).toEqual(['S,S1,180', 'D,M1,-100']);
    expect(lines).toEqual(['OK', 'OK']);
  });

  test('passes on an ERR and stays usable', async () => {
    await send('S,S9,90\n');
    await send('STOP\n');
    expect(lines.map((line) => parseReply(line).type)).toEqual(['error', 'ok']);
  });

  test('never replies inside the call to write', async () => {
    const writing = transport.write('STOP\n');
    expect(lines).toEqual([]);
    await writing;
  });

  test('a write to a silent robot still resolves', async () => {
    robot.setSilent(true);
    await send('STOP\n');
    expect(robot.written()).toEqual(['STOP']);
    expect(lines).toEqual([]);
  });

  test('reports a drop once, and then refuses to write', async () => {
    robot.drop();
    robot.drop();
    await pass();
    expect(onDrop).toHaveBeenCalledTimes(1);
    await expect(transport.write('STOP\n')).rejects.toThrow();
  });

  test('our own disconnect is no drop, and may be repeated', async () => {
    await transport.disconnect();
    await transport.disconnect();
    await pass();
    expect(onDrop).not.toHaveBeenCalled();
    await expect(transport.write('STOP\n')).rejects.toThrow();
  });

  test.each(['drop', 'disconnect', 'nothing'])('connects again after %s', async (ending) => {
    if (ending === 'drop') robot.drop();
    if (ending === 'disconnect') await transport.disconnect();
    await transport.connect(device.id);
    await send('STOP\n');
    expect(lines).toEqual(['OK']);
    expect(onDrop).toHaveBeenCalledTimes(ending === 'drop' ? 1 : 0);
  });

  test('a removed listener hears nothing', async () => {
    const listener = jest.fn();
    transport.onLine(listener)();
    transport.onDrop(listener)();
    await send('STOP\n');
    robot.drop();
    expect(listener).not.toHaveBeenCalled();
  });

  test('stopping a scan that is not running leaves the link alone', async () => {
    transport.stopScan();
    await send('STOP\n');
    expect(lines).toEqual(['OK']);
  });
});
