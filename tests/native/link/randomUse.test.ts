import { BOTH_RADIOS, cleanUp, pass, withFakeTime } from './phone';
import fc from 'fast-check';
import { createFakeRobot } from '../../support/fakeRobot';
import { motor, project } from '../../support/projects';
import { systemClock } from '@/lib/clock';
import { timelineOf } from '@/lib/motion/timeline';
import { createPlayer } from '@/lib/playback/player';

withFakeTime();

const SEED = Number(process.env.LINK_SEED ?? 2027);
const RUNS = Number(process.env.LINK_RUNS ?? 120);
const STEPS = ['connect', 'discover', 'subscribe', 'write', 'disconnect'];
const MOTION = /^(S,|D,M\d,-?[1-9])/;

const TIMELINE = timelineOf(
  project(
    [motor('S1'), motor('M1')],
    [
      [300, { S1: 180, M1: 60 }],
      [300, { S1: 0, M1: -60 }],
    ],
  ),
);

/** Each takes the classroom and a random number. */
const ACTIONS = {
  tap: ({ link, robots }, n) => link.tap(robots[n % 2]),
  practice: ({ link }) => link.connection.connectPractice(),
  scan: ({ link }, n) => link.connection.scan({ showAll: n % 2 === 0 }),
  cancel: ({ link }) => link.connection.cancel(),
  disconnect: ({ link }, n) => (n % 2 ? link.connection.disconnect() : link.connection.reset()),
  play: ({ player }) => player.play(TIMELINE, { loop: true }),
  stop: ({ player }) => player.stop(),
  background: ({ player }) => player.interrupt(),
  foreground: ({ link }) => link.connection.recheck(),
  drop: ({ link, robots }, n) => [...robots, link.practice][n % 3].drop(),
  radio: ({ link }, n) => link.system.setRadio(n % 3 > 0, { settleMs: n % 2 ? 0 : 400 }),
  lateReplies: ({ robots }, n) => (robots[n % 2].replyDelayMs = [0, 40, 700, 2500][(n >> 1) % 4]),
  silence: ({ robots }, n) => (robots[n % 2].silent = !robots[n % 2].silent),
  fail: ({ robots }, n) => robots[n % 2].fail(STEPS[n % 5]),
  hang: ({ robots, releases }, n) => releases.push(robots[n % 2].hang(STEPS[n % 5])),
  release: ({ releases }) => releases.shift()?.(),
};

const COMMON = ['tap', 'tap', 'tap', 'play', 'play', 'play', 'drop'];

const action = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), ...COMMON),
  n: fc.nat(59),
  // A few promise turns land an action in the middle of what the last one began.
  pause: fc.oneof(
    fc.record({ turns: fc.nat(40) }),
    fc.record({ ms: fc.constantFrom(0, 30, 200, 1100, 3500) }),
  ),
});

function createClassroom(createLink) {
  const robots = [createFakeRobot({ id: 'a' }), createFakeRobot({ id: 'b', module: 'nordic' })];
  const link = createLink({ robots });
  const room = { link, robots, releases: [], faults: [], listening: 0 };
  room.player = createPlayer({
    clock: systemClock,
    channel: link.connection.channel,
    stepMs: () => 50,
    onChange: ({ motion }) => (room.motion = motion),
  });

  for (const transport of [link.bluetooth, link.practice]) watchTransport(room, transport);
  return room;
}

/** Notes what a transport is asked to do wrong, and counts its listeners. */
function watchTransport(room, transport) {
  const { write, connect } = transport;
  let written = [];
  transport.connect = (id) => {
    written = [];
    return connect(id);
  };
  transport.write = (text) => {
    for (const line of text.trimEnd().split('\n')) {
      const first = written.every((each) => each === 'HELLO');
      if (first && !['HELLO', 'STOP'].includes(line)) room.faults.push(`${line} before STOP`);
      if (MOTION.test(line) && room.stopped) room.faults.push(`${line} after a stop`);
      written.push(line);
    }
    return write(text);
  };
  for (const name of ['onLine', 'onDrop']) {
    const listen = transport[name];
    transport[name] = (listener) => {
      const cancel = listen(listener);
      room.listening++;
      return () => {
        room.listening--;
        cancel();
      };
    };
  }
}

function expectConsistent({ link, robots, motion, faults }) {
  const { status, deviceId } = link.state();
  expect(faults).toEqual([]);
  expect(link.connection.channel() !== null).toBe(status === 'connected');
  if (motion) expect(status).toBe('connected');
  const linked = robots.filter((robot) => robot.isConnected()).map(({ id }) => id);
  if (status === 'connected') expect(linked).toEqual(deviceId === 'practice' ? [] : [deviceId]);
  else expect(linked.length).toBeLessThan(2);
}

async function runActions(room, actions) {
  const promises = [];
  for (const { name, n, pause } of actions) {
    if (name === 'play') room.stopped = false;
    promises.push(ACTIONS[name](room, n));
    if (['stop', 'background', 'disconnect'].includes(name) || !room.motion) room.stopped = true;
    for (let turn = 0; turn < (pause.turns ?? 0); turn++) await null;
    if ('ms' in pause) await pass(pause.ms).then(() => expectConsistent(room));
  }
  return promises;
}

test.each(BOTH_RADIOS)('random use over %s always comes to a clean rest', async (_, createLink) => {
  let runsWithMotion = 0;
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 15, maxLength: 40 }),
    async (actions) => {
      await cleanUp();
      const room = createClassroom(createLink);
      const { link, robots } = room;
      const promises = await runActions(room, actions);

      room.player.stop();
      room.stopped = true;
      await pass(30_000);
      expect(link.state().status).not.toMatch(/scanning|connecting/);
      await Promise.all(promises);
      for (const release of room.releases) release();
      await pass(10_000);
      expectConsistent(room);

      void link.connection.disconnect();
      await pass(10_000);
      expect(robots.filter((robot) => robot.isConnected())).toEqual([]);
      expect([jest.getTimerCount(), room.listening]).toEqual([0, 0]);
      // A phone keeps one, for the state of its radio.
      expect(link.system.listenerCount()).toBe(link.phone?.managersMade ?? 0);
      expect(link.phone?.runningScans() ?? 0).toBe(0);
      if (robots.some(({ turning }) => turning.size > 0)) {
        expect(link.state().alerts).toContain('switchOff');
      }
      if (robots.some(({ lines }) => lines.some((line) => MOTION.test(line)))) runsWithMotion++;
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
  expect(runsWithMotion).toBeGreaterThan(RUNS / 4);
});
