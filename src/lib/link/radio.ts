import type { Clock } from '@/lib/clock';
import type { ConnectionReport } from './connectionReport';
import type { ConnectionState, LinkProblem } from './connectionState';
import { timedStep, waitAtMost, type Task } from './task';
import { LinkError, type RobotTransport } from './transport';

/** Long enough for a child to read a permission prompt, or to fetch the teacher. */
const PROMPT_LIMIT_MS = 120_000;

/** How long a radio that is being switched may take to say which way. */
const SETTLE_LIMIT_MS = 3000;

/** Asks for permission if need be, and rejects with whatever keeps the radio from being used. */
export async function requireRadio(
  task: Task,
  transport: RobotTransport,
  clock: Clock,
  ifUnanswered: LinkProblem,
) {
  const limit = { ms: PROMPT_LIMIT_MS, problem: ifUnanswered };
  const problem = await timedStep(task, clock, limit, () => transport.checkRadio({ prompt: true }));
  if (problem) throw new LinkError(problem);
}

/**
 * Switching the radio off breaks a link before the radio says so, and would get the wrong blame.
 * A radio that gives no answer in time counts as on.
 */
export async function isRadioOff(transport: RobotTransport, clock: Clock): Promise<boolean> {
  const check = transport.checkRadio({ prompt: false }).catch(() => null);
  return (await waitAtMost(clock, SETTLE_LIMIT_MS, check)) === 'radioOff';
}

/** The radio problem behind this state, if it can be fixed outside the app. */
function fixableProblem({ status, problem }: ConnectionState): LinkProblem | null {
  // The status outlasts a dismissed banner.
  if (status === 'off') return 'radioOff';
  if (status === 'unauthorized') return 'permissionDenied';
  return problem === 'locationOff' ? problem : null;
}

/** Looks again, without prompting, at a problem that the student may have fixed meanwhile. */
export async function recheckRadio(transport: RobotTransport, report: ConnectionReport) {
  const before = fixableProblem(report.state());
  if (!before) return;
  const now = await transport.checkRadio({ prompt: false });
  const stillCurrent = fixableProblem(report.state()) === before;
  if (stillCurrent && now !== before) report.ended(now);
}
