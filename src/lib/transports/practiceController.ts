import { PORTS } from '@/lib/kit';
import { ANGLE, SPEED } from '@/lib/project/model';

const MOTOR_LINE = /^([SD]),([^,]*),([^,]*)$/;
const WHOLE_NUMBER = /^(0|-?[1-9]\d*)$/;

/** What a controller that follows docs/protocol.md answers to one line. */
export function answerTo(line: string): string {
  if (line === 'HELLO') return 'OK,E300,practice';
  if (line === 'STOP') return 'OK';

  const [, command, port, value = ''] = MOTOR_LINE.exec(line) ?? [];
  if (!command) return 'ERR,COMMAND';
  const [ports, { min, max }] = command === 'S' ? [PORTS.servo, ANGLE] : [PORTS.dc, SPEED];
  if (!ports.some((each) => each === port)) return 'ERR,PORT';
  const inRange = WHOLE_NUMBER.test(value) && Number(value) >= min && Number(value) <= max;
  return inRange ? 'OK' : 'ERR,RANGE';
}
