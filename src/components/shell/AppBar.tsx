import { router, useSegments } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ConnectionBadge } from '@/components/connection/ConnectionBadge';
import { StopButton } from '@/components/connection/StopButton';
import { UndoButtons } from '@/components/editor/UndoButtons';
import { shownName } from '@/components/projects/shownName';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { PanelText, Text } from '@/components/ui/text/Text';
import { useSheetOpen } from '@/hooks/useSheetOpen';
import { useQuickT } from '@/i18n/quickT';
import { useEditorStore } from '@/store/editor';
import { space, useWindowShape } from '@/theme/metrics';
import { WindowControlsGap } from './WindowControlsGap';

/** Stands above every screen and sheet, so that Emergency stop is always one tap away. */
export function AppBar() {
  const t = useQuickT();
  const { tablet, sidewaysPhone, uprightPhone, gutter } = useWindowShape();
  const [screen]: string[] = useSegments();
  const sheetOpen = useSheetOpen();
  const projectName = useEditorStore((state) => state.projectId && shownName(t, state.project));

  const atHome = screen === undefined || screen === '(projects)';
  const titles: Partial<Record<string, string | null>> = {
    project: projectName,
    connect: t('connect.title'),
    settings: t('settings.title'),
    help: t('settings.about'),
    privacy: t('privacy.title'),
  };

  return (
    <PanelText>
      <Row
        style={{ paddingHorizontal: gutter, paddingVertical: sidewaysPhone ? space.xs : space.sm }}
      >
        <WindowControlsGap />
        {!atHome && (
          <Button
            icon="back"
            iconOnly
            label={t('common.back')}
            disabled={sheetOpen}
            onPress={() => router.canGoBack() && router.back()}
          />
        )}
        <Text
          role="heading"
          bold
          size={tablet ? 'title' : 'body'}
          numberOfLines={tablet ? 1 : 2}
          style={styles.title}
        >
          {atHome ? t('projects.title') : titles[screen]}
        </Text>
        {screen === 'project' && !uprightPhone && <UndoButtons />}
        {atHome && (
          <Button
            icon="settings"
            iconOnly
            label={t('settings.title')}
            disabled={sheetOpen}
            onPress={() => router.navigate('/settings')}
          />
        )}
        <ConnectionBadge disabled={sheetOpen} />
        <StopButton
          testID="emergency-stop"
          look="danger"
          icon={tablet ? 'emergency' : undefined}
          label={t('common.emergencyStop')}
          words={tablet ? undefined : t('common.emergencyStopShort')}
          style={!tablet && styles.tight}
        />
      </Row>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  tight: { paddingHorizontal: space.sm },
});
