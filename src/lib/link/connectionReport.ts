import {
  DISCONNECTED,
  PRACTICE_DEVICE,
  type ConnectionState,
  type ConnectionStatus,
  type FoundDevice,
  type LinkProblem,
  type RobotAlert,
} from './connectionState';

const STATUS_OF: Partial<Record<LinkProblem, ConnectionStatus>> = {
  permissionDenied: 'unauthorized',
  radioOff: 'off',
};

const NO_DEVICE = {
  deviceId: null,
  deviceName: null,
  firmwareVersion: null,
  practice: false,
  scanSecondsLeft: 0,
};

export type ConnectionReport = ReturnType<typeof createConnectionReport>;

/** What the student is told about the connection, and how each event changes it. */
export function createConnectionReport(onChange: (state: ConnectionState) => void) {
  let state = DISCONNECTED;
  /** Robots whose motors may still turn. A STOP that reaches another robot does not help them. */
  const unstopped = new Set<string>();

  function update(changes: Partial<ConnectionState>) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function raise(alert: RobotAlert) {
    if (!state.alerts.includes(alert)) update({ alerts: [...state.alerts, alert] });
  }

  function dismiss(notice: RobotAlert | LinkProblem) {
    if (notice === 'switchOff') unstopped.clear();
    const alerts = state.alerts.filter((alert) => alert !== notice);
    if (alerts.length < state.alerts.length) update({ alerts });
    else if (state.problem === notice) update({ problem: null });
  }

  /** "Robot disconnected" explains why playback ended, so merely looking for robots leaves it up. */
  const lastingProblem = () => (state.problem === 'disconnected' ? state.problem : null);

  /** The student has moved on from the last robot. Only the warning about real motors stays. */
  function freshStart(): Partial<ConnectionState> {
    unstopped.delete(PRACTICE_DEVICE.id);
    return { ...NO_DEVICE, problem: null, alerts: unstopped.size > 0 ? ['switchOff'] : [] };
  }

  return {
    state: () => state,
    update,
    raise,
    dismiss,
    scanning(scanSecondsLeft: number) {
      const problem = lastingProblem();
      update({ ...NO_DEVICE, status: 'scanning', devices: [], scanSecondsLeft, problem });
    },
    connecting({ id, name }: FoundDevice) {
      const practice = id === PRACTICE_DEVICE.id;
      update({ ...freshStart(), status: 'connecting', deviceId: id, deviceName: name, practice });
    },
    /** Nothing is under way any more, because of `problem` if there is one. */
    ended(problem: LinkProblem | null) {
      const status = (problem && STATUS_OF[problem]) ?? 'idle';
      update({ ...NO_DEVICE, status, problem: problem ?? lastingProblem() });
    },
    disconnected: () => update({ ...freshStart(), status: 'idle' }),
    /** What was said of the robot's replies held for that link only. */
    linkEnded() {
      for (const alert of state.alerts) if (alert !== 'switchOff') dismiss(alert);
    },
    notStopped(deviceId: string) {
      // A practice robot that the student has left has no switch.
      if (deviceId === PRACTICE_DEVICE.id && !state.practice) return;
      unstopped.add(deviceId);
      raise('switchOff');
    },
    stopped(deviceId: string) {
      if (unstopped.delete(deviceId) && unstopped.size === 0) dismiss('switchOff');
    },
  };
}
