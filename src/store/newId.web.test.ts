import { expect, test } from 'vitest';
import { z } from 'zod';
import { newId } from './newId.web';

test('ids made in a browser are version 4 UUIDs, each different', () => {
  const ids = Array.from({ length: 1000 }, newId);
  expect(ids.filter((id) => !z.uuidv4().safeParse(id).success)).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
});
