import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '@/theme/metrics';
import { Text } from '../text/Text';
import { Touch } from './Touch';

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 60;

/** Written and not drawn: a sheet has 26 of them, and text costs a fraction of an SVG. */
const SIGNS = { add: '+', subtract: '−' };

interface Props {
  icon: keyof typeof SIGNS;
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
    <Touch
      label={label}
      delayLongPress={REPEAT_AFTER_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <Text size="title" allowFontScaling={false} selectable={false}>
        {SIGNS[icon]}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
