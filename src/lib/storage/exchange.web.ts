import { getDocumentAsync } from 'expo-document-picker';
import { storedValues } from './browserDatabase.web';
import { MEDIA_TYPE, type PickedFile } from './sharedFile';

/** A browser may ask where to save a download before it reads it. */
const DOWNLOAD_KEPT_MS = 10 * 60 * 1000;

export async function shareText(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: MEDIA_TYPE }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_KEPT_MS);
}

export async function shareStoredFile(fileName: string, path: string): Promise<void> {
  const text = (await storedValues()).get(path);
  if (typeof text !== 'string') throw new Error(`${path} holds no text`);
  await shareText(fileName, text);
}

export async function pickFiles(): Promise<PickedFile[]> {
  // By default every file is read at once, whatever its size.
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    read: () => file.arrayBuffer(),
  }));
}
