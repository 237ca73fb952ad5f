import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { PORTS } from '@/lib/kit';
import { SETTLE_MS, switchOn } from './sketchAlone';
import { DC_PINS, SERVO_PINS } from './uno/motorProbes';

const spread = (values: number[]) => Math.max(...values) - Math.min(...values);

describe('at power-on', () => {
  it('says nothing and raises no pin until it is told to', () => {
    const robot = switchOn('reference');
    const raised: number[] = [];
    for (const pin of range(2, 20)) robot.chip().onEdge(pin, () => raised.push(pin));

    expect(robot.wait(SETTLE_MS)).toBe('');
    expect(robot.send('HELLO\nSTOP\n')).toBe('OK,E300,1.0\nOK\n');
    expect(raised).toEqual([]);
  });
});

describe('servos', () => {
  it.each([
    [0, 544],
    [90, 1472],
    [180, 2400],
  ])('gives %i degrees a pulse of %i µs every 20 ms', (angle, widthUs) => {
    const robot = switchOn('reference');
    const pulses = robot.pulsesOn(SERVO_PINS.S1);
    expect(robot.send(`S,S1,${angle}\n`)).toBe('OK\n');

    expect(pulses.length).toBeGreaterThanOrEqual(8);
    expect(spread([widthUs, ...pulses.map((pulse) => pulse.widthUs)])).toBeLessThan(2);
    expect(pulses[1].startMs - pulses[0].startMs).toBeCloseTo(20, 2);
  });

  it('tells every angle apart, and moves only the servo named', () => {
    const robot = switchOn('reference');
    for (const angle of range(181)) {
      const port = PORTS.servo[angle % PORTS.servo.length];
      const before = robot.motors();
      robot.send(`S,${port},${angle}\n`, 35);
      expect(robot.motors()).toEqual({ ...before, [port]: angle });
    }
  });

  it('keeps all eight steady to 2 µs while lines pour in', () => {
    const robot = switchOn('reference');
    const pulsesByServo = Object.values(SERVO_PINS).map(robot.pulsesOn);
    const round = PORTS.servo.map((port, index) => `S,${port},${180 - 25 * index}\nD,M1,-55\n`);
    robot.send(round.join('').repeat(14), 2000);

    for (const pulses of pulsesByServo) {
      expect(pulses.length).toBeGreaterThan(90);
      expect(spread(pulses.map(({ widthUs }) => widthUs))).toBeLessThan(2);
      expect(spread(pulses.map(({ startMs }, index) => startMs - 20 * index))).toBeLessThan(0.002);
    }
  });

  it('never gives a pulse between the old angle and the new', () => {
    const robot = switchOn('reference');
    robot.send('S,S1,0\nS,S1,180\n'.repeat(60), 1000);
    const angles = robot.changes.filter(({ port }) => port === 'S1').map(({ value }) => value);
    expect(new Set(angles)).toEqual(new Set([null, 0, 180]));
  });
});

describe('DC motors', () => {
  it.each(PORTS.dc)('runs %s alone, at the duty asked for in either direction', (port) => {
    const robot = switchOn('reference');
    const atRest = robot.motors();
    for (const speed of [1, 60, 99, 100, -100, -60, -1, 0]) {
      expect(robot.send(`D,${port},${speed}\n`)).toBe('OK\n');
      expect(robot.motors()).toEqual({ ...atRest, [port]: speed });
    }
  });

  it.each([
    [60, DC_PINS.M1],
    [-60, DC_PINS.M1.toReversed()],
  ])("pulses only one of the driver's inputs at %i", (speed, pins) => {
    const robot = switchOn('reference');
    const [driven, other] = pins.map(robot.pulsesOn);
    robot.send(`D,M1,${speed}\n`);
    expect(driven.length).toBeGreaterThan(25);
    expect(other).toEqual([]);
  });

  it('stops all four at STOP, and goes on holding the servos', () => {
    const robot = switchOn('reference');
    robot.send('D,M1,100\nD,M2,-100\nD,M3,30\nD,M4,-30\nS,S1,45\n');
    expect(robot.motors()).toMatchObject({ M1: 100, M2: -100, M3: 30, M4: -30 });
    const pulses = robot.pulsesOn(SERVO_PINS.S1);

    expect(robot.send('STOP\n')).toBe('OK\n');
    expect(robot.motors()).toMatchObject({ M1: 0, M2: 0, M3: 0, M4: 0, S1: 45 });
    expect(pulses).toHaveLength(SETTLE_MS / 20);
  });
});

