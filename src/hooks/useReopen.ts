import { useSheets } from '../components/ui';
import { reopenTranslation, selectUntranslatedDraft } from '../store/composer';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Translation } from '../types/translation';
import { useLinks } from './useLinks';

/** Opens a saved translation on Translate, asking first if it would replace typed text. */
export function useReopen() {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const { openTranslate } = useLinks();
  const hasDraft = useAppSelector(
    state => !!selectUntranslatedDraft(state).trim(),
  );
  return async (record: Translation) => {
    if (
      !hasDraft ||
      (await sheets.confirm({
        title: 'Replace your text?',
        message: "What you typed on Translate hasn't been translated yet.",
        action: 'Replace',
        danger: true,
      }))
    ) {
      dispatch(reopenTranslation(record));
      openTranslate();
    }
  };
}
