// How files leave the app and enter it: the system's share sheet and its file picker.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MEDIA_TYPE, type PickedFile } from './sharedFile';

const ALREADY_OPEN = ['ERR_SHARING_IN_PROGRESS', 'ERR_PICKING_IN_PROGRESS'];

function ignoreSecondTap(error: { code?: string }): undefined {
  if (!ALREADY_OPEN.includes(error.code ?? '')) throw error;
}

/** The file is left for the system to clear, since Android's receiver may read it much later. */
async function share(fileName: string, fill: (file: File) => void) {
  const file = new File(Paths.cache, fileName);
  fill(file);
  await shareAsync(file.uri, { mimeType: MEDIA_TYPE }).catch(ignoreSecondTap);
}

export function shareText(fileName: string, text: string): Promise<void> {
  return share(fileName, (file) => file.write(text));
}

/** Shares a file of the app's own folder byte for byte, however large or damaged it is. */
export function shareStoredFile(fileName: string, path: string): Promise<void> {
  return share(fileName, (file) =>
    new File(Paths.document, path).copySync(file, { overwrite: true }),
  );
}

/** Empty if the picker is cancelled. */
export async function pickFiles(): Promise<PickedFile[]> {
  // Copying would fetch a whole video before its size is known, and fail every file if one fails.
  const options = { multiple: true, copyToCacheDirectory: false };
  const picked = await getDocumentAsync(options).catch(ignoreSecondTap);
  return (picked?.assets ?? []).map(({ name, size, uri }) => ({
    name,
    size,
    read: async () => new File(uri).bytes(),
  }));
}
