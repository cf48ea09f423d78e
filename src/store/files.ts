import { localDate } from '../cards/progress';
import type { TextFile } from '../services/documents';
import { FileRefusal, readFile, type FileFormat } from '../text/fileText';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

export interface OpenedFile<Content> {
  name: string;
  content: Content;
}

/** Undefined if the user backed out. */
export type Opening<Content> = AppThunk<
  Promise<OpenedFile<Content> | undefined>
>;

export const openFile =
  <Content>(format: FileFormat<Content>): Opening<Content> =>
  async (_, __, { documents }) => {
    const file = await documents.pick(format.maxBytes);
    return file && { name: file.name, content: readFile(file.bytes, format) };
  };

export const openClipboard =
  <Content>(format: FileFormat<Content>): Opening<Content> =>
  async (_, __, { clipboard }) => {
    const text = await clipboard.read().catch(() => '');
    if (!text.trim()) {
      throw new FileRefusal(
        'There is nothing to paste. Copy your cards first.',
      );
    }
    const bytes = new TextEncoder().encode(text);
    return { name: 'Pasted text', content: readFile(bytes, format) };
  };

export const datedName = (stem: string, extension: string) =>
  `wayword-${stem}-${localDate(new Date())}.${extension}`;

/** Shows `message` once the file is saved. */
export const saveFile =
  (file: TextFile, message: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { documents }) => {
    try {
      if (await documents.save(file)) {
        dispatch(showToast({ message }));
      }
    } catch {
      dispatch(
        showToast({
          message: "Couldn't save the file",
          detail: 'Free some space or choose another folder, then try again.',
        }),
      );
    }
  };
