import { excerpt, fitEdit } from '../text/fit';
import { countLabel } from '../text/labels';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Holds an edit to a limit and says what was left out, where `maxLength` would cut in silence. */
export const limitText =
  (before: string, after: string, max: number): AppThunk<string> =>
  dispatch => {
    const { text, leftOut } = fitEdit(before, after, max);
    if (leftOut) {
      dispatch(
        showToast({
          message: `The limit is ${countLabel(max, 'character')}`,
          detail: `${countLabel(leftOut.length, 'character')} left out: “${excerpt(leftOut, 40)}”`,
        }),
      );
    }
    return text;
  };
