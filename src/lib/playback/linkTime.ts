import type { LinkSpeed } from '@/lib/link/channel';

/** The share of a round trip that passes before a line takes effect. */
const OUTWARD_SHARE = 0.65;
/** A slow controller may act before its delay or after it, so its round trip is a poor guide. */
const MOST_LEAD_MS = 110;

export function timeToArrive(link: LinkSpeed): number {
  return link.roundTripMs * OUTWARD_SHARE;
}

/** How early a speed is written on a busy link, so that it arrives as near its time as it can. */
export function speedLeadMs(link: LinkSpeed): number {
  return Math.min(MOST_LEAD_MS, timeToArrive(link) + link.writeMs / 2);
}

export function timeToWrite(lineCount: number, link: LinkSpeed, writeMs = link.writeMs): number {
  return Math.ceil(lineCount / link.linesPerWrite) * writeMs;
}
