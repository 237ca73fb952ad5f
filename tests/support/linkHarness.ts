import { systemClock } from '@/lib/clock';
import { createConnection } from '@/lib/link/connection';
import { DISCONNECTED } from '@/lib/link/connectionState';
import { createPracticeRobot } from '@/lib/transports/practiceRobot';

/** A connection over `bluetooth`, with a record of all that it reports. Needs fake timers. */
export function watchConnection(bluetooth, practice = createPracticeRobot()) {
  const seen = { states: [DISCONNECTED], remembered: [], errors: [] };
  const connection = createConnection({
    bluetooth,
    practice,
    clock: systemClock,
    onChange: (state) => seen.states.push(state),
    rememberDevice: (id) => seen.remembered.push(id),
    onError: (error) => seen.errors.push(error),
  });
  return {
    ...seen,
    connection,
    bluetooth,
    practice,
    state: () => seen.states.at(-1),
    /** Every status so far, without repeats in a row. */
    statuses: () => seen.states.map((s) => s.status).filter((s, at, all) => s !== all[at - 1]),
    /** Every problem that was ever shown. */
    problems: () => [...new Set(seen.states.flatMap((state) => state.problem ?? []))],
    /** Sets a wheel turning, as a motion would, and tells whether that motion has been cut off. */
    turnWheel() {
      const motion = { cutOff: false };
      const commands = [{ port: 'M1', value: 60 }];
      const channel = connection.channel();
      channel.setFeed({
        take: () => commands.splice(0),
        speedOf: () => 60,
        onEnd: () => (motion.cutOff = true),
      });
      channel.flush();
      return motion;
    },
  };
}
