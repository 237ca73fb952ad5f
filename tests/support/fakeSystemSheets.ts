/**
 * The native halves of expo-sharing and expo-document-picker, under the libraries' own JavaScript.
 * As in their source, a second picker is refused while one is open, and so is Android's second share.
 */
import { Platform } from 'react-native';
import pickerModule from '../../node_modules/expo-document-picker/build/ExpoDocumentPicker';
import sharingModule from '../../node_modules/expo-sharing/build/SharingNativeModule';
import { disk, File } from './fakeFileSystem';

const refusal = (code) => Object.assign(new Error(code), { code });

/** A file with no content is one that a cloud drive lists and cannot fetch. */
function assetOf([name, content], index) {
  const android = Platform.OS === 'android';
  const uri = android ? `content://drive/document/${index}` : `file:///tmp/Inbox/${index}`;
  if (content === undefined) disk.files.delete(uri);
  else disk.files.set(uri, content);
  return { name, uri, size: android ? null : Buffer.byteLength(content ?? '') };
}

export function installFakeSystemSheets() {
  let picker = null;
  let closeShareSheet = null;
  const shared = [];

  sharingModule.shareAsync.mockImplementation(async (uri) => {
    if (closeShareSheet && Platform.OS === 'android') throw refusal('ERR_SHARING_IN_PROGRESS');
    new File(uri).mustExist();
    shared.push(uri);
    await new Promise((resolve) => (closeShareSheet = resolve));
    closeShareSheet = null;
  });

  pickerModule.getDocumentAsync.mockImplementation(async ({ multiple }) => {
    if (picker) throw refusal('ERR_PICKING_IN_PROGRESS');
    const choice = new Promise((resolve, reject) => (picker = { resolve, reject }));
    const files = await choice.finally(() => (picker = null));
    const assets =
      files &&
      Object.entries(files)
        .slice(0, multiple ? undefined : 1)
        .map(assetOf);
    return { canceled: !files, assets };
  });

  return {
    /** Closes the share sheet. The receiving app reads the file only when `read` is called. */
    send() {
      closeShareSheet();
      const file = new File(shared.at(-1));
      return { uri: file.uri, read: () => file.textSync() };
    },
    /** Takes contents by file name. */
    pick: (files) => picker.resolve(files),
    cancelPicker: () => picker.resolve(null),
    failPicker: () => picker.reject(refusal('ERR_FAILED_TO_READ_DOCUMENT')),
  };
}
