import { DEFAULT_SETTINGS } from '@/lib/settings';
import { fileText, settingsCodec } from '@/lib/storage/format';
import { projectCodec } from '@/lib/storage/projectCodec';

/** The texts, by path, of a device that holds these projects and settings. */
export function storedFiles(projects, settings = {}) {
  return Object.fromEntries([
    ['settings.json', fileText(settingsCodec, { ...DEFAULT_SETTINGS, ...settings }, 1)],
    ...projects.map((each) => [
      `projects/${each.id}.json`,
      fileText(projectCodec(each.id), each, 1),
    ]),
  ]);
}
