import BookPlus from 'lucide-react-native/icons/book-plus';
import Copy from 'lucide-react-native/icons/copy';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAddCard } from '../../hooks/useAddCard';
import { copyText } from '../../store/clipboard';
import { selectIsFavourite, toggleFavourite } from '../../store/history';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { cardOf } from '../../translate/phrases';
import type { Translation } from '../../types/translation';
import NoVoiceHint from '../common/NoVoiceHint';
import SpeakButton from '../common/SpeakButton';
import { Chip, IconButton, Inline } from '../ui';

interface Props {
  result: Translation;
}

export default memo(function ResultActions({ result }: Props) {
  const dispatch = useAppDispatch();
  const addCard = useAddCard();
  const isFavourite = useAppSelector(state =>
    selectIsFavourite(state, result.id),
  );
  return (
    <>
      <Inline wrap style={styles.actions}>
        <Inline style={styles.icons}>
          <SpeakButton text={result.translatedText} lang={result.targetLang} />
          <IconButton
            glyph={Copy}
            tone="accent"
            label="Copy"
            onPress={() => dispatch(copyText(result.translatedText))}
          />
          <IconButton
            glyph={Star}
            tone="accent"
            filled={isFavourite}
            label={isFavourite ? 'Remove favourite' : 'Favourite'}
            onPress={() => dispatch(toggleFavourite(result))}
          />
        </Inline>
        <Chip
          glyph={BookPlus}
          label="Add to cards"
          onPress={() =>
            addCard({ ...cardOf(result), translationId: result.id })
          }
        />
      </Inline>
      <NoVoiceHint lang={result.targetLang} />
    </>
  );
});

const styles = StyleSheet.create({
  actions: {
    columnGap: 0,
    justifyContent: 'space-between',
    marginBottom: -space.xs,
  },
  icons: { columnGap: 0, marginLeft: -space.md },
});
