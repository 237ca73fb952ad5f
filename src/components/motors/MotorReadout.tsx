import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import type { Motor } from '@/lib/project/model';
import { shownValue } from '@/store/shownValues';
import { valueText } from './valueText';

/** Goes inside a Text, and listens by itself so that playing does not render even that. */
export function MotorReadout({ motor }: { motor: Motor }) {
  return useAtPlayhead('readout', (state, at) => valueText(motor, shownValue(state, at, motor)));
}
