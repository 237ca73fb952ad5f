import { ServoDial } from './ServoDial';
import { Wheel, type WheelProps } from './Wheel';

export function MotorPicture({ arrow, ...dial }: WheelProps) {
  return dial.motor.type === 'servo' ? <ServoDial {...dial} /> : <Wheel {...dial} arrow={arrow} />;
}
