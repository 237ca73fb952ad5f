import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Hint } from '@/components/ui/text/Hint';
import { Message } from '@/components/ui/text/Message';
import * as commands from '@/lib/editor/rangeCommands';
import { steadyRangeRefusal } from '@/lib/motion/turnSteadily';
import { angleAfter } from '@/lib/motion/waysIn';
import { servosOf } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';
import { turnSteadily } from '@/store/ranges';
import type { RangeSheetProps } from './RouteRange';
import { ToolItem } from './ToolItem';

export function TurnSteadilySheet({ range }: RangeSheetProps) {
  const { t } = useTranslation();
  const close = useGoBack();
  const timeline = useEditorStore((state) => state.timeline);
  const servos = servosOf(timeline.motors);
  const refusal = servos.length === 0 ? 'noServo' : steadyRangeRefusal(timeline, range);
  return (
    <Sheet title={t('range.steadily')} onClose={close}>
      {refusal ? (
        <Message tone="warning" text={t(`rangeRefusal.${refusal}`)} />
      ) : (
        <View>
          <Hint text={t('range.steadilyHint')} />
          {servos.map((servo) => (
            <ToolItem
              key={servo.id}
              testID="steady-servo"
              icon="steady"
              label={t('range.steadyTurn', {
                label: servo.label,
                from: angleAfter(timeline, servo, range.first - 1),
                to: angleAfter(timeline, servo, range.last),
              })}
              command={commands.turnSteadily(servo)}
              onPress={() => turnSteadily(servo)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
