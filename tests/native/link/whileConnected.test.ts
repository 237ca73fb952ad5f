import { BOTH_RADIOS, connected, pass, withFakeTime } from './phone';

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
    expect(robot.lines.slice(-2)).toEqual(['STOP', 'D,M1,0']);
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
    expect(robot.lines).toEqual(['HELLO', 'STOP', 'STOP', 'HELLO', 'STOP']);
  });

  test('another robot is connected only after this one has been stopped and let go', async () => {
    await turnWheel();
    robot.replyDelayMs = 200;
    const result = connection.connectPractice();
    await pass(100);
    expect(link.practice.written()).toEqual([]);
    await pass(200);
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
    expect(robot.lines).toEqual(['HELLO', 'STOP']);
  });

  test('every ERR is logged, the motion goes on, and the notice comes once a connection', async () => {
    const { answer } = robot;
    robot.answer = (line) => (line === 'D,M1,60' ? 'ERR,7' : answer(line));
    const motion = await turnWheel();
    expect([link.state().alerts, motion.cutOff]).toEqual([['lineRefused'], false]);

    connection.dismiss('lineRefused');
    await turnWheel();
    expect(link.state().alerts).toEqual([]);
    expect(link.errors.map(String)).toEqual(Array(2).fill(expect.stringContaining('ERR,7')));

    await connection.disconnect();
    await connected(link);
    await turnWheel();
    expect(link.state().alerts).toEqual(['lineRefused']);
  });

  test('a robot that falls silent: check the battery, then switch off until a STOP is answered', async () => {
    robot.silent = true;
    const motion = await turnWheel();
    await pass(3000);
    expect([link.state().alerts, motion.cutOff]).toEqual([['checkBattery'], true]);
    await pass(2000);
    expect(link.state().alerts).toEqual(['checkBattery', 'switchOff']);

    robot.silent = false;
    void connection.channel().stop();
    await pass(1000);
    expect(link.state()).toMatchObject({ status: 'connected', alerts: ['checkBattery'] });
  });

  test('an unanswered STOP with no wheel turning raises no alarm', async () => {
    robot.silent = true;
    void connection.channel().stop();
    await pass(5000);
    expect(link.state().alerts).toEqual([]);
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
      'sent D,M1,60',
      'received OK',
      'received low battery',
    ]);
    expect(link.states).toHaveLength(changes);
  });
});
