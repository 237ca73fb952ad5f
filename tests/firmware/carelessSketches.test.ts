// Playing into these sketches proves something only while they have the faults of their kind.
import { expect, it } from 'vitest';
import { switchOn } from './sketchAlone';

const TWO_WHEELS = 'D,M1,60\nD,M2,-60\n';

it('plain: takes two lines at once, and never stops a wheel by itself', () => {
  const robot = switchOn('plain');
  expect(robot.send(TWO_WHEELS, 3000)).toBe('OK\r\nOK\r\n');
  expect(robot.motors()).toMatchObject({ M1: 60, M2: -60 });
});

it('plain: carries out half a line after a second', () => {
  const robot = switchOn('plain');
  expect(robot.send('D,M1,6', 950)).toBe('');
  expect(robot.wait(100)).toBe('OK\r\n');
  expect(robot.motors().M1).toBe(6);
});

it('plain: says OK to a STOP that ran into the line before, and does not stop', () => {
  const robot = switchOn('plain');
  expect(robot.send('D,M1,60STOP\n')).toBe('OK\r\n');
  expect(robot.motors().M1).toBe(60);
});

it('plain: hears nothing for 1.5 s after a restart, and then centres its servos', () => {
  const robot = switchOn('plain');
  robot.send('S,S1,45\nD,M1,60\n');
  robot.restart();
  robot.wait(1400);
  expect(robot.send('D,M1,60\n')).toBe('');
  expect(robot.motors()).toMatchObject({ S1: 90, M1: 0 });
  expect(robot.send('STOP\n')).toBe('OK\r\n');
});

it('softwareSerial: loses a line that comes while it replies, and the next one too', () => {
  const robot = switchOn('softwareSerial');
  expect(robot.send(TWO_WHEELS)).toBe('OK\r\n');
  expect(robot.send('STOP\n')).toBe('ERR,1\r\n');
  expect(robot.motors()).toMatchObject({ M1: 60, M2: 0 });
});

it('delay: answers a line every 150 ms, and drops what overruns its buffer', () => {
  const robot = switchOn('delay');
  expect(robot.send(`${TWO_WHEELS.repeat(5)}STOP\n`, 140)).toBe('OK\r\n');
  expect(robot.wait(150)).toBe('OK\r\n');
  robot.wait(3000);
  expect(robot.motors()).toMatchObject({ M2: -60 });
});
