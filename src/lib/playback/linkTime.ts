import type { LinkSpeed } from '@/lib/link/channel';

/** The share of a round trip that passes before a line takes effect. */
const OUTWARD_SHARE = 0.65;

export function timeToWrite(lineCount: number, link: LinkSpeed, writeMs = link.writeMs): number {
  return Math.ceil(lineCount / link.linesPerWrite) * writeMs;
}

export function timeToArrive(link: LinkSpeed): number {
  return link.roundTripMs * OUTWARD_SHARE;
}
