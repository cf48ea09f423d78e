import { AUTO } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import type { Settings } from '../types/settings';
import type { Origin, Translation } from '../types/translation';
import { readClipboard } from './clipboard';
import { limitText } from './limitText';
import { changeSettings } from './settings';
import { draftChanged, outcomeChanged } from './slices/translate';
import { clearOutcome, runTranslation } from './translation';
import type { AppThunk, RootState } from './types';

type Pair = Pick<Settings, 'source' | 'target'>;

/** The typed text that would be lost if something took its place. */
export const selectUntranslatedDraft = ({ translate }: RootState) =>
  translate.outcomes.translate?.status === 'done' ? '' : translate.draft;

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
    const kept = selectUntranslatedDraft(getState());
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

/** A result always belongs to the pair above it, so this takes it away. */
export const setPair =
  (pair: Pair): AppThunk =>
  dispatch => {
    dispatch(changeSettings(pair));
    dispatch(clearOutcome('translate'));
  };

/** A result on screen is translated again for a new pair. */
export const choosePair =
  (choice: Partial<Pair>): AppThunk =>
  (dispatch, getState) => {
    const { settings, translate } = getState();
    const { source, target } = { ...settings, ...choice };
    if (source === settings.source && target === settings.target) {
      return;
    }
    const outcome = translate.outcomes.translate;
    dispatch(setPair({ source, target }));
    if (outcome) {
      const { origin } =
        outcome.status === 'done' ? outcome.result : outcome.job;
      dispatch(translateDraft(origin));
    }
  };

/** Changing a default also makes the defaults the current pair. */
export const changeDefaults =
  (
    change: Partial<Pick<Settings, 'defaultSource' | 'defaultTarget'>>,
  ): AppThunk =>
  (dispatch, getState) => {
    dispatch(changeSettings(change));
    const { defaultSource, defaultTarget } = getState().settings;
    dispatch(setPair({ source: defaultSource, target: defaultTarget }));
  };

/** With a result, the translation becomes the input. */
export const swapPair = (): AppThunk => (dispatch, getState) => {
  const { settings, translate } = getState();
  if (settings.source === AUTO) {
    return;
  }
  const outcome = translate.outcomes.translate;
  dispatch(setPair({ source: settings.target, target: settings.source }));
  if (outcome?.status === 'done') {
    const { translatedText } = outcome.result;
    dispatch(
      draftChanged(dispatch(limitText('', translatedText, LIMITS.text))),
    );
  }
};

/** Puts a saved translation back on the Translate screen, with no call and no new record. */
export const reopenTranslation =
  (result: Translation): AppThunk =>
  dispatch => {
    dispatch(setPair({ source: result.sourceLang, target: result.targetLang }));
    dispatch(draftChanged(result.sourceText));
    dispatch(
      outcomeChanged({
        surface: 'translate',
        outcome: { status: 'done', result, wasDetected: false },
      }),
    );
  };
