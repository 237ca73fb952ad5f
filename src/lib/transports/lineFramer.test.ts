import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLineFramer, MAX_LINE_LENGTH } from './lineFramer';

function frame(pieces) {
  const lines = [];
  const take = createLineFramer((line) => lines.push(line));
  for (const piece of pieces) take(piece);
  return lines;
}

test('a line is held back until it ends', () => {
  expect(frame(['OK\nOK,E3', '01,1.'])).toEqual(['OK']);
});

test('replies survive any split, any line ending and noise between them', () => {
  const reply = fc.constantFrom('OK', 'ERR,7', 'OK,E301,1.2');
  const ending = fc.constantFrom('\n', '\r\n', '\n\n', '\r\n\x00\xff', '\n\ufffd');
  const cuts = fc.array(fc.nat(100));
  const property = fc.property(fc.array(fc.tuple(reply, ending)), cuts, (replies, at) => {
    const text = replies.flat().join('');
    const edges = [0, ...at.sort((a, b) => a - b)];
    const pieces = edges.map((from, index) => text.slice(from, edges[index + 1]));
    expect(frame(pieces)).toEqual(replies.map(([line]) => line));
  });
  fc.assert(property, { seed: 1 });
});

test('noise does not run into the next reply', () => {
  expect(frame(['z\xffOK\n'])).toEqual(['z', 'OK']);
});

test('of an endless line only the end is kept, where a reply would be', () => {
  const [line, next] = frame([...Array(10_000).fill('x'.repeat(20)), 'OK\nERR,1\n']);
  expect([line, next]).toEqual(['OK'.padStart(MAX_LINE_LENGTH, 'x'), 'ERR,1']);
});
