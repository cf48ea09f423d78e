import { applyForm, cardForm, formOf } from '../cards/content';
import type { CardContent } from '../types/card';
import { useLinks } from './useLinks';
import { useSaveCard } from './useSaveCard';

/** "Add to cards": one tap for a valid card, and the editor, filled in, for any other. */
export function useAddCard() {
  const { editCard } = useLinks();
  const save = useSaveCard();
  return (content: CardContent) => {
    const { data } = cardForm.safeParse(formOf(content));
    if (data) {
      save(applyForm(content, data));
    } else {
      editCard(content);
    }
  };
}
