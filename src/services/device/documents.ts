import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { discardAfter } from '../discardAfter';
import type { Documents } from '../documents';
import { withPicker } from './pickers';
import { temporaryFile, temporaryUri } from './temporaryFiles';

function ignoreBackingOut(error: unknown): undefined {
  if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
}

export const documents: Documents = {
  pick: maxBytes =>
    withPicker(async () => {
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? 'Untitled',
        bytes:
          (size ?? 0) > maxBytes
            ? undefined
            : fromBase64(await FileSystem.readFile(uri, 'base64')),
      };
    }).catch(ignoreBackingOut),

  async save({ name, mimeType, text }) {
    const draft = temporaryFile(await temporaryUri(name), mimeType);
    const saved = await discardAfter(draft, async ({ uri }) => {
      await FileSystem.writeFile(uri, text);
      return withPicker(() =>
        saveDocuments({
          sourceUris: [uri],
          fileName: name,
          mimeType,
          copy: true,
        }),
      );
    }).catch(ignoreBackingOut);
    if (saved?.[0].error) {
      throw new Error(saved[0].error);
    }
    return !!saved;
  },
};
