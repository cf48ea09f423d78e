import { useAppSelector } from '../store/hooks';
import { selectOtherLanguage } from '../store/settings';
import type { LanguagePair } from '../types/fields';
import { useSetting } from './useSetting';

/** The pair for new cards, where nothing else gives one: the user's own two languages. */
export function useUsualPair(): LanguagePair {
  const targetLang = useSetting('learningLang');
  const sourceLang = useAppSelector(state =>
    selectOtherLanguage(state, targetLang),
  );
  return { sourceLang, targetLang };
}
