import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { discardAfter } from '../discardAfter';

/** Where the photo and file pickers leave copies, some of which they never report. */
const COPIES =
  Platform.OS === 'ios'
    ? { folder: `${Dirs.DocumentDir}/../tmp`, name: /\.(jpg|png|gif)$|-Inbox$/ }
    : { folder: Dirs.CacheDir, name: /^rn_image_picker_/ };

/** iOS drops a picker that opens while one of the app's sheets is closing. */
const SHEET_CLOSING_MS = Platform.OS === 'ios' ? 250 : 0;

export async function deletePickerCopies() {
  const names = await FileSystem.ls(COPIES.folder);
  await Promise.all(
    names
      .filter(name => COPIES.name.test(name))
      .map(name => FileSystem.unlink(`${COPIES.folder}/${name}`)),
  );
}

/** Runs `work`, which opens a system picker. Copies go by name, since the address picked may be the original's. */
export async function withPicker<Result>(work: () => Promise<Result>) {
  await new Promise<void>(resolve => setTimeout(resolve, SHEET_CLOSING_MS));
  return discardAfter({ discard: deletePickerCopies }, work);
}
