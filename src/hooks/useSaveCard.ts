import { useSheets } from '../components/ui';
import { saveUnlessDuplicate, updateDuplicate } from '../store/cards';
import { useAppDispatch } from '../store/hooks';
import type { CardContent } from '../types/card';

function describeUpdate(old: CardContent, next: CardContent, isEdit: boolean) {
  const change =
    old.back === next.back
      ? `Its back is already “${old.back}”.`
      : `Its back will change from “${old.back}” to “${next.back}”.`;
  const merge = isEdit ? ', and replaces the card that you are editing' : '';
  return `${change} It keeps its progress${merge}.`;
}

/** Saves valid content, asking first if its front is taken. Resolves to whether it was saved. */
export function useSaveCard() {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  return async (content: CardContent, id?: string) => {
    const duplicate = await dispatch(saveUnlessDuplicate(content, id));
    if (!duplicate) {
      return true;
    }
    const isAgreed = await sheets.confirm({
      title: 'Card exists — update it?',
      message: describeUpdate(duplicate, content, !!id),
      action: 'Update',
    });
    if (isAgreed) {
      dispatch(updateDuplicate(duplicate, content, id));
    }
    return isAgreed;
  };
}
