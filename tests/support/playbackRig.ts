import { timelineOf } from '@/lib/motion/timeline';
import { INSTANT_LINK } from '../../bench/link/linkModel';
import { connectModelApp } from '../../bench/link/modelApp';
import { createPretendBoard } from './pretendBoard';
import { project } from './projects';

export const timeline = (motors, frames) => timelineOf(project(motors, frames));

/** For a board's `answer`: these lines are spoilt the first time, and get `reply` or none. */
export function spoilOnce(lines, reply = null) {
  const waiting = new Set(lines);
  return (line, run) => (waiting.delete(line) ? reply : run(line));
}

/** For a board's `answer`: every line is carried out, but not every reply gets back. */
export const losingReplies = (isLost) => (line, run) => {
  const reply = run(line);
  return isLost(line) ? null : reply;
};

/**
 * The app, connected to the pretend board over the link model, with the lines of connecting
 * forgotten. The options are the link's and the board's.
 */
export async function playbackRig({ link: profile = INSTANT_LINK, stepMs = 100, ...options } = {}) {
  const { answer = (line, run) => run(line) } = options;
  let deaf = false;
  let rejections = 0;
  const board = createPretendBoard({
    ...profile,
    ...options,
    answer: (line, run) => (deaf ? null : answer(line, run)),
  });
  const app = await connectModelApp({ profile, stepMs, board, connectingMs: 9000, ...options });
  const writes = () => app.link.trace.flatMap(({ wrote }) => wrote ?? []);
  const arrivalsFor = (port) =>
    board.arrivals
      .map(({ line, atMs }) => ({ parts: line.split(','), atMs }))
      .filter(({ parts }) => parts[1] === port)
      .map(({ parts, atMs }) => ({ value: Number(parts[2]), atMs }));

  function forgetLines() {
    app.link.trace.length = board.arrivals.length = 0;
  }

  const { write } = app.link;
  app.link.write = (text) => (rejections-- > 0 ? Promise.reject(new Error('busy')) : write(text));

  forgetLines();
  return {
    ...app,
    board,
    writes,
    forgetLines,
    setDeaf: (isDeaf) => (deaf = isDeaf),
    rejectWrites: (count) => (rejections = count),
    /** What the app has written, but for HELLO, which moves nothing. */
    lines: () =>
      writes()
        .join('')
        .split('\n')
        .filter((line) => line && line !== 'HELLO'),
    arrivalsFor,
    values: (port) => arrivalsFor(port).map(({ value }) => value),
    async playToEnd(played, playOptions = {}) {
      app.player.play(played, { loop: false, ...playOptions });
      await app.clock.advance(played.totalMs + 20_000);
    },
  };
}
