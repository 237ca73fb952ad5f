import { expect, test } from 'vitest';
import { createPracticeRobot, RECORDED_LINES } from './practiceRobot';

async function connectedRobot() {
  const robot = createPracticeRobot();
  const replies = [];
  robot.onLine((line) => replies.push(line));
  await robot.connect('practice');
  return { robot, replies };
}

test.each([
  ['OK', ['STOP', 'S,S1,0', 'S,S8,180', 'D,M1,-100', 'D,M4,100', 'D,M2,0']],
  ['ERR,PORT', ['S,S9,90', 'S,M1,90', 'D,S1,50', 'D,M5,50', 'S,,90']],
  ['ERR,RANGE', ['S,S1,181', 'S,S1,-1', 'D,M1,101', 'D,M1,-0', 'S,S1,90.5', 'S,S1,NaN', 'S,S1,']],
  ['ERR,COMMAND', ['', 'stop', 'X,S1,90', 'S,S1', 'S,S1,90,1']],
])('answers %s', async (reply, lines) => {
  const { robot, replies } = await connectedRobot();
  for (const line of lines) await robot.write(`${line}\n`);
  expect(replies).toEqual(lines.map(() => reply));
});

test('silence can be switched on and off', async () => {
  const { robot, replies } = await connectedRobot();
  robot.setSilent(true);
  await robot.write('HELLO\n');
  expect(replies).toEqual([]);
  robot.setSilent(false);
  await robot.write('STOP\n');
  expect(replies).toEqual(['OK']);
});

test('a reply never reaches a later connection', async () => {
  const { robot, replies } = await connectedRobot();
  const writing = robot.write('STOP\n');
  robot.drop();
  await Promise.all([robot.connect('practice'), writing]);
  expect(replies).toEqual([]);
});

test('only the latest lines are recorded', async () => {
  const { robot } = await connectedRobot();
  await robot.write('HELLO\n');
  for (let sent = 0; sent < RECORDED_LINES; sent++) await robot.write('STOP\n');
  expect(robot.written()).toEqual(Array(RECORDED_LINES).fill('STOP'));
});
