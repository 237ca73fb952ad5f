import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/routing/SheetHost';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/text/EmptyState';
import { useProjectsStore } from '@/store/projects';
import { space, useWindowShape } from '@/theme/metrics';
import { ProjectCard } from './ProjectCard';
import { UnopenedProjects } from './UnopenedProjects';

const CARD_MIN_WIDTH = 320;

export function ProjectListScreen() {
  const { t } = useTranslation();
  const { width, gutter, tablet, panelScale } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const projects = useProjectsStore((state) => state.projects);
  const unlisted = useProjectsStore((state) => state.unlisted);
  const noProjects = projects.length === 0 && !unlisted;
  const columns = Math.max(1, Math.floor(width / (CARD_MIN_WIDTH * panelScale)));

  const newProject = (
    <Button
      look="primary"
      icon="add"
      label={t('projects.new')}
      onPress={() => router.navigate('/new-project')}
    />
  );

  return (
    <SheetHost>
      <FlatList
        // A list cannot change its columns in place.
        key={columns}
        numColumns={columns}
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ProjectCard project={item} />
          </View>
        )}
        contentContainerStyle={[
          styles.list,
          { paddingHorizontal: gutter - space.xs, paddingBottom: bottom + space.md },
        ]}
        ListHeaderComponent={
          <View style={[styles.cell, styles.header]}>
            <UnopenedProjects />
            {!noProjects && <View style={tablet && styles.start}>{newProject}</View>}
          </View>
        }
        ListEmptyComponent={
          noProjects ? (
            <EmptyState
              icon="robot"
              title={t('projects.emptyTitle')}
              text={t('projects.emptyText')}
            >
              {newProject}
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
  start: { alignSelf: 'flex-start' },
});
