import { ServoDial, type DialProps } from './ServoDial';
import { Wheel } from './Wheel';

export function MotorPicture({ value, ...dial }: DialProps & { value: number }) {
  return dial.motor.type === 'servo' ? <ServoDial {...dial} /> : <Wheel {...dial} speed={value} />;
}
