import { BOTH_RADIOS, connected, pass, withFakeTime } from './phone';
import { CONNECTING_LINES } from '../../support/fakeRobot';

withFakeTime();

describe.each(BOTH_RADIOS)('while connected over %s', (_name, createLink) => {
  let link, robot, connection;

  beforeEach(async () => {
    link = await connected(createLink());
    ({ robot, connection } = link);
  });

  async function turnWheel() {
    const motion = link.turnWheel();
    await pass();
    return motion;
  }

  test('disconnect waits for STOP, takes no more motion, and never reconnects', async () => {
    await turnWheel();
    robot.replyDelayMs = 200;
    const done = connection.disconnect();
    await pass(100);
    expect([connection.channel(), robot.isConnected()]).toEqual([null, true]);

    await pass(60_000);
    await done;
    expect(robot.lines.slice(-3)).toEqual(['STOP', 'D,M1,0', 'STOP']);
    expect([robot.isConnected(), robot.connectAttempts]).toEqual([false, 1]);
    expect(link.state()).toMatchObject({ status: 'idle', deviceId: null, alerts: [] });
    expect(link.problems()).toEqual([]);
  });

  test.each([
    ['is never answered', () => (robot.silent = true)],
    ['hangs', () => robot.hang('write')],
    ['is cut short by a drop', () => (robot.onWrite = robot.drop)],
  ])('a disconnect whose STOP %s says to switch the robot off', async (_case, spoil) => {
    await turnWheel();
    spoil();
    const done = connection.disconnect();
    await pass(5000);
    await done;
    expect(link.state()).toMatchObject({ status: 'idle', problem: null, alerts: ['switchOff'] });
    expect([robot.isConnected(), robot.connectAttempts]).toEqual([false, 1]);
  });

  test.each(['hang', 'fail'])('hanging up may %s without blocking the next link', async (fault) => {
    robot[fault]('disconnect');
    const done = connection.disconnect();
    await pass(2000);
    await done;
    await connected(link);
  });

  test('connecting again straight after disconnect waits its turn', async () => {
    robot.replyDelayMs = 200;
    void connection.disconnect();
    const result = link.tap();
    await pass(5000);
    expect(await result).toBe(true);
    expect(robot.lines).toEqual([...CONNECTING_LINES, 'STOP', ...CONNECTING_LINES]);
  });

  test('another robot is connected only after this one has been stopped and let go', async () => {
    await turnWheel();
    robot.replyDelayMs = 200;
    const result = connection.connectPractice();
    await pass(100);
    expect(link.practice.written()).toEqual([]);
    await pass(1000);
    expect(await result).toBe(true);
    expect([robot.isConnected(), robot.turning.size]).toEqual([false, 0]);
  });

  test('reset stops, disconnects and forgets', async () => {
    await turnWheel();
    await connection.reset();
    expect([robot.isConnected(), robot.turning.size]).toEqual([false, 0]);
    expect(link.remembered).toEqual([robot.id, null]);
  });

  test('scan, cancel, recheck and a tap on the same robot change nothing', async () => {
    const before = link.state();
    await connection.scan({ showAll: true });
    connection.cancel();
    connection.recheck();
    expect(await connection.connect({ id: robot.id, name: robot.name })).toBe(true);
    await pass(20_000);
    expect(link.state()).toBe(before);
    expect(robot.lines).toEqual(CONNECTING_LINES);
  });

  test('every ERR is logged, the motion goes on, and the port is named until the link ends', async () => {
    const { answer } = robot;
    robot.answer = (line) => (line === 'D,M1,60' ? 'ERR,7' : answer(line));
    const motion = await turnWheel();
    expect([link.state().alerts, motion.cutOff]).toEqual([['M1'], false]);
    expect(link.errors.map(String)).toEqual(Array(4).fill(expect.stringContaining('ERR,7')));

    robot.drop();
    expect(link.state().alerts).toEqual([]);
  });

  test('the warnings about a silent robot do not outlast a reconnect', async () => {
    robot.silent = true;
    const motion = await turnWheel();
    await pass(3000);
    expect([link.state().alerts, motion.cutOff]).toEqual([['checkBattery'], true]);
    await pass(2000);
    expect(link.state().alerts).toEqual(['checkBattery', 'switchOff']);

    robot.silent = false;
    robot.drop();
    await pass();
    expect(link.state()).toMatchObject({ status: 'connected', alerts: [] });
  });

  test('an unanswered STOP is reported with no wheel turning too', async () => {
    robot.silent = true;
    void connection.channel().stop();
    await pass(5000);
    expect(link.state().alerts).toEqual(['switchOff']);
  });

  test('the practice robot’s "switch it off" does not stay up over a real robot', async () => {
    await connection.connectPractice();
    await turnWheel();
    link.practice.setSilent(true);
    void connection.channel().stop();
    await pass(1000);
    expect(link.state().alerts).toEqual(['switchOff']);

    void connection.disconnect();
    const result = link.tap();
    await pass(5000);
    expect([await result, link.state().alerts]).toEqual([true, []]);
  });

  test('messages hold both directions in order, junk included, and tell nobody', async () => {
    const changes = link.states.length;
    await turnWheel();
    robot.notify('low battery\n');
    expect(connection.messages.read().map((each) => `${each.direction} ${each.line}`)).toEqual([
      'sent HELLO',
      'received OK,E301,1.2',
      'sent STOP',
      'received OK',
      ...Array(3).fill('sent HELLO'),
      ...Array(3).fill('received OK,E301,1.2'),
      'sent D,M1,60',
      'received OK',
      'received low battery',
    ]);
    expect(link.states).toHaveLength(changes);
  });
});
