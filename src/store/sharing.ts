import { create } from 'zustand';
import type { Project } from '@/lib/project/model';
import { pickFiles, shareStoredFile, shareText } from '@/lib/storage/exchange';
import { isUnopened, type StoredProject } from '@/lib/storage/projectFolder';
import {
  readSharedFile,
  sharedFileName,
  sharedText,
  type PickedFile,
  type Refusal,
} from '@/lib/storage/sharedFile';
import { addCopies } from './projects';
import { crashReporter } from './storage';

interface RefusedFile {
  fileName: string;
  refusal: Refusal;
}

type Report =
  | { kind: 'opening' | 'pickFailed' | 'shareFailed' }
  | { kind: 'opened'; count: number; refused: RefusedFile[] };

/** How the latest sharing or opening of files went. */
export const useSharingStore = create<{ report: Report | null }>(() => ({ report: null }));

const show = (report: Report | null) => useSharingStore.setState({ report });

export const dismissReport = () => show(null);

export async function shareProject(project: StoredProject) {
  const fileName = sharedFileName(project.name);
  if (useSharingStore.getState().report?.kind === 'shareFailed') dismissReport();
  try {
    if (isUnopened(project)) await shareStoredFile(fileName, project.path);
    else await shareText(fileName, sharedText(project));
  } catch (error) {
    crashReporter.report(error);
    show({ kind: 'shareFailed' });
  }
}

export async function pickAndOpenFiles() {
  try {
    const picked = await pickFiles();
    if (picked.length > 0) await openFiles(picked);
  } catch (error) {
    crashReporter.report(error);
    show({ kind: 'pickFailed' });
  }
}

async function openFiles(picked: readonly PickedFile[]) {
  show({ kind: 'opening' });
  const projects: Project[] = [];
  const refused: RefusedFile[] = [];
  // One at a time, so that a folder of photos cannot fill the memory.
  for (const file of picked) {
    const read = await readSharedFile(file);
    if ('project' in read) projects.push(read.project);
    else refused.push({ fileName: file.name, refusal: read.refusal });
  }
  addCopies(projects);
  show({ kind: 'opened', count: projects.length, refused });
}
