import { createChannel } from '@/lib/link/channel';
import { timelineOf } from '@/lib/motion/timeline';
import { createPlayer } from '@/lib/playback/player';
import { createLinkModel } from '../../bench/link/linkModel';
import { project } from './projects';
import { createVirtualClock } from './virtualClock';

export const timeline = (motors, frames) => timelineOf(project(motors, frames));

/** Takes and answers every write at once: in a microtask, or with `byTimer` in a timer of 0 ms. */
function instantLink(clock, { byTimer = false, replyTo = () => 'OK' }) {
  const arrivals = [];
  const listeners = new Set();
  return {
    arrivals,
    async write(text) {
      const lines = text.split('\n').slice(0, -1);
      arrivals.push(...lines.map((line) => ({ line, atMs: clock.now() })));
      await (byTimer ? new Promise((resolve) => clock.after(0, resolve)) : undefined);
      for (const reply of lines.map(replyTo)) if (reply) listeners.forEach((hear) => hear(reply));
    },
    onLine(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The real player and channel on a virtual clock, over the link model or with no `link` an instant one. */
export function playbackRig({ link: profile, stepMs = 100, displayFrameMs, ...options } = {}) {
  const clock = createVirtualClock({ displayFrameMs });
  const link = profile ? createLinkModel(profile, clock, options) : instantLink(clock, options);
  const events = [];
  const states = [];
  const channel = createChannel(link, clock, (event) => events.push(event));
  const player = createPlayer({
    clock,
    channel: () => channel,
    stepMs: () => stepMs,
    onChange: (state) => states.push(state),
  });
  const arrivalsFor = (port) =>
    link.arrivals
      .map(({ line, atMs }) => ({ parts: line.split(','), atMs }))
      .filter(({ parts }) => parts[1] === port)
      .map(({ parts, atMs }) => ({ value: Number(parts[2]), atMs }));

  return {
    clock,
    link,
    channel,
    player,
    events,
    states,
    arrivalsFor,
    lines: () => link.arrivals.map(({ line }) => line),
    values: (port) => arrivalsFor(port).map(({ value }) => value),
    async playToEnd(played, playOptions = {}) {
      player.play(played, { loop: false, ...playOptions });
      await clock.advance(played.totalMs + 2000);
    },
  };
}
