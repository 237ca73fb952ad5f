import { BOTH_RADIOS, connected, pass, withFakeTime } from './phone';
import { CONNECTING_LINES, createFakeRobot } from '../../support/fakeRobot';

withFakeTime();

describe.each(BOTH_RADIOS)('losing the link over %s', (name, createLink) => {
  async function moving(options) {
    const link = await connected(createLink(options));
    const motion = link.turnWheel();
    await pass();
    expect([...link.robot.turning]).toEqual(['M1']);
    link.robot.lines.length = 0;
    return { ...link, motion };
  }

  test('a drop ends the motion, reconnects, sends STOP first and replays nothing', async () => {
    const link = await moving();
    link.robot.drop();
    expect(link.state()).toMatchObject({ status: 'lost', alerts: ['switchOff'] });
    expect([link.motion.cutOff, link.connection.channel()]).toEqual([true, null]);

    await pass(60_000);
    expect(link.robot.lines).toEqual(CONNECTING_LINES);
    expect(link.statuses().slice(-3)).toEqual(['connected', 'lost', 'connected']);
    expect(link.state()).toMatchObject({ problem: 'disconnected', alerts: [] });
  });

  test('out of range it tries exactly once, and says to switch the robot off', async () => {
    const link = await moving();
    link.robot.inRange = false;
    link.robot.drop();
    await pass(120_000);
    expect(link.robot.connectAttempts).toBe(2);
    expect(link.problems()).toEqual(['disconnected']);
    expect(link.state()).toMatchObject({
      status: 'lost',
      deviceName: 'E3-Robot',
      problem: 'disconnected',
      alerts: ['switchOff'],
    });
  });

  test('a drop with no wheel turning raises no alarm', async () => {
    const link = await connected(createLink());
    link.robot.drop();
    await pass();
    expect(link.states.flatMap((state) => state.alerts)).toEqual([]);
  });

  test('each later drop gets a reconnect of its own', async () => {
    const link = await connected(createLink());
    for (const attempts of [2, 3, 4]) {
      link.robot.drop();
      await pass();
      expect([link.state().status, link.robot.connectAttempts]).toEqual(['connected', attempts]);
    }
  });

  test('a robot that drops at every STOP is not chased for ever', async () => {
    const link = createLink();
    link.robot.onWrite = (text) =>
      text === 'STOP\n' ? link.robot.drop() : link.robot.receive(text);
    await link.tap();
    await pass(60_000);
    expect([link.state().status, link.robot.connectAttempts]).toEqual(['lost', 2]);
  });

  test('a reconnect whose handshake fails stays "disconnected"', async () => {
    const link = await connected(createLink());
    link.robot.silent = true;
    link.robot.drop();
    await pass(60_000);
    expect([link.state().status, link.problems()]).toEqual(['lost', ['disconnected']]);
    expect([link.robot.isConnected(), link.robot.connectAttempts]).toEqual([false, 2]);
  });

  test('a write that hangs counts as a drop', async () => {
    const link = await moving();
    link.robot.hang('write');
    void link.connection.channel().stop();
    await pass(2000);
    expect(link.state()).toMatchObject({ status: 'connected', problem: 'disconnected' });
    expect([link.robot.connectAttempts, link.robot.turning.size]).toEqual([2, 0]);
  });

  test('a write that is rejected once is survived', async () => {
    const link = await moving();
    link.robot.fail('write');
    void link.connection.channel().stop();
    await pass(1000);
    expect([link.problems(), link.robot.turning.size]).toEqual([[], 0]);
  });

  // A browser cannot tell that the radio is off.
  const testOnPhone = name === 'ble-plx' ? test : () => {};

  testOnPhone('switching the radio off says so, and never reconnects', async () => {
    const link = await moving();
    link.system.setRadio(false, { settleMs: 1500 });
    await pass(5000);
    expect(link.state()).toMatchObject({ status: 'off', alerts: ['switchOff'] });
    expect([link.problems(), link.motion.cutOff]).toEqual([['radioOff'], true]);

    link.system.setRadio(true);
    link.connection.recheck();
    await pass(60_000);
    expect(link.state()).toMatchObject({ status: 'idle', problem: null, alerts: ['switchOff'] });
    expect(link.robot.connectAttempts).toBe(1);
  });

  describe('during the reconnect', () => {
    async function reconnecting() {
      const link = await connected(createLink());
      const release = link.robot.hang('connect');
      link.robot.drop();
      await pass(100);
      return { ...link, release };
    }

    test('cancel leaves it alone, and a dismissed banner stays away', async () => {
      const link = await reconnecting();
      link.connection.cancel();
      link.connection.dismiss('disconnected');
      link.release();
      await pass();
      expect(link.state()).toMatchObject({ status: 'connected', problem: null });
    });

    test('disconnect ends it and clears the banner', async () => {
      const link = await reconnecting();
      await link.connection.disconnect();
      link.release();
      await pass(20_000);
      expect(link.state()).toMatchObject({ status: 'idle', problem: null });
      expect(link.robot.isConnected()).toBe(false);
    });

    test("the student's own connect takes over and clears the banner", async () => {
      const link = await connected(await reconnecting());
      link.release();
      await pass(20_000);
      expect(link.state()).toMatchObject({ status: 'connected', problem: null });
    });
  });

  test('only a STOP that reaches the same robot clears "switch it off"', async () => {
    const other = createFakeRobot({ id: 'other' });
    const link = await moving({ robots: [createFakeRobot(), other] });
    link.robot.fail('connect');
    link.robot.drop();
    await pass();
    await link.tap(other);
    await pass();
    expect(link.state()).toMatchObject({ deviceId: 'other', alerts: ['switchOff'] });

    await link.connection.disconnect();
    await connected(link);
    expect(link.state().alerts).toEqual([]);
  });
});
