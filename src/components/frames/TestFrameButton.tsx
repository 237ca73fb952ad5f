import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { useQuickT } from '@/i18n/quickT';
import { useConnected } from '@/store/connection';
import { stopTest, testFrame } from '@/store/draft';
import { useMotion } from '@/store/playback';
import { useWindowShape } from '@/theme/metrics';

/** Reads Stop while its test runs. */
export function TestFrameButton() {
  const t = useQuickT();
  const { sidewaysPhone } = useWindowShape();
  const connected = useConnected();
  const testing = useMotion('testFrame');
  // A finger that lands on Stop means Stop, even if the test ends before it lifts.
  const landedOnStop = useRef(false);

  function press() {
    if (testing || landedOnStop.current) stopTest();
    else testFrame();
    landedOnStop.current = false;
  }

  return (
    <Button
      icon={testing ? 'stop' : 'play'}
      iconOnly={sidewaysPhone}
      label={t(testing ? 'common.stop' : 'frame.test')}
      singleTap
      disabled={!connected}
      onPressIn={() => (landedOnStop.current = testing)}
      onPress={press}
      style={!sidewaysPhone && styles.steady}
    />
  );
}

const styles = StyleSheet.create({
  // As wide for either word, so that Stop is wherever Test frame was.
  steady: { minWidth: 148 },
});
