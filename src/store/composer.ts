import { AUTO } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import type { Settings } from '../types/settings';
import type { Origin, Translation } from '../types/translation';
import { readClipboard } from './clipboard';
import { limitText } from './limitText';
import { changeSettings } from './settings';
import { draftChanged, outcomeChanged } from './slices/translate';
import { clearOutcome, runTranslation } from './translation';
import type { AppThunk } from './types';

/** A result always belongs to the text above it, so an edit takes it away. */
export const editDraft =
  (text: string): AppThunk =>
  (dispatch, getState) => {
    const { draft } = getState().translate;
    const fitted = dispatch(limitText(draft, text, LIMITS.text));
    dispatch(draftChanged(fitted));
    if (fitted.trim() !== draft.trim()) {
      dispatch(clearOutcome('translate'));
    }
  };

/** Adds to what is typed, so that none of it is lost, unless that has been translated already. */
export const addToDraft =
  (text: string): AppThunk =>
  (dispatch, getState) => {
    const { draft, outcomes } = getState().translate;
    const kept = outcomes.translate?.status === 'done' ? '' : draft;
    dispatch(editDraft(/\S$/.test(kept) ? `${kept} ${text}` : kept + text));
  };

export const pasteIntoDraft = (): AppThunk<Promise<void>> => async dispatch => {
  const text = await dispatch(readClipboard());
  if (text) {
    dispatch(addToDraft(text));
  }
};

export const translateDraft =
  (origin: Origin = 'text'): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const { settings, translate } = getState();
    const { source, target } = settings;
    return dispatch(
      runTranslation('translate', {
        text: translate.draft,
        source,
        target,
        origin,
      }),
    );
  };

/** A result on screen is translated again for the new pair. */
export const choosePair =
  (pair: Partial<Pick<Settings, 'source' | 'target'>>): AppThunk =>
  (dispatch, getState) => {
    const outcome = getState().translate.outcomes.translate;
    dispatch(changeSettings(pair));
    if (outcome) {
      dispatch(
        translateDraft(
          outcome.status === 'done'
            ? outcome.result.origin
            : outcome.job.origin,
        ),
      );
    }
  };

/** Changing a default also makes the defaults the current pair. */
export const changeDefaults =
  (
    change: Partial<Pick<Settings, 'defaultSource' | 'defaultTarget'>>,
  ): AppThunk =>
  (dispatch, getState) => {
    const { defaultSource, defaultTarget } = {
      ...getState().settings,
      ...change,
    };
    dispatch(
      changeSettings({
        ...change,
        source: defaultSource,
        target: defaultTarget,
      }),
    );
    dispatch(clearOutcome('translate'));
  };

/** With a result, the translation becomes the input. */
export const swapPair = (): AppThunk => (dispatch, getState) => {
  const { settings, translate } = getState();
  if (settings.source === AUTO) {
    return;
  }
  const outcome = translate.outcomes.translate;
  dispatch(
    changeSettings({ source: settings.target, target: settings.source }),
  );
  dispatch(clearOutcome('translate'));
  if (outcome?.status === 'done') {
    dispatch(
      draftChanged(
        dispatch(limitText('', outcome.result.translatedText, LIMITS.text)),
      ),
    );
  }
};

/** Puts a saved translation back on the Translate screen, with no call and no new record. */
export const reopenTranslation =
  (result: Translation): AppThunk =>
  dispatch => {
    dispatch(clearOutcome('translate'));
    dispatch(
      changeSettings({ source: result.sourceLang, target: result.targetLang }),
    );
    dispatch(draftChanged(result.sourceText));
    dispatch(
      outcomeChanged({
        surface: 'translate',
        outcome: { status: 'done', result, wasDetected: false },
      }),
    );
  };
