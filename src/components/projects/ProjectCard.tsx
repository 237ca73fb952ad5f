import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowEditor } from '@/components/routing/useShowEditor';
import { Button } from '@/components/ui/buttons/Button';
import { Touch } from '@/components/ui/buttons/Touch';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Hint } from '@/components/ui/text/Hint';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { formatDateTime } from '@/i18n/format';
import type { Project } from '@/lib/project/model';
import { isUnopened, type StoredProject, type UnopenedProject } from '@/lib/storage/projectFolder';
import { space, TARGET } from '@/theme/metrics';
import { shownName } from './shownName';

interface Props<Shown> {
  project: Shown;
  /** The device's, for dates. The list asks for it once, since asking is slow. */
  region: string | null;
}

export function ProjectCard({ project, region }: Props<StoredProject>) {
  const { t } = useTranslation();
  const name = shownName(t, project);
  return (
    <View style={styles.fill}>
      {isUnopened(project) ? (
        <Unopened name={name} project={project} />
      ) : (
        <Openable name={name} project={project} region={region} />
      )}
      <Button
        testID="project-menu"
        look="bare"
        icon="menu"
        iconOnly
        label={t('projects.menu', { name })}
        onPress={() => router.navigate({ pathname: '/options/[id]', params: { id: project.id } })}
        style={styles.menu}
      />
    </View>
  );
}

function Openable({ name, project, region }: Props<Project> & { name: string }) {
  const { t, i18n } = useTranslation();
  const showEditor = useShowEditor();
  const motors = t('projects.motors', { count: project.motors.length });
  const frames = t('projects.frames', { count: project.frames.length });
  const when = formatDateTime(project.updatedAt, i18n.language, region);
  const edited = t('projects.edited', { when });
  return (
    <Touch
      testID="project-card"
      label={[name, motors, frames, edited].join(', ')}
      onPress={() => showEditor(project.id)}
      style={styles.fill}
    >
      <NamedCard name={name}>
        <Text>
          {motors} · {frames}
        </Text>
        <Hint text={edited} />
      </NamedCard>
    </Touch>
  );
}

function Unopened({ name, project }: { name: string; project: UnopenedProject }) {
  const { t } = useTranslation();
  return (
    <NamedCard name={name}>
      <Row>
        <Icon name="warning" color="warningText" />
        <Text bold color="warningText" style={styles.warning}>
          {t('unopened.title')}
        </Text>
      </Row>
      <Hint text={t(`unopened.${project.reason}`)} />
    </NamedCard>
  );
}

function NamedCard({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Card style={[styles.fill, styles.card]}>
      <Text size="title" style={styles.name}>
        {name}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // Stacked accents and a few very wide letters reach far beyond their line.
  card: { gap: space.xs, overflow: 'hidden' },
  name: { marginRight: TARGET - space.sm, marginBottom: space.xs },
  warning: { flex: 1 },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
});
