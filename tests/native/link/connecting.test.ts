import { BOTH_RADIOS, connected, pass, withFakeTime } from './phone';
import { CONNECTING_LINES, createFakeRobot } from '../../support/fakeRobot';
import { SERIAL_MODULE_LAYOUTS } from '../../support/fakeRobotModules';

withFakeTime();

describe.each(BOTH_RADIOS)('connecting over %s', (_name, createLink) => {
  const linkTo = (robot) => createLink({ robots: [createFakeRobot(robot)] });

  test('greets, then stops the robot, and remembers it', async () => {
    const link = await connected(createLink());
    expect(link.robot.lines).toEqual(CONNECTING_LINES);
    expect(link.remembered).toEqual([link.robot.id]);
    expect(link.statuses().slice(-2)).toEqual(['connecting', 'connected']);
    expect(link.state()).toMatchObject({
      deviceId: link.robot.id,
      deviceName: 'E3-Robot',
      firmwareVersion: '1.2',
      practice: false,
      problem: null,
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each(Object.keys(SERIAL_MODULE_LAYOUTS))('the %s module connects', async (module) => {
    const { robot } = await connected(linkTo({ module }));
    const { uuid, write } = robot.characteristics.find((each) => each.takesLines);
    expect(robot.writes).toEqual(
      ['HELLO\n', 'STOP\n', 'HELLO\n'.repeat(3)].map((text) => ({
        text,
        uuid,
        withResponse: write,
      })),
    );
  });

  test.each(['heartRateStrap', 'configurationOnly'])(
    'a %s is not a robot, and nothing is written to it',
    async (module) => {
      const link = linkTo({ module });
      expect(await link.tap()).toBe(false);
      await pass(60_000);
      expect(link.state()).toMatchObject({ status: 'idle', problem: 'notARobot' });
      expect(link.robot.writes).toEqual([]);
      expect([link.robot.isConnected(), link.robot.connectAttempts]).toEqual([false, 1]);
    },
  );

  describe('the handshake', () => {
    test.each([
      ['silence', null],
      ['a bare OK', 'OK'],
      ['an ERR', 'ERR,1'],
      ['another kit', 'OK,X401,1.0'],
    ])('%s for 3 s is not a robot, and is not tried again', async (_case, reply) => {
      const link = linkTo({ answer: () => reply });
      const result = link.tap();
      await pass(2999);
      expect(link.state().status).toBe('connecting');
      await pass(1);
      expect(await result).toBe(false);
      await pass(60_000);
      expect(link.state()).toMatchObject({ status: 'idle', problem: 'notARobot', alerts: [] });
      expect(link.robot.lines).toEqual(['HELLO', 'HELLO', 'HELLO']);
      expect([link.robot.isConnected(), link.robot.connectAttempts]).toEqual([false, 1]);
      expect(link.remembered).toEqual([]);
    });

    test("a HELLO spoilt by the module's own notice is repeated", async () => {
      const link = createLink();
      link.robot.receive('OK+CONN');
      const result = link.tap();
      await pass(1000);
      expect(await result).toBe(true);
      await pass(5000);
      expect(link.robot.lines).toEqual(['OK+CONNHELLO', ...CONNECTING_LINES]);
      expect(link.state().alerts).toEqual([]);
    });

    test('a slow robot that answers every HELLO connects once', async () => {
      const link = linkTo({ replyDelayMs: 2500 });
      const result = link.tap();
      await pass(10_000);
      expect(await result).toBe(true);
      expect(link.state()).toMatchObject({ status: 'connected', alerts: [] });
      expect(link.remembered).toHaveLength(1);
    });

    test('a reply in pieces, with junk before it, is read', async () => {
      const link = linkTo({ silent: true });
      const result = link.tap();
      await pass();
      for (const piece of ['\xff\x00O', 'K,E3', 'A7,2.0-beta\r', '\n']) link.robot.notify(piece);
      expect(await result).toBe(true);
      expect(link.state().firmwareVersion).toBe('2.0-beta');
    });

    test('half a reply from an earlier link is forgotten', async () => {
      const link = await connected(createLink());
      link.robot.notify('OK,E301,');
      link.robot.answer = () => '9.9';
      link.robot.drop();
      await pass(3000);
      expect(link.state().status).toBe('lost');
    });
  });

  describe.each(['connect', 'discover', 'subscribe', 'write'])('the %s step', (step) => {
    async function stuckLink() {
      const other = createFakeRobot({ id: 'other' });
      const link = createLink({ robots: [createFakeRobot(), other] });
      const release = link.robot.hang(step);
      const result = link.tap();
      await pass(100);
      expect(link.state().status).toBe('connecting');
      return { link, other, release, result };
    }

    test('fails: could not connect, and the next try works', async () => {
      const link = createLink();
      link.robot.fail(step, 10);
      const result = link.tap();
      await pass(20_000);
      expect(await result).toBe(false);
      expect(link.problems()).toEqual(['connectFailed']);
      expect([link.state().status, link.robot.isConnected()]).toEqual(['idle', false]);
      expect(link.robot.connectAttempts).toBe(1);

      link.robot.clearFaults();
      await connected(link);
    });

    test('hangs: gives up, and ignores its late result', async () => {
      const { link, release, result } = await stuckLink();
      await pass(10_000);
      expect(await result).toBe(false);
      // ble-plx never says when notifications are on, so there this looks like a silent device.
      const unheard = step === 'subscribe' && !link.connection.usesChooser;
      expect(link.problems()).toEqual([unheard ? 'notARobot' : 'connectFailed']);

      release();
      await pass(20_000);
      expect([link.state().status, link.robot.isConnected()]).toEqual(['idle', false]);
    });

    test('is cancelled: no problem is shown, and its late result is ignored', async () => {
      const { link, release, result } = await stuckLink();
      link.connection.cancel();
      expect(link.state().status).toBe('idle');
      expect(await result).toBe(false);

      release();
      await pass();
      expect([link.state().status, link.robot.isConnected()]).toEqual(['idle', false]);
      expect([link.problems(), link.errors, jest.getTimerCount()]).toEqual([[], [], 0]);
    });

    test('is overtaken by a tap on another robot', async () => {
      const { link, other, release } = await stuckLink();
      expect(await link.tap(other)).toBe(true);
      release();
      await pass(20_000);
      expect(link.state()).toMatchObject({ status: 'connected', deviceId: 'other' });
      expect([link.robot.isConnected(), other.isConnected()]).toEqual([false, true]);
      expect([link.problems(), link.remembered]).toEqual([[], ['other']]);
    });

    test('is cancelled and tapped again: the late result leaves the new link alone', async () => {
      const { link, release } = await stuckLink();
      link.connection.cancel();
      await connected(link);
      release();
      await pass(20_000);
      expect([link.state().status, link.robot.isConnected()]).toEqual(['connected', true]);
      expect(link.problems()).toEqual([]);
    });

    test('gets a second tap on the same robot: the first attempt carries on', async () => {
      const { link, release, result } = await stuckLink();
      expect(await link.connection.connect({ id: link.robot.id, name: null })).toBe(false);
      release();
      await pass(1000);
      expect([await result, link.robot.connectAttempts]).toEqual([true, 1]);
    });
  });

  test.each(['discover', 'subscribe', 'write'])(
    'a drop during %s is a failure to connect, with no reconnect',
    async (step) => {
      const link = createLink();
      link.robot.hang(step);
      const result = link.tap();
      await pass(100);
      link.robot.drop();
      expect(await result).toBe(false);
      await pass(60_000);
      expect([link.problems(), link.robot.connectAttempts]).toEqual([['connectFailed'], 1]);
    },
  );

  test('a cancel while waiting for the handshake ignores its late reply', async () => {
    const link = linkTo({ replyDelayMs: 500 });
    const result = link.tap();
    await pass(100);
    link.connection.cancel();
    await pass(5000);
    expect([await result, link.state().status, link.problems()]).toEqual([false, 'idle', []]);
    expect(link.robot.lines).toEqual(['HELLO']);
  });

  test('a library error is logged, and a device that is no robot is not', async () => {
    const link = linkTo({ module: 'heartRateStrap' });
    await link.tap();
    expect(link.errors).toEqual([]);
    link.robot.fail('connect');
    await link.tap();
    expect(link.errors).toHaveLength(1);
  });
});
