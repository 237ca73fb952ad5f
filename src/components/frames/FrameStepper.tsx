import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { PanelText, Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/components/ui/text/useAnnouncement';
import { useQuickT } from '@/i18n/quickT';
import { MAX_FRAMES } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';
import { useWindowShape } from '@/theme/metrics';

/** Fixed, so that the arrow beside it stays under the finger as the numbers grow. */
const TITLE_WIDTH = 200;

interface Props {
  index: number;
  onStep: (direction: 1 | -1) => void;
}

export function FrameStepper({ index, onStep }: Props) {
  const t = useQuickT();
  const { uprightPhone, panelScale } = useWindowShape();
  const total = useEditorStore((state) => state.project.frames.length);
  const atLast = index === total - 1;
  const title = t('frame.oneOf', { number: index + 1, total });
  useAnnouncement(title);

  return (
    <PanelText>
      <Row style={styles.stepper}>
        <Button
          testID="previous-frame"
          icon="back"
          iconOnly
          label={t('frame.previous')}
          disabled={index === 0}
          onPress={() => onStep(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          bold
          tabular
          size={uprightPhone ? 'body' : 'title'}
          style={[styles.title, { width: TITLE_WIDTH * panelScale }]}
        >
          {title}
        </Text>
        <Button
          testID="next-frame"
          icon={atLast ? 'add' : 'forward'}
          iconOnly
          label={t(atLast ? 'frame.nextIsNew' : 'frame.next')}
          disabled={atLast && total >= MAX_FRAMES}
          onPress={() => onStep(1)}
        />
      </Row>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
});
