export const MESSAGES_KEPT_EACH_WAY = 200;

export interface Message {
  /** Counts up over both directions. */
  readonly id: number;
  readonly direction: 'sent' | 'received';
  readonly line: string;
}

export interface MessageLog {
  add(direction: Message['direction'], line: string): void;
  /** The latest lines of both directions, oldest first. */
  read(): readonly Message[];
}

/** A ring for each direction. It notifies nobody, so it costs next to nothing until it is read. */
export function createMessageLog(): MessageLog {
  const rings = { sent: [] as Message[], received: [] as Message[] };
  const counts = { sent: 0, received: 0 };
  return {
    add(direction, line) {
      const id = counts.sent + counts.received;
      rings[direction][counts[direction]++ % MESSAGES_KEPT_EACH_WAY] = { id, direction, line };
    },
    read: () => [...rings.sent, ...rings.received].sort((a, b) => a.id - b.id),
  };
}
