import { describe, expect, it } from 'vitest';
import { lineOf, parseReply } from './protocol';

describe('lines', () => {
  it.each([
    ['HELLO', 'HELLO\n'],
    ['STOP', 'STOP\n'],
    [{ port: 'S3', value: 135 }, 'S,S3,135\n'],
    [{ port: 'M4', value: -100 }, 'D,M4,-100\n'],
  ])('writes %j', (command, line) => expect(lineOf(command)).toBe(line));
});

describe('replies', () => {
  const handshake = { type: 'handshake', firmwareVersion: '1.2' };

  it.each([
    ['OK', { type: 'ok' }],
    ['OK\r', { type: 'ok' }],
    ['ERR,7', { type: 'error', code: '7' }],
    ['ERR', { type: 'error', code: '' }],
    ['ERR,NOT_OK', { type: 'error', code: 'NOT_OK' }],
    ['OK,E3a1,1.2', handshake],
    ['OK+CONNOK,E3a1,1.2', handshake],
  ])('reads %j', (line, reply) => expect(parseReply(line)).toEqual(reply));

  it.each(['', 'OK+CONN', 'OK,E3,1.2', 'OK,E3001,1.2', 'OK,X301,1.2', 'OK,E301,', 'ready'])(
    'takes %j for no reply',
    (line) => expect(parseReply(line)).toBeNull(),
  );
});
