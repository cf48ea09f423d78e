import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import RowContent, { type RowContentProps } from './RowContent';
import Tappable from './Tappable';

interface Props extends RowContentProps {
  onPress: () => void;
  /** Opened by a long press, and by a button for those who can't or wouldn't guess. */
  onMenu?: () => void;
}

/** A row that is tapped. It ends in a chevron unless given children, or null for nothing. */
export default memo(function Row({
  onPress,
  onMenu,
  children,
  ...content
}: Props) {
  return (
    <View style={styles.row}>
      <Tappable
        onPress={() => onPress()}
        onLongPress={onMenu}
        style={[styles.main, onMenu && styles.beforeMenu]}
      >
        <RowContent {...content}>
          {children === undefined && !onMenu ? (
            <Icon glyph={ChevronRight} tone="secondary" size={18} />
          ) : (
            children
          )}
        </RowContent>
      </Tappable>
      {onMenu && (
        <IconButton
          glyph={Ellipsis}
          tone="secondary"
          label={`More for ${content.label}`}
          onPress={onMenu}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  // The menu button brings its own margin.
  beforeMenu: { marginRight: -space.lg },
});
