import type * as DocumentPicker from '@react-native-documents/picker';
import type {Share} from 'react-native';
import type {FileSystem} from 'react-native-file-access';
import {BYTE_ORDER_MARK, removeByteOrderMark} from '../domain/utf8';
import type {Files, PickedFile} from '../services/Files';

export interface DeviceFilesOptions {
  share: Pick<typeof Share, 'share' | 'sharedAction'>;
  documentPicker: Pick<typeof DocumentPicker, 'isErrorWithCode'> & {
    pick: (options: {mode: 'import'; type: string[]}) => Promise<[{uri: string}, ...unknown[]]>;
    errorCodes: Pick<typeof DocumentPicker.errorCodes, 'OPERATION_CANCELED'>;
  };
  fileSystem: Pick<
    typeof FileSystem,
    'appendFile' | 'exists' | 'mkdir' | 'readFile' | 'stat' | 'unlink' | 'writeFile'
  >;
  cacheDirectory: string;
}

const BYTE_ORDER_MARK_BASE64 = '77u/';

// A text editor may save a JSON file with the extension .txt.
const PICKER_TYPE_IDENTIFIERS = ['public.json', 'public.plain-text'];

export function createDeviceFiles({
  share,
  documentPicker,
  fileSystem,
  cacheDirectory,
}: DeviceFilesOptions): Files {
  const shareDirectory = `${cacheDirectory}/share`;

  async function removeTemporaryPath(path: string): Promise<void> {
    try {
      if (await fileSystem.exists(path)) await fileSystem.unlink(path);
    } catch (error) {
      // The caller's result is still valid, and iOS purges the cache and temporary directories.
      console.warn(`Removal of temporary path ${path} failed`, error);
    }
  }

  async function writeTextFile(path: string, text: string): Promise<void> {
    await fileSystem.writeFile(path, text);
    if (!text.startsWith(BYTE_ORDER_MARK)) return;
    // React Native drops a leading U+FEFF from a native module's arguments, so the file is rewritten with the
    // mark as bytes. The first write has verified the free space: appendFile crashes on a full disk.
    await fileSystem.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await fileSystem.appendFile(path, removeByteOrderMark(text));
  }

  // `uri` is a percent-encoded file URL, which react-native-file-access decodes.
  function createPickedFile(uri: string): PickedFile {
    return {
      readByteCount: async () => (await fileSystem.stat(uri)).size,
      readText: () => fileSystem.readFile(uri),
      removeCopy: () => removeTemporaryPath(uri),
    };
  }

  // A file remains when the app was terminated during a share, or when the share never settled.
  const launchCleanup = removeTemporaryPath(shareDirectory);

  return {
    async shareTextFile({name, text}) {
      await launchCleanup;
      const path = `${shareDirectory}/${name}`;
      try {
        await fileSystem.mkdir(shareDirectory);
        await writeTextFile(path, text);
        const {action} = await share.share({url: `file://${encodeURI(path)}`});
        return action === share.sharedAction ? 'completed' : 'cancelled';
      } finally {
        await removeTemporaryPath(shareDirectory);
      }
    },
    async pickFile() {
      try {
        // In import mode, `uri` is a copy in the app's temporary directory and never the user's original.
        const [{uri}] = await documentPicker.pick({mode: 'import', type: PICKER_TYPE_IDENTIFIERS});
        return createPickedFile(uri);
      } catch (error) {
        const {isErrorWithCode, errorCodes} = documentPicker;
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
  };
}
