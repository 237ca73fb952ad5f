import { expect, test } from 'vitest';
import { createMessageLog } from './messageLog';

test('keeps the last 200 lines of each direction, in order', () => {
  const log = createMessageLog();
  log.add('received', 'OK,E301,1.2');
  for (let count = 1; count <= 450; count++) log.add('sent', `line ${count}`);
  log.add('received', 'OK');

  const sent = Array.from({ length: 200 }, (_, index) => `line ${251 + index}`);
  expect(log.read().map(({ line }) => line)).toEqual(['OK,E301,1.2', ...sent, 'OK']);
  expect(new Set(log.read().map(({ id }) => id)).size).toBe(202);
});

test('what was read does not change afterwards', () => {
  const log = createMessageLog();
  log.add('sent', 'HELLO');
  const before = log.read();
  log.add('sent', 'STOP');
  expect(before).toEqual([{ id: 0, direction: 'sent', line: 'HELLO' }]);
});
