import { PORTS, type Port } from '@/lib/kit';

export interface MotorCommand {
  readonly port: Port;
  /** An angle or a speed as the robot takes it: already rounded, clamped and reversed. */
  readonly value: number;
}

export type Command = MotorCommand | 'HELLO' | 'STOP';

export type Reply =
  { type: 'ok' } | { type: 'error'; code: string } | { type: 'handshake'; firmwareVersion: string };

export function isDcPort(port: Port): boolean {
  return PORTS.dc.some((each) => each === port);
}

/** The command as it goes on the wire, line ending included. */
export function lineOf(command: Command): string {
  if (typeof command === 'string') return `${command}\n`;
  return `${isDcPort(command.port) ? 'D' : 'S'},${command.port},${command.value}\n`;
}

// None is anchored at the start: a module's own notices have no line ending, so they run into the
// reply that follows them, as in "OK+CONNOK,E301,1.2".
const HANDSHAKE = /OK,E3[A-Za-z0-9]{2},(.+)$/;
const ERROR = /ERR(?:,(.*))?$/;
const OK = /OK$/;

/** Reads one line from the robot. Anything that is no reply gives null. */
export function parseReply(line: string): Reply | null {
  const text = line.trim();
  const [, firmwareVersion] = HANDSHAKE.exec(text) ?? [];
  if (firmwareVersion) return { type: 'handshake', firmwareVersion };
  const error = ERROR.exec(text);
  if (error) return { type: 'error', code: error[1] ?? '' };
  return OK.test(text) ? { type: 'ok' } : null;
}
