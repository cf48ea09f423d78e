import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReopen } from '../../hooks/useReopen';
import { copyText } from '../../store/clipboard';
import { removeFromList, toggleFavourite } from '../../store/history';
import { useAppDispatch } from '../../store/hooks';
import { excerpt } from '../../text/fit';
import { pairLabel } from '../../text/labels';
import { space } from '../../theme';
import type { SavedList } from '../../translate/history';
import type { Translation } from '../../types/translation';
import {
  AppText,
  Icon,
  IconButton,
  Inline,
  SwipeToDelete,
  Tappable,
  useSheets,
} from '../ui';

const ORIGINS = { text: 'Text', voice: 'Voice', scan: 'Scan' };

interface Props {
  record: Translation;
  list: SavedList;
}

export default memo(function SavedRow({ record, list }: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const reopen = useReopen();
  const name = excerpt(record.sourceText, 60);

  const remove = () => dispatch(removeFromList(record, list));
  const openMenu = () =>
    sheets.menu(name, [
      {
        glyph: Copy,
        label: 'Copy',
        onPress: () => dispatch(copyText(record.translatedText)),
      },
      ...(record.isFavourite
        ? []
        : [
            {
              glyph: Star,
              label: 'Favourite',
              onPress: () => dispatch(toggleFavourite(record)),
            },
          ]),
      { glyph: Trash2, label: 'Delete', danger: true, onPress: remove },
    ]);

  return (
    <SwipeToDelete testID={`swipe ${name}`} onDelete={remove}>
      <View style={styles.row}>
        <Tappable
          onPress={() => reopen(record)}
          onLongPress={openMenu}
          style={styles.texts}
        >
          <AppText tone="secondary" numberOfLines={2}>
            {record.sourceText}
          </AppText>
          <AppText variant="strong" numberOfLines={2}>
            {record.translatedText}
          </AppText>
          <Inline>
            {record.isFavourite && (
              <Icon glyph={Star} tone="accent" size={13} filled />
            )}
            <AppText
              variant="small"
              tone="secondary"
              style={styles.facts}
            >{`${pairLabel(record)} · ${ORIGINS[record.origin]}`}</AppText>
          </Inline>
        </Tappable>
        <IconButton
          glyph={Ellipsis}
          tone="secondary"
          label={`More for ${name}`}
          onPress={openMenu}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2, paddingLeft: space.lg, paddingVertical: space.md },
  facts: { flex: 1 },
});
