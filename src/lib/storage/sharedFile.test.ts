import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { walker } from '../../../tests/support/walker';
import { readSharedFile, sharedFileName, sharedText } from './sharedFile';

vi.setSystemTime(walker.createdAt);

const text = sharedText(walker);
const pretty = JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n');
const utf16 = () => Buffer.from(`\ufeff${pretty}`, 'utf16le');

const open = (content) => readSharedFile({ name: 'any', read: async () => Buffer.from(content) });

describe('a shared file', () => {
  it.each([
    ['as it was shared', text],
    ['pretty-printed, with Windows line ends', `${pretty}\r\n`],
    ['with its parts in another order', JSON.stringify({ values: [], ...JSON.parse(text) })],
    ['with its dates respelt', text.replaceAll('T09:00:00.000Z', ' 14:30:00+05:30')],
    ['with a byte order mark', `\ufeff${text}`],
    ['as UTF-16', utf16()],
    ['as big-endian UTF-16', utf16().swap16()],
  ])('opens the same %s', async (_, content) => {
    expect(await open(content)).toEqual({ project: walker });
  });

  it('of format 1 opens with no groups', async () => {
    const first = JSON.stringify({ ...JSON.parse(text), format: 1, groups: undefined });
    expect(await open(first)).toEqual({ project: { ...walker, groups: [] } });
  });

  it('keeps a name with a replacement character or half an emoji', async () => {
    const project = { ...walker, name: 'a\ufffd\ud83e' };
    expect(await open(sharedText(project))).toEqual({ project });
  });

  it.each([
    ['empty', 'nothing', ''],
    ['empty', 'a blank line', '\ufeff\r\n'],
    ['notAProject', 'a picture', readFileSync('assets/icon.png')],
    ['notAProject', 'other JSON', readFileSync('package.json')],
    ['unreadable', 'an angle beyond its limits', text.replace('"angle":120', '"angle":999')],
    ['unreadable', 'a note above the project', `// By Amy\n${text}`],
    ['newerFormat', 'a later format', '{"format":3,"scenes":[]}'],
    [
      'wrongEncoding',
      'a Windows code page',
      Buffer.from(sharedText({ ...walker, name: 'Café' }), 'latin1'),
    ],
    ['oversized', 'over 5 MB that it did not declare', text + ' '.repeat(5_000_000)],
  ])('is refused as %s if it holds %s', async (refusal, _, content) => {
    expect(await open(content)).toEqual({ refusal });
  });

  it('is called damaged wherever it is cut off after its first word', async () => {
    const bytes = Buffer.from(text);
    for (let length = '{"format"'.length; length < bytes.length; length++) {
      expect(await open(bytes.subarray(0, length))).toEqual({ refusal: 'unreadable' });
    }
  });

  it('that is over 5 MB is never read', async () => {
    const video = { name: 'video.mp4', size: 5_000_001, read: vi.fn() };
    expect(await readSharedFile(video)).toEqual({ refusal: 'oversized' });
    expect(video.read).not.toHaveBeenCalled();
  });
});

it.each([
  ['Sorting-arm 2', 'Sorting-arm 2'],
  ['機械臂（甲組）', '機械臂 甲組'],
  ['../../settings', 'settings'],
  ['C:\\a|b [1] 100%?#\n', 'C a b 1 100'],
  ['\u202egnp.exe', 'gnp exe'],
  ['🤖', 'project'],
])('the project %j is shared as %s.robot.json', (name, stem) => {
  expect(sharedFileName(name)).toBe(`${stem}.robot.json`);
});
