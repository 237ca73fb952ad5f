import { useTranslation } from 'react-i18next';
import type { Project } from '@/lib/project/model';
import { renameProject } from '@/lib/project/projectEdits';
import { putProject } from '@/store/projects';
import { NameSheet } from './NameSheet';

export function RenameProjectSheet({ project }: { project: Project }) {
  const { t } = useTranslation();

  function rename(name: string) {
    const renamed = renameProject(project, name);
    if (renamed !== project) putProject(renamed);
  }

  return <NameSheet title={t('projects.rename')} initialName={project.name} onSave={rename} />;
}
