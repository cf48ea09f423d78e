import BookPlus from 'lucide-react-native/icons/book-plus';
import Copy from 'lucide-react-native/icons/copy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useSheets, type MenuItem } from '../components/ui';
import { copyText } from '../store/clipboard';
import { useAppDispatch } from '../store/hooks';
import { speakOrExplain } from '../store/speech';
import { plainText, quotedPhrases } from '../tutor/replyText';
import { useLinks } from './useLinks';
import { useSetting } from './useSetting';

/** Gives the function that opens Copy, Speak and Add to cards for one of the tutor's replies. */
export function useReplyMenu() {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const { editCard } = useLinks();
  const sourceLang = useSetting('learningLang');
  const targetLang = useSetting('nativeLang');

  return (reply: string) => {
    const whole = plainText(reply);
    const phrases = quotedPhrases(reply);
    const onPhraseOrWhole =
      (
        title: string,
        onPhrase: (phrase: string, meaning: string) => void,
        onWhole: () => void,
      ) =>
      () => {
        const items = phrases.map(({ phrase, meaning }): MenuItem => ({
          label: phrase,
          description: meaning,
          onPress: () => onPhrase(phrase, meaning),
        }));
        return items.length > 0
          ? sheets.menu(title, [
              ...items,
              { label: 'The whole reply', onPress: onWhole },
            ])
          : onWhole();
      };
    const toCard = (front: string, back = '') =>
      editCard({ front, back, sourceLang, targetLang });

    sheets.menu("The tutor's reply", [
      { glyph: Copy, label: 'Copy', onPress: () => dispatch(copyText(whole)) },
      {
        glyph: Volume2,
        label: 'Speak',
        onPress: onPhraseOrWhole(
          'Speak',
          phrase => dispatch(speakOrExplain(phrase, sourceLang)),
          () => dispatch(speakOrExplain(whole, targetLang)),
        ),
      },
      {
        glyph: BookPlus,
        label: 'Add to cards',
        onPress: onPhraseOrWhole('Add to cards', toCard, () => toCard(whole)),
      },
    ]);
  };
}
