import { createSelector } from '@reduxjs/toolkit';
import { LIMITS } from '@wayword/contract/limits';
import { limitText } from './limitText';
import { scanChanged, scanTextEdited, type ScanState } from './slices/scan';
import { clearOutcome, runTranslation } from './translation';
import type { AppThunk, RootState } from './types';

/** Reading a photo, and then each wait for a pause in typing. */
export const SCAN_TASK = 'scan';
const TYPING_PAUSE_MS = 900;

export const selectScanPair = createSelector(
  ({ scan }: RootState) => scan.source,
  ({ scan, settings }: RootState) => scan.target ?? settings.nativeLang,
  (source, target) => ({ source, target }),
);

/** Translates the text under review. One photo makes one record, however often this runs. */
export const translateScan =
  (): AppThunk =>
  (dispatch, getState, { tasks }) => {
    const { step } = getState().scan;
    if (step.name === 'review' && step.text.trim()) {
      tasks.cancel(SCAN_TASK);
      dispatch(
        runTranslation('scan', {
          ...selectScanPair(getState()),
          text: step.text,
          origin: 'scan',
          replaces: step.recordId,
        }),
      );
    }
  };

export const chooseScanPair =
  (pair: Partial<Pick<ScanState, 'source' | 'target'>>): AppThunk =>
  dispatch => {
    dispatch(scanChanged(pair));
    dispatch(translateScan());
  };

/** The result goes at once, and a new one follows when the typing pauses. */
export const editScanText =
  (before: string, after: string): AppThunk =>
  (dispatch, _, { tasks }) => {
    dispatch(scanTextEdited(dispatch(limitText(before, after, LIMITS.text))));
    dispatch(clearOutcome('scan'));
    const pause = setTimeout(() => dispatch(translateScan()), TYPING_PAUSE_MS);
    tasks.begin(SCAN_TASK).addEventListener('abort', () => clearTimeout(pause));
  };

/** Drops the photo or the text in hand, and goes back to the camera. */
export const retake =
  (): AppThunk =>
  (dispatch, _, { tasks }) => {
    tasks.cancel(SCAN_TASK);
    dispatch(clearOutcome('scan'));
    dispatch(scanChanged({ step: { name: 'aiming' } }));
  };
