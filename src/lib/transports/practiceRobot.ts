import { PRACTICE_DEVICE } from '@/lib/link/connectionState';
import { LinkError, type RobotTransport } from '@/lib/link/transport';
import { createListeners } from './listeners';
import { createPretendController } from './pretendController';

export const RECORDED_LINES = 1000;

export interface PracticeRobot extends RobotTransport {
  /** While silent it takes every line and answers none, like a robot with a flat battery. */
  setSilent(silent: boolean): void;
  /** Ends the link, as walking out of range would. */
  drop(): void;
  /** The latest lines that it was sent, oldest first. */
  written(): string[];
}

/** A robot inside the app. It needs no radio and no permission, and answers at once. */
export function createPracticeRobot(): PracticeRobot {
  const controller = createPretendController('practice');
  const lines = createListeners<string>();
  const drops = createListeners();
  const written: string[] = [];
  let silent = false;
  /** A new object for each connection, so that a reply never reaches a later one. */
  let link: object | null = null;

  return {
    usesChooser: false,
    checkRadio: async () => null,
    onRadioChange: () => () => {},
    scan: async (_options, onFound) => onFound(PRACTICE_DEVICE),
    stopScan() {},
    async connect() {
      link = {};
    },
    async write(text) {
      const writtenTo = link;
      if (!writtenTo) throw new LinkError('disconnected');
      const received = text.split('\n').slice(0, -1);
      written.push(...received);
      if (written.length > RECORDED_LINES) written.splice(0, written.length - RECORDED_LINES);

      // Like a real reply, this one never arrives inside the call that caused it.
      await Promise.resolve();
      for (const line of received)
        if (link === writtenTo && !silent) lines.emit(controller.run(line));
    },
    onLine: lines.add,
    onDrop: drops.add,
    async disconnect() {
      link = null;
    },

    setSilent(value) {
      silent = value;
    },
    drop() {
      if (!link) return;
      link = null;
      drops.emit();
    },
    written: () => [...written],
  };
}
