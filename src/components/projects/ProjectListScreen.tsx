import { useLocales } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/routing/SheetHost';
import { EmptyState } from '@/components/ui/text/EmptyState';
import type { StoredProject } from '@/lib/storage/projectFolder';
import { leaveProject } from '@/store/editor';
import { useProjectsStore } from '@/store/projects';
import { useSharingStore } from '@/store/sharing';
import { space, useWindowShape } from '@/theme/metrics';
import { ListActions } from './ListActions';
import { SharingMessage, StorageMessages } from './ListMessages';
import { ProjectCard } from './ProjectCard';

const CARD_MIN_WIDTH = 320;

export function ProjectListScreen() {
  const { t } = useTranslation();
  const { width, gutter, panelScale } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const [{ regionCode }] = useLocales();
  const { projects, unopened, unlisted } = useProjectsStore();
  const report = useSharingStore((state) => state.report);
  const list = useRef<FlatList<StoredProject>>(null);
  const cards = [...projects, ...unopened];
  const noProjects = cards.length === 0 && !unlisted;
  const columns = Math.max(1, Math.floor(width / (CARD_MIN_WIDTH * panelScale)));

  // Two fingers can open the list over an editor, whose copy of a project would then go stale.
  useFocusEffect(leaveProject);

  // New cards and messages arrive at the top, which may be scrolled away.
  const newestId = projects[0]?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId, report]);

  return (
    <SheetHost>
      <FlatList
        ref={list}
        // A list cannot change its columns in place.
        key={columns}
        numColumns={columns}
        data={cards}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ProjectCard project={item} region={regionCode} />
          </View>
        )}
        contentContainerStyle={[
          styles.list,
          { paddingHorizontal: gutter - space.xs, paddingBottom: bottom + space.md },
        ]}
        ListHeaderComponent={
          <View style={[styles.cell, styles.header]}>
            {!noProjects && <ListActions />}
            <SharingMessage />
            <StorageMessages />
          </View>
        }
        ListEmptyComponent={
          noProjects ? (
            <EmptyState
              icon="robot"
              title={t('projects.emptyTitle')}
              text={t('projects.emptyText')}
            >
              <ListActions />
            </EmptyState>
          ) : null
        }
      />
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  cell: { padding: space.xs },
  header: { gap: space.sm, paddingBottom: space.sm },
});
