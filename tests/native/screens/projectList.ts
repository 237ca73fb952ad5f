// Projects for the list, and what a student sees there.
import { forceQuitAndReopen, wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import { labelsOf, say } from './student';

export const editedOn = (day, name) =>
  project([motor('S1')], [[1000]], { id: name, name, updatedAt: `2027-01-${day}T09:00:00.000Z` });
export const threeProjects = () => [
  editedOn(10, 'Arm'),
  editedOn(12, 'Buggy'),
  editedOn(11, 'Crane'),
];

export const names = () => labelsOf('project-card').map((label) => label.split(', ')[0]);
export const menuOf = (name) => say(en.projects.menu, { name });

export async function namesAfterRestart() {
  await wait(300);
  await forceQuitAndReopen();
  return names();
}
