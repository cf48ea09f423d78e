import type { LanguageCode } from '@wayword/contract/languages';
import type { Settings } from '../types/settings';
import { watchWrite } from './records';
import { settingsChanged } from './slices/settings';
import type { AppThunk, RootState } from './types';

const RECENT_LANGUAGES = 5;

export const changeSettings =
  (change: Partial<Settings>): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { storage }) => {
    dispatch(settingsChanged(change));
    return dispatch(watchWrite(storage.saveSettings(getState().settings)));
  };

/** Moves languages to the top of the picker's recent list. */
export const noteLanguagesUsed =
  (...used: LanguageCode[]): AppThunk =>
  (dispatch, getState) => {
    const before = getState().settings.recentLanguages;
    if (!used.every(code => before.slice(0, used.length).includes(code))) {
      const recentLanguages = [...new Set([...used, ...before])].slice(
        0,
        RECENT_LANGUAGES,
      );
      dispatch(changeSettings({ recentLanguages }));
    }
  };

/** The language to turn a text in `lang` into: the user's own, unless it is that already. */
export const selectOtherLanguage = (
  { settings }: RootState,
  lang: LanguageCode,
): LanguageCode =>
  [settings.nativeLang, settings.learningLang, 'en' as const].find(
    code => code !== lang,
  ) ?? 'es';

/** The user's own languages, which win a doubtful detection. */
export const selectLikelyLanguages = ({ settings }: RootState) => [
  ...new Set([
    settings.learningLang,
    settings.nativeLang,
    ...settings.recentLanguages,
  ]),
];
