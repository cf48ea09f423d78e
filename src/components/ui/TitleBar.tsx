import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TAP_TARGET } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

export interface TitleBarProps {
  title: string;
  onBack?: () => void;
  /** An icon button on the left, for a screen with no way back. */
  leading?: ReactNode;
  /** An icon button on the right. */
  trailing?: ReactNode;
}

export default memo(function TitleBar({
  title,
  onBack,
  leading,
  trailing,
}: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack ? (
          <IconButton glyph={ChevronLeft} label="Back" onPress={onBack} />
        ) : (
          leading
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        centred
        numberOfLines={1}
        tight
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  side: { minWidth: TAP_TARGET, flexDirection: 'row' },
  title: { flex: 1 },
});
