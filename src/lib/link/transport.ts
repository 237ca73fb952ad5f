import type { Cancel } from '@/lib/clock';
import type { FoundDevice, LinkProblem, RadioProblem } from './connectionState';

/** One way of reaching a robot, one robot at a time. Time limits are the caller's business. */
export interface RobotTransport {
  /** Whether `scan` opens the platform's own chooser, which reports at most one pick. */
  readonly usesChooser: boolean;

  /** What stands in the way of using the radio. Asks for permission only if `prompt` is set. */
  checkRadio(options: { prompt: boolean }): Promise<RadioProblem | null>;
  /** Listening never raises a prompt, and hears nothing before the first `checkRadio`. */
  onRadioChange(listener: (problem: RadioProblem | null) => void): Cancel;

  /**
   * Reports devices with the kit's name prefix, or all of them, each maybe many times.
   * Resolves on `stopScan`, or when there is nothing more to find.
   */
  scan(options: { showAll: boolean }, onFound: (device: FoundDevice) => void): Promise<void>;
  stopScan(): void;

  /** Opens the serial line to a device that a scan found. The handshake is not part of it. */
  connect(deviceId: string): Promise<void>;
  /** Takes whole lines, each ending in "\n", of at most 20 bytes in all. One write at a time. */
  write(lines: string): Promise<void>;
  /** Whole replies, without their line ending. One can arrive before its write resolves. */
  onLine(listener: (line: string) => void): Cancel;
  /** The link ended, and not through `disconnect`. */
  onDrop(listener: () => void): Cancel;
  /** Ends the link, or the attempt to make one. Never rejects. */
  disconnect(): Promise<void>;
}

/** A failure whose cause is known. Transports translate their library's errors into it. */
export class LinkError extends Error {
  constructor(
    readonly problem: LinkProblem,
    options?: ErrorOptions,
  ) {
    super(problem, options);
    this.name = 'LinkError';
  }
}
