import { connected, linkOnPhone, on, pass, withFakeTime } from './phone';
import { createFakeRobot } from '../../support/fakeRobot';

withFakeTime();

async function scanning(robots, showAll = false) {
  const link = linkOnPhone({ robots: robots.map((robot) => createFakeRobot(robot)) });
  const done = link.connection.scan({ showAll });
  await pass();
  return { ...link, done, rows: (field) => link.state().devices.map((device) => device[field]) };
}

const CLASSROOM = [
  { id: 'named', name: 'E3-A', localName: null },
  { id: 'renamed', name: 'HMSoft', localName: 'E3-B' },
  { id: 'shortened', name: 'E3-C', localName: 'BT05' },
  { id: 'speaker', name: 'Speaker E3', localName: null },
  { id: 'nameless', name: null, localName: null },
];

test('counts down from 10, then stops the radio and keeps the list', async () => {
  const link = await scanning([{}]);
  await pass(10_000);
  await link.done;
  const counts = link.states.slice(1).map((state) => state.scanSecondsLeft);
  expect([...new Set(counts)]).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
  expect(link.state()).toMatchObject({ status: 'idle', problem: null });
  expect(link.state().devices).toEqual([{ id: link.robot.id, name: 'E3-Robot', rssi: -58 }]);
  expect([link.phone.runningScans(), jest.getTimerCount()]).toEqual([0, 0]);
});

test('either of the two names may carry the prefix', async () => {
  expect((await scanning(CLASSROOM)).rows('name')).toEqual(['E3-A', 'E3-B', 'E3-C']);
});

test('"show all" lists the rest too', async () => {
  expect((await scanning(CLASSROOM, true)).rows('id')).toEqual(CLASSROOM.map(({ id }) => id));
});

test('rows keep their place and their name while the signal changes', async () => {
  const robots = [{ id: 'late', inRange: false }, { id: 'a', rssi: -80 }, { id: 'b' }];
  const link = await scanning(robots, true);
  const [late, a, b] = link.phone.robots;
  late.inRange = true;
  Object.assign(a, { rssi: -30, name: null });
  b.rssi = 127;
  await pass(2000);
  expect(link.rows('id')).toEqual(['a', 'b', 'late']);
  expect(link.rows('rssi')).toEqual([-30, -58, -58]);
  expect(link.rows('name')).toEqual(Array(3).fill('E3-Robot'));
});

test('repeats from fifteen robots change the state once a second', async () => {
  const link = await scanning(Array.from({ length: 15 }, (_, at) => ({ id: `robot-${at}` })));
  const changes = link.states.length;
  await pass(5000);
  expect(link.states).toHaveLength(changes + 5);
});

test('finding nothing is said', async () => {
  const link = await scanning([{ name: 'Speaker' }]);
  await pass(10_000);
  expect(link.state()).toMatchObject({ status: 'idle', problem: 'nothingFound' });
});

test('cancel ends the scan without a problem', async () => {
  const link = await scanning([]);
  link.connection.cancel();
  await link.done;
  expect(link.state()).toMatchObject({ status: 'idle', problem: null, scanSecondsLeft: 0 });
  expect([link.phone.runningScans(), jest.getTimerCount()]).toEqual([0, 0]);
});

test('a second scan replaces the first, and starts its own count', async () => {
  const link = await scanning(CLASSROOM, true);
  await pass(6000);
  void link.connection.scan({ showAll: false });
  await link.done;
  await pass(6000);
  expect(link.state()).toMatchObject({ status: 'scanning', scanSecondsLeft: 4 });
  expect([link.rows('id').length, link.phone.runningScans()]).toEqual([3, 1]);
});

test('a tap on a row ends the scan and keeps the rows', async () => {
  const link = await connected(await scanning(CLASSROOM));
  await pass(20_000);
  expect([link.state().status, link.phone.runningScans()]).toEqual(['connected', 0]);
  expect(link.rows('id')).toHaveLength(3);
});

test('"Robot disconnected" outlasts a scan', async () => {
  const link = await connected(linkOnPhone());
  link.robot.fail('connect');
  link.robot.drop();
  await pass();
  void link.connection.scan({ showAll: false });
  await pass(10_000);
  expect(link.state()).toMatchObject({ status: 'idle', problem: 'disconnected' });
});

on('android')('a sixth scan in 30 s is refused, and works again later', async () => {
  const link = await scanning([{}]);
  for (let scans = 2; scans <= 6; scans++) {
    void link.connection.scan({ showAll: false });
    await pass(100);
    expect(link.state().problem).toBe(scans === 6 ? 'scanFailed' : null);
  }
  await pass(30_000);
  void link.connection.scan({ showAll: false });
  await pass();
  expect(link.state()).toMatchObject({ status: 'scanning', problem: null });
});
