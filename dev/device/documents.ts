import type { Documents } from '../../src/services/documents';
import { chooseFile } from './chooseFile';

export const documents: Documents = {
  async pick(maxBytes) {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        bytes:
          file.size > maxBytes
            ? undefined
            : new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
