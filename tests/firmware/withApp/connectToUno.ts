import { uniq } from 'es-toolkit';
import { onTestFailed } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import type { Project } from '@/lib/project/model';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { LINKS, type LinkProfile } from '../../../bench/link/linkModel';
import { CONNECTING_MS, connectModelApp } from '../../../bench/link/modelApp';
import { createSimulatedUno, type Sketch } from '../uno/simulatedUno';

export const WRITE_MODES = [
  ['with response', LINKS.typical],
  ['without response', LINKS.unacknowledged],
] as const;

const traceLine = ({ atMs, wrote, heard }) =>
  `${Math.round(atMs)} ${wrote ? 'app' : 'robot'}: ${JSON.stringify(wrote ?? heard)}`;

/** The app's own connection and player, connected to a sketch. A failed test prints their traffic. */
export async function connectToUno(sketch: Sketch, profile: LinkProfile) {
  const uno = createSimulatedUno(sketch, -CONNECTING_MS);
  const app = await connectModelApp({ profile, stepMs: DEFAULT_SETTINGS.smoothingMs, board: uno });
  onTestFailed(() => console.log(app.link.trace.map(traceLine).join('\n')));

  return {
    uno,
    wait: app.clock.advance,
    play: (project: Project) => app.player.play(timelineOf(project), { loop: false }),
    stop: app.player.stop,
    cutLink: app.link.cut,
    isPlaying: () => app.states.at(-1)?.motion === 'timeline',
    /** Every alert and problem that was ever shown. */
    warnings: () =>
      uniq(app.reports.flatMap(({ alerts, problem }) => (problem ? [...alerts, problem] : alerts))),
  };
}
