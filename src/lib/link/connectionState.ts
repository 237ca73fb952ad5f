import type { Port } from '@/lib/kit';

export type ConnectionStatus =
  'off' | 'unauthorized' | 'idle' | 'scanning' | 'connecting' | 'connected' | 'lost';

/** What keeps this device from using Bluetooth at all. */
export type RadioProblem =
  'permissionDenied' | 'radioOff' | 'locationOff' | 'noBluetooth' | 'blocked' | 'needsHttps';

/** Why there is no connection. Each has its own message and next action on screen. */
export type LinkProblem =
  RadioProblem | 'scanFailed' | 'nothingFound' | 'connectFailed' | 'notARobot' | 'disconnected';

/** Something about the robot that the student should know. A port is one that it refuses. */
export type RobotAlert = 'switchOff' | 'checkBattery' | Port;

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

export const DISCONNECTED: ConnectionState = {
  status: 'idle',
  deviceId: null,
  deviceName: null,
  firmwareVersion: null,
  practice: false,
  devices: [],
  scanSecondsLeft: 0,
  problem: null,
  alerts: [],
};

/** It has no name of its own: the screens name it in the student's language. */
export const PRACTICE_DEVICE: FoundDevice = { id: 'practice', name: null, rssi: null };
