import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Touch } from '@/components/ui/buttons/Touch';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/text/Text';
import { formatDateTime } from '@/i18n/format';
import type { Project } from '@/lib/project/model';
import { space, TARGET } from '@/theme/metrics';

export function ProjectCard({ project }: { project: Project }) {
  const { t, i18n } = useTranslation();
  const motors = t('projects.motors', { count: project.motors.length });
  const frames = t('projects.frames', { count: project.frames.length });
  const edited = t('projects.edited', { when: formatDateTime(project.updatedAt, i18n.language) });
  return (
    <View style={styles.fill}>
      <Touch
        testID="project-card"
        label={[project.name, motors, frames, edited].join(', ')}
        onPress={() =>
          router.navigate({ pathname: '/project/[projectId]', params: { projectId: project.id } })
        }
        style={styles.fill}
      >
        <Card style={[styles.fill, styles.card]}>
          <Text size="title" style={styles.name}>
            {project.name}
          </Text>
          <Text>
            {motors} · {frames}
          </Text>
          <Text size="small" color="secondary">
            {edited}
          </Text>
        </Card>
      </Touch>
      <Button
        look="bare"
        icon="menu"
        iconOnly
        label={t('projects.menu', { name: project.name })}
        onPress={() => router.navigate({ pathname: '/options/[id]', params: { id: project.id } })}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: space.xs },
  name: { marginRight: TARGET - space.sm, marginBottom: space.xs },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
});
