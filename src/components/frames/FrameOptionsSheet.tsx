import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { smoothRefusalText } from '@/components/ranges/wayInText';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { smoothFrame } from '@/lib/motion/smooth';
import { timelineOf } from '@/lib/motion/timeline';
import { deleteFrame, duplicateFrame } from '@/lib/project/frameEdits';
import { MAX_FRAMES } from '@/lib/project/model';
import { useConnected } from '@/store/connection';
import { edit, reorderFrame } from '@/store/editor';
import { player } from '@/store/playback';
import type { FrameSheetProps } from './RouteFrame';

export function FrameOptionsSheet({ project, frame, index }: FrameSheetProps) {
  const { t } = useTranslation();
  const close = useGoBack();
  const connected = useConnected();
  const { frames, loop } = project;
  const smoothing = smoothFrame(project, frame.id, randomUUID);

  const closeAnd = (act: () => void) => () => {
    close();
    act();
  };

  function playFromHere() {
    player.play(timelineOf(project), { loop, fromFrame: index });
  }

  function smooth() {
    if (!smoothing.refusal) edit(() => smoothing.project, smoothing.lastFrameId);
  }

  function duplicate() {
    const id = randomUUID();
    edit((current) => duplicateFrame(current, frame.id, id), id);
  }

  function remove() {
    const neighbour = frames[index - 1] ?? frames[index + 1];
    edit((current) => deleteFrame(current, frame.id), neighbour?.id);
  }

  return (
    <Sheet title={t('frame.title', { number: index + 1 })} onClose={close}>
      <View>
        <MenuItem
          icon="play"
          label={t('frame.playFromHere')}
          whyNot={!connected && t('nextStep.needsRobot')}
          onPress={closeAnd(playFromHere)}
        />
        <MenuItem
          icon="smooth"
          label={t('frame.smooth')}
          whyNot={smoothing.refusal && smoothRefusalText(t, smoothing.refusal)}
          onPress={closeAnd(smooth)}
        />
        <MenuItem
          icon="copy"
          label={t('common.duplicate')}
          whyNot={frames.length >= MAX_FRAMES && t('frame.full', { max: MAX_FRAMES })}
          onPress={closeAnd(duplicate)}
        />
        <MenuItem
          icon="left"
          label={t('frame.moveLeft')}
          whyNot={index === 0 && t('frame.isFirst')}
          onPress={closeAnd(() => reorderFrame(frame.id, index - 1))}
        />
        <MenuItem
          icon="right"
          label={t('frame.moveRight')}
          whyNot={index === frames.length - 1 && t('frame.isLast')}
          onPress={closeAnd(() => reorderFrame(frame.id, index + 1))}
        />
        <MenuItem icon="delete" danger label={t('common.delete')} onPress={closeAnd(remove)} />
      </View>
    </Sheet>
  );
}