describe('silence', () => {
  it('stops the DC motors after 2.5 s, and only a new speed starts one again', () => {
    const robot = switchOn('reference');
    const pulses = robot.pulsesOn(DC_PINS.M1[0]);
    robot.send('S,S1,45\nD,M4,-60\nD,M1,100\n', 2700);
    expect(pulses).toHaveLength(1);
    expect(pulses[0].widthUs / 1e6).toBeCloseTo(2.5, 2);

    robot.send('HELLO\nD,M1,20\n');
    expect(robot.motors()).toMatchObject({ M1: 20, M4: 0, S1: 45 });
  });

  it.each([
    ['S,S1,90\n', 60],
    ['S,S1,900\n', 0],
    ['OK+LOST', 0],
  ])('%j after 2 s leaves a wheel at %i a second later', (text, speed) => {
    const robot = switchOn('reference');
    robot.send('D,M1,60\n', 2000);
    robot.send(text, 1000);
    expect(robot.motors().M1).toBe(speed);
  });

  it('keeps its time and its speeds under more junk than it can answer', () => {
    const robot = switchOn('reference');
    robot.send('D,M1,60\n');
    const settled = robot.changes.length;
    const replies = robot.send('\n'.repeat(2500), 2200);
    expect(robot.changes.slice(settled)).toEqual([]);
    const lastReplies = robot.wait(300);
    expect(robot.motors().M1).toBe(0);
    expect(replies + lastReplies + robot.wait(1000)).toMatch(/^(ERR,COMMAND\n)+$/);
  });
});

describe('lines', () => {
  const MALFORMED = {
    COMMAND: [
      ...['', 'hello', 'STOP ', ' STOP', 'STOP,', 'OK+CONNHELLO', 'ST\rOP', 'STOP\0', '\xff\xfe'],
      ...['S', 'S,S1', 'S,S1,10,', 'X,S1,10', 'SS,S1,10', ',S1,10', 'D,M1,0S,S1,120', 'D,M1,1\0x'],
      ...[`D,M1,1${'0'.repeat(14)}`, `${'x'.repeat(19)}STOP`, `${'x'.repeat(256)}D,M1,100`],
    ],
    PORT: ['S,S0,1', 'S,S9,1', 'S,S11,1', 'S,M1,1', 'S,,1', 'S,S,1', 'D,M0,1', 'D,M5,1', 'D,S1,1'],
    RANGE: [
      ...['S,S1,181', 'S,S1,-1', 'S,S1,65546', 'D,M1,101', 'D,M1,-101', 'D,M1,256', 'D,M1,6STOP'],
      ...['', '-', '-0', '+5', '05', ' 5', '5 ', '5.0', '1\r0'].map((value) => `D,M1,${value}`),
    ],
  };

  it.each(Object.entries(MALFORMED))('gives one ERR,%s and moves nothing', (code, lines) => {
    const robot = switchOn('reference');
    robot.send('S,S1,45\nD,M1,60\n');
    const settled = robot.changes.length;
    for (const line of lines) {
      const replies = robot.send(`${line}\nHELLO\n`, SETTLE_MS + line.length);
      expect(replies, line).toBe(`ERR,${code}\nOK,E300,1.0\n`);
      expect(robot.changes.slice(settled), line).toEqual([]);
    }
  });

  it('takes a line that ends in CRLF', () => {
    const robot = switchOn('reference');
    expect(robot.send('HELLO\r\nD,M1,-100\r\n')).toBe('OK,E300,1.0\nOK\n');
    expect(robot.motors().M1).toBe(-100);
  });

  it('waits for the ending of a line, however late', () => {
    const robot = switchOn('reference');
    expect(robot.send('D,M1,6', 1500)).toBe('');
    expect(robot.motors().M1).toBe(0);
    expect(robot.send('0\n')).toBe('OK\n');
    expect(robot.motors().M1).toBe(60);
  });

  it('answers each of 181 lines sent back to back', () => {
    const robot = switchOn('reference');
    const lines = range(181).map((angle) => `S,S8,${angle}\n`);
    expect(robot.send(lines.join(''), 1700)).toBe('OK\n'.repeat(181));
    expect(robot.motors().S8).toBe(180);
  });
});
