import { showToast } from './slices/toast';
import type { AppThunk } from './types';

export const copyText =
  (text: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { clipboard }) => {
    const message = await clipboard.write(text).then(
      () => 'Copied',
      () => "Couldn't copy",
    );
    dispatch(showToast({ message }));
  };

/** The clipboard's text; says so when there is none. */
export const readClipboard =
  (): AppThunk<Promise<string>> =>
  async (dispatch, _, { clipboard }) => {
    const text = await clipboard.read().catch(() => '');
    if (!text) {
      dispatch(showToast({ message: 'Nothing to paste' }));
    }
    return text;
  };
