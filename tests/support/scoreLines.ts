import { createScore } from '@/lib/motion/score';
import { timelineOf } from '@/lib/motion/timeline';

/** All that a project asks of the robot at a step of 100 ms: a row for each time. */
export function scoreLines(project) {
  const score = createScore(timelineOf(project), { stepMs: 100 });
  let text = '';
  for (let ms = 0; ms <= score.endMs(); ms = score.stepAfter(ms)) {
    text += `${[ms, ...score.linesAt(ms).map(({ port, value }) => `${port},${value}`)].join(' ')}\n`;
  }
  return text;
}
