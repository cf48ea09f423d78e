import { Dirs, FileSystem, Util } from 'react-native-file-access';
import type { TemporaryFile } from '../capture';

/** Within the cache, which no backup takes. */
export const FOLDER_NAME = 'temporary';
const FOLDER = `${Dirs.CacheDir}/${FOLDER_NAME}`;

/** The address for a new file of this name. */
export async function temporaryUri(name: string) {
  if (!(await FileSystem.exists(FOLDER))) {
    await FileSystem.mkdir(FOLDER);
  }
  return encodeURI(`file://${FOLDER}/${name}`);
}

export const temporaryFile = (uri: string, type: string): TemporaryFile => ({
  uri,
  upload: { uri, type, name: Util.basename(uri) },
  discard: () => FileSystem.unlink(uri),
});

export async function deleteTemporaryFolder() {
  if (await FileSystem.exists(FOLDER)) {
    await FileSystem.unlink(FOLDER);
  }
}
