import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { isNew } from '../cards/schedule';
import { useSheets } from '../components/ui';
import { deleteCard, startAfresh } from '../store/cards';
import { useAppDispatch } from '../store/hooks';
import { aboutText } from '../translate/phrases';
import type { Card } from '../types/card';
import { useLinks } from './useLinks';

/** Gives the function that opens a card's menu. */
export function useCardMenu(card: Card) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const { editCard, askTutor } = useLinks();
  const restart = {
    glyph: RotateCcw,
    label: 'Start afresh',
    onPress: () => dispatch(startAfresh(card)),
  };
  return () =>
    sheets.menu(card.front, [
      { glyph: Pencil, label: 'Edit', onPress: () => editCard(card) },
      {
        glyph: MessageCircle,
        label: 'Ask tutor',
        onPress: () => askTutor(aboutText(card.front, card.back)),
      },
      ...(isNew(card) ? [] : [restart]),
      {
        glyph: Trash2,
        label: 'Delete',
        danger: true,
        onPress: () => dispatch(deleteCard(card.id)),
      },
    ]);
}
