import type { Clock } from '@/lib/clock';
import type { Port } from '@/lib/kit';
import { parseReply, type Command } from '../protocol';
import type { RobotTransport } from '../transport';
import { createFeeder } from './feeder';
import type { Account } from './ledger';
import { createMotorRecord } from './motorRecord';
import { createOutbox } from './outbox';
import { createSilenceWatch } from './silenceWatch';
import { createStopper } from './stopper';
import type { Channel, ChannelEvent, Feed, StopOptions } from './types';
import { createWheelRecord } from './wheelRecord';

export type { LinkSpeed } from './outbox';
export type { Channel, ChannelEvent, Feed, StopOptions };

/** `lastSent` is kept up to date, and can be handed on to the next channel to the same robot. */
export function createChannel(
  transport: Pick<RobotTransport, 'write' | 'onLine'>,
  clock: Clock,
  onEvent: (event: ChannelEvent) => void,
  lastSent = new Map<Port, number>(),
): Channel {
  let phase: 'greeting' | 'greeted' | 'open' | 'closed' = 'open';
  let wasSilent = false;

  const motors = createMotorRecord(clock, onEvent);
  const wheels = createWheelRecord();
  const feeder = createFeeder(clock, motors);
  const stopper = createStopper((delivered) => {
    motors.forgetSpeeds();
    onEvent({ type: 'stopped', delivered });
  });
  const outbox = createOutbox({
    clock,
    write: (text) => transport.write(text),
    onWritten([command], written) {
      if (phase === 'greeted' && !written) phase = 'greeting';
      if (command !== 'STOP') return;
      if (written) stopper.wroteStop(outbox.awaitsStop());
      else stopper.stopRejected();
    },
    onTimeout() {
      if (!outbox.isInStep()) silence.expect();
      silence.pauseAsking();
      stopper.timedOut();
    },
    onAccount,
    onChange: flush,
    onBroken() {
      close();
      onEvent({ type: 'broken' });
    },
  });
  const { replyLimitMs } = outbox;
  const silence = createSilenceWatch({ clock, replyLimitMs, onSilent, onMayAsk: flush });

  const stopListening = transport.onLine((line) => {
    const reply = parseReply(line);
    if (!reply) return;
    if (reply.type === 'handshake') silence.heardHello();
    else {
      silence.reset();
      if (wasSilent) onEvent({ type: 'answering' });
      wasSilent = false;
    }
    stopper.heard();
    outbox.hear(reply);
  });

  function onAccount(account: Account) {
    wheels.learn(account, stopper.isStopping());
    motors.learn(account, feeder.isMoving());
    stopper.learn(account);
    if (feeder.isMoving() && wheels.zeros().some(motors.hasGivenUp)) void stop();
  }

  function onSilent() {
    const feed = feeder.feed();
    // A stop with no motion waiting behind it makes its own report.
    if (!feed && stopper.isStopping()) return;
    if (!feed || feed.speedOf) void stop();
    wasSilent = true;
    onEvent({ type: 'silent' });
  }

  /** In order of urgency. Null if the motion is complete. */
  function nextLines(): Command[] | null {
    if (phase !== 'open') return phase === 'greeting' && outbox.hasRoom() ? ['HELLO'] : [];
    if (stopper.isUrgent()) return outbox.hasRoomForStop() ? ['STOP'] : [];
    if (!outbox.hasRoom()) return [];
    if (!outbox.isInStep()) return linesOutOfStep();
    const link = outbox.speed();
    if (stopper.isStopping()) return stopper.take(link.linesPerWrite, outbox.isAwaiting());
    if (needsClosingStop()) return [];
    const trial = outbox.takeTrial();
    return trial.length > 0 ? trial : feeder.take(link);
  }

  /** Until a HELLO is answered nothing is set going, but a wheel that is due to stop is told so. */
  function linesOutOfStep(): Command[] {
    const zero = wheels.zeros().find(({ port }) => lastSent.get(port) && !feeder.speedOf(port));
    if (zero) return [zero];
    return silence.mayAsk() ? ['HELLO'] : [];
  }

  const needsClosingStop = () => wheels.wereDriven() && !feeder.isMoving();

  function flush() {
    if (phase === 'open' && needsClosingStop() && !outbox.isAwaiting()) {
      void beginStop({ urgent: !outbox.isInStep(), hurried: false });
    }
    const lines = nextLines();
    if (!lines) setFeed(null);
    else if (lines.length > 0) write(lines);
  }

  function write(lines: readonly Command[]) {
    if (phase === 'greeting') phase = 'greeted';
    for (const command of lines) {
      if (command !== 'HELLO') silence.expect();
      if (command === 'STOP') stopper.writingStop();
      if (typeof command === 'string') continue;
      lastSent.set(command.port, command.value);
      // A zero written out of step is not the motion's, which may still count on its last speed.
      if (outbox.isInStep()) motors.sent(command);
      else motors.overruled(command.port);
      wheels.sent(command);
    }
    outbox.write(lines);
  }

  function beginStop(manner: StopOptions & { urgent: boolean }) {
    wheels.stopping();
    return stopper.begin({ zeros: wheels.zeros(), ...manner });
  }

  function stop({ hurried } = { hurried: false }): Promise<boolean> {
    if (phase === 'closed') return Promise.resolve(false);
    phase = 'open';
    motors.forgetAll();
    const outcome = beginStop({ urgent: true, hurried });
    setFeed(null);
    return outcome;
  }

  /** The old motion hears last, so that whatever its owner does next finds the channel in order. */
  function setFeed(next: Feed | null) {
    if (phase === 'closed') return next?.onEnd();
    const ended = feeder.replace(next);
    if (next && !outbox.isInStep()) {
      silence.reset();
      silence.expect();
    }
    flush();
    ended?.onEnd();
  }

  function close() {
    if (phase === 'closed') return;
    phase = 'closed';
    stopListening();
    outbox.close();
    silence.reset();
    stopper.close();
    feeder.replace(null)?.onEnd();
  }

  return {
    greet() {
      if (phase !== 'closed') phase = 'greeting';
      flush();
    },
    stop,
    mayBeTurning: () => wheels.zeros().length > 0,
    isAtRest: () => !wheels.wereDriven() && !stopper.isStopping() && wheels.zeros().length === 0,
    close,
    setFeed,
    flush,
    lastSent: (port) => lastSent.get(port),
  };
}
