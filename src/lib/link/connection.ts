import type { Clock } from '@/lib/clock';
import { createActivitySlot, type Activity } from './activity';
import type { Channel } from './channel';
import { createConnectionReport } from './connectionReport';
import {
  PRACTICE_DEVICE,
  type ConnectionState,
  type FoundDevice,
  type LinkProblem,
  type RobotAlert,
} from './connectionState';
import { createMessageLog, type MessageLog } from './messageLog';
import { isRadioOff, recheckRadio, requireRadio } from './radio';
import { runScan, SCAN_SECONDS } from './scan';
import { createSessions, type Robot } from './session';
import { LinkError, type RobotTransport } from './transport';

export interface ConnectionOptions {
  bluetooth: RobotTransport;
  practice: RobotTransport;
  clock: Clock;
  onChange(state: ConnectionState): void;
  rememberDevice(id: string | null): void;
  /** For the log: ERR replies, and library errors that have no message of their own. */
  onError(error: unknown): void;
}

/** None of these promises reject: every outcome is reported through `onChange`. */
export interface Connection {
  readonly usesChooser: boolean;
  /** Lists robots for 10 s, or opens the chooser and connects to the pick. Not while connected. */
  scan(options: { showAll: boolean }): Promise<void>;
  /** True once the handshake has succeeded. A second tap on the same device gives false. */
  connect(device: FoundDevice): Promise<boolean>;
  connectPractice(): Promise<boolean>;
  /** Ends a scan or an attempt that the student started, but no connection and no reconnect. */
  cancel(): void;
  /** The status is idle at once. The promise waits for STOP and for hanging up. */
  disconnect(): Promise<void>;
  /** Disconnects, and forgets the robot used last. */
  reset(): Promise<void>;
  /** Clears a permission, Location or radio problem that has been fixed. Never prompts. */
  recheck(): void;
  dismiss(notice: RobotAlert | LinkProblem): void;
  channel(): Channel | null;
  readonly messages: Pick<MessageLog, 'read'>;
}

export function createConnection(options: ConnectionOptions): Connection {
  const { bluetooth, practice, clock, rememberDevice, onError } = options;
  const report = createConnectionReport(options.onChange);
  const messages = createMessageLog();
  const sessions = createSessions({ clock, report, messages, onError });
  const slot = createActivitySlot();

  /** Runs an activity's steps and reports their failure, unless it was overtaken meanwhile. */
  async function run(activity: Activity, steps: () => Promise<void>): Promise<boolean> {
    try {
      await steps();
      return true;
    } catch (error) {
      if (slot.current() === activity) await reportFailure(activity, error);
      return false;
    }
  }

  async function reportFailure(activity: Activity, error: unknown) {
    activity.task.end();
    const unexplained = report.state().status === 'scanning' ? 'scanFailed' : 'connectFailed';
    let problem = error instanceof LinkError ? error.problem : unexplained;
    const cause = error instanceof LinkError ? error.cause : error;
    if (cause && problem === unexplained) onError(cause);

    if (problem === 'connectFailed' && (await isRadioOff(activity.transport, clock))) {
      problem = 'radioOff';
    }
    if (slot.current() !== activity) return;
    slot.clear();
    // A failed reconnect changes nothing: the robot is still lost.
    if (!activity.automatic || problem === 'radioOff') report.ended(problem);
  }

  async function join(
    activity: Activity,
    deviceId: string,
    lastSent: Robot['lastSent'] = new Map(),
  ) {
    const robot = { deviceId, lastSent };
    const { task, transport, automatic } = activity;
    // A robot that drops again before its first STOP is through would be chased for ever.
    let mayReconnect = !automatic;
    // Added first so that it runs last, when the session has cleaned up.
    task.onEnd(() => {
      if (slot.current() === activity && activity.channel) recover(transport, robot, mayReconnect);
    });

    const { channel, firmwareVersion } = await sessions.open(task, transport, robot);
    task.throwIfOver();
    activity.channel = channel;
    // Wheels may still be turning from an earlier link.
    void channel.stop().then(() => (mayReconnect = true));
    if (transport === bluetooth) rememberDevice(deviceId);
    report.update({ status: 'connected', firmwareVersion });
  }

  function recover(transport: RobotTransport, robot: Robot, mayReconnect: boolean) {
    const activity = slot.begin(transport, { automatic: true });
    report.update({ status: 'lost', firmwareVersion: null });
    void run(activity, async () => {
      if (await isRadioOff(transport, clock)) throw new LinkError('radioOff');
      activity.task.throwIfOver();
      report.update({ problem: 'disconnected' });
      if (mayReconnect) await join(activity, robot.deviceId, robot.lastSent);
      else slot.clear();
    });
  }

  async function connect(transport: RobotTransport, device: FoundDevice): Promise<boolean> {
    const { status, deviceId } = report.state();
    if (deviceId === device.id && status !== 'lost') return status === 'connected';
    const activity = slot.begin(transport);
    report.connecting(device);
    return run(activity, async () => {
      await requireRadio(activity.task, transport, clock, 'connectFailed');
      await join(activity, device.id);
    });
  }

  async function scan({ showAll }: { showAll: boolean }) {
    if (slot.current()?.channel) return;
    const activity = slot.begin(bluetooth);
    const { task, transport } = activity;
    report.scanning(transport.usesChooser ? 0 : SCAN_SECONDS);
    await run(activity, async () => {
      await requireRadio(task, transport, clock, 'scanFailed');
      const [first] = await runScan(task, { transport, clock, showAll, onProgress: report.update });
      task.throwIfOver();
      if (transport.usesChooser && first) {
        report.connecting(first);
        return join(activity, first.id);
      }
      slot.clear();
      report.ended(first || transport.usesChooser ? null : 'nothingFound');
    });
  }

  function disconnect() {
    slot.clear();
    const released = sessions.released();
    report.disconnected();
    return released;
  }

  const recheck = () => void recheckRadio(bluetooth, report).catch(onError);

  bluetooth.onRadioChange((problem) => {
    if (!problem || slot.current()?.transport !== bluetooth) return recheck();
    slot.clear({ unreachable: true });
    report.ended(problem);
  });

  return {
    usesChooser: bluetooth.usesChooser,
    scan,
    connect: (device) => connect(bluetooth, device),
    connectPractice: () => connect(practice, PRACTICE_DEVICE),
    cancel() {
      const activity = slot.current();
      if (!activity || activity.automatic || activity.channel) return;
      slot.clear();
      report.ended(null);
    },
    disconnect,
    reset() {
      rememberDevice(null);
      return disconnect();
    },
    recheck,
    dismiss: report.dismiss,
    channel: () => slot.current()?.channel ?? null,
    messages,
  };
}
