import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { FileContent } from './fileStore';

export const BIN_DAYS = 30;

/** A tablet whose battery ran flat wakes years away, so a date beyond this is not believed. */
const BELIEVABLE_DAYS = 60;
const DAY_MS = 24 * 60 * 60 * 1000;

const isoDate = z.iso.datetime();

function daysSince(date: string): number {
  return (Date.now() - Date.parse(date)) / DAY_MS;
}

/** The date in a deletion mark. Undefined if the mark is torn, or the clock was or is wrong. */
export function believableDate(mark: FileContent): string | undefined {
  const date = isoDate.safeParse(mark).data;
  return date && Math.abs(daysSince(date)) <= BELIEVABLE_DAYS ? date : undefined;
}

export function isExpired(deletedAt: string): boolean {
  return daysSince(deletedAt) > BIN_DAYS;
}

/** Never 0, since a project leaves the bin only as the app starts. */
export function daysLeft(deletedAt: string): number {
  return clamp(Math.ceil(BIN_DAYS - daysSince(deletedAt)), 1, BIN_DAYS);
}
