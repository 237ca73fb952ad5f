export type ConnectionStatus =
  | 'off'
  | 'unauthorized'
  | 'idle'
  | 'scanning'
  | 'connecting'
  | 'connected'
  | 'lost';

/** Why there is no connection. Each has its own message and next action on screen. */
export type LinkProblem =
  | 'permissionDenied'
  | 'radioOff'
  | 'locationOff'
  | 'noBluetooth'
  | 'scanFailed'
  | 'nothingFound'
  | 'connectFailed'
  | 'notARobot'
  | 'disconnected';

/** Something about the robot that the student should know, connected or not. */
export type RobotAlert = 'switchOff' | 'checkBattery' | 'lineRefused';

export interface FoundDevice {
  id: string;
  name: string | null;
  rssi: number | null;
}

export interface ConnectionState {
  status: ConnectionStatus;
  /** The device that is connected, being connected, or lost. */
  deviceId: string | null;
  deviceName: string | null;
  firmwareVersion: string | null;
  /** Whether that device is the practice robot. */
  practice: boolean;
  /** What the last scan found, in order of discovery so that rows never move. */
  devices: readonly FoundDevice[];
  scanSecondsLeft: number;
  problem: LinkProblem | null;
  alerts: readonly RobotAlert[];
}
