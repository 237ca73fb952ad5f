import { useEffect, useEffectEvent, useState } from 'react';
import type { IconName } from '../text/Icon';
import { Button } from './Button';

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 60;

interface Props {
  icon: IconName;
  label: string;
  onStep: () => void;
}

/** Steps once on a tap, and again and again while held. */
export function RepeatButton({ icon, label, onStep }: Props) {
  const [held, setHeld] = useState(false);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => step(), REPEAT_EVERY_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Button
      look="bare"
      icon={icon}
      iconOnly
      label={label}
      delayLongPress={REPEAT_AFTER_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
    />
  );
}
