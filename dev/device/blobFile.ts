import type { TemporaryFile } from '../../src/services/capture';

/** A browser's temporary file is a blob, which never touches a disk. */
export function blobFile(upload: Blob): TemporaryFile {
  const uri = URL.createObjectURL(upload);
  return { uri, upload, discard: async () => URL.revokeObjectURL(uri) };
}
