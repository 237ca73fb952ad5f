import type { Cancel, Clock } from '@/lib/clock';
import type { LinkProblem } from './connectionState';
import { LinkError } from './transport';

/**
 * Work in several steps that can be ended at any moment, by a cancel, a time limit or a drop.
 * Bluetooth calls cannot be taken back, so a task stops waiting for them and ignores their results.
 */
export interface Task {
  isOver(): boolean;
  throwIfOver(): void;
  /** Starts and awaits one step. Rejects with the task's reason as soon as the task is over. */
  step<T>(start: () => Promise<T>): Promise<T>;
  /** Runs at the end, or at once if that is past. The last one added runs first. */
  onEnd(cleanUp: Cancel): void;
  /** Only the first call counts. */
  end(reason?: Error): void;
}

export function createTask(): Task {
  const cleanUps: Cancel[] = [];
  let endedBy: Error | null = null;

  function onEnd(cleanUp: Cancel) {
    if (endedBy) cleanUp();
    else cleanUps.unshift(cleanUp);
  }

  function throwIfOver() {
    if (endedBy) throw endedBy;
  }

  return {
    isOver: () => endedBy !== null,
    throwIfOver,
    onEnd,
    async step<T>(start: () => Promise<T>) {
      throwIfOver();
      return new Promise<T>((resolve, reject) => {
        onEnd(() => reject(endedBy));
        start().then(resolve, reject);
      });
    },
    end(reason = new Error('The task was cancelled')) {
      if (endedBy) return;
      endedBy = reason;
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
}

/** A step that ends the whole task with `problem` if it takes longer than `ms`. */
export function timedStep<T>(
  task: Task,
  clock: Clock,
  { ms, problem }: { ms: number; problem: LinkProblem },
  start: () => Promise<T>,
): Promise<T> {
  const cancelLimit = clock.after(ms, () => task.end(new LinkError(problem)));
  return task.step(start).finally(cancelLimit);
}

/** Gives up on `work` after `ms`, and then resolves with nothing. */
export function waitAtMost<T>(clock: Clock, ms: number, work: Promise<T>): Promise<T | void> {
  return new Promise((resolve, reject) => {
    const cancelLimit = clock.after(ms, resolve);
    work.finally(cancelLimit).then(resolve, reject);
  });
}
