import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { smoothRefusalText } from '@/components/ranges/wayInText';
import { StaleSheet } from '@/components/routing/StaleSheet';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useCloseAnd } from '@/components/ui/sheets/useCloseAnd';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { useOpenProject } from '@/hooks/useOpenProject';
import { NOTHING_SELECTED, refusalOf } from '@/lib/editor/command';
import * as commands from '@/lib/editor/commands';
import { indexOfFrame } from '@/lib/project/frameEdits';
import { MAX_FRAMES } from '@/lib/project/model';
import { useConnected } from '@/store/connection';
import { deleteFrame, duplicateFrame, moveFrame, smoothFrame } from '@/store/edits';
import { playFrom } from '@/store/playing';
import { selectFrom } from '@/store/ranges';

export function FrameOptionsSheet() {
  const { t } = useTranslation();
  const close = useGoBack();
  const closeAnd = useCloseAnd();
  const connected = useConnected();
  const project = useOpenProject();
  const { frameId } = useLocalSearchParams<{ frameId: string }>();
  const index = indexOfFrame(project, frameId);
  if (index < 0) return <StaleSheet />;

  const { length } = project.frames;
  const whyNotSmooth = refusalOf(commands.smoothFrame(frameId), {
    project,
    selection: NOTHING_SELECTED,
  });

  return (
    <Sheet title={t('frame.title', { number: index + 1 })} onClose={close}>
      <View>
        <MenuItem
          icon="play"
          label={t('frame.playFromHere')}
          whyNot={!connected && t('nextStep.needsRobot')}
          onPress={closeAnd(() => playFrom(frameId))}
        />
        <MenuItem
          icon="select"
          label={t('frame.select')}
          onPress={closeAnd(() => selectFrom(index))}
        />
        <MenuItem
          icon="smooth"
          label={t('frame.smooth')}
          whyNot={whyNotSmooth && smoothRefusalText(t, whyNotSmooth)}
          onPress={closeAnd(() => smoothFrame(frameId))}
        />
        <MenuItem
          icon="copy"
          label={t('common.duplicate')}
          whyNot={length >= MAX_FRAMES && t('frame.full', { max: MAX_FRAMES })}
          onPress={closeAnd(() => duplicateFrame(frameId))}
        />
        <MenuItem
          icon="left"
          label={t('frame.moveLeft')}
          whyNot={index === 0 && t('frame.isFirst')}
          onPress={closeAnd(() => moveFrame(frameId, index - 1))}
        />
        <MenuItem
          icon="right"
          label={t('frame.moveRight')}
          whyNot={index === length - 1 && t('frame.isLast')}
          onPress={closeAnd(() => moveFrame(frameId, index + 1))}
        />
        <MenuItem
          icon="delete"
          danger
          label={t('common.delete')}
          onPress={closeAnd(() => deleteFrame(frameId))}
        />
      </View>
    </Sheet>
  );
}
