import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, themedStyles } from '../../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Inline from '../Inline';
import { useGlide } from '../motion';

interface Props {
  title: string;
  onClose: () => void;
  /** Keeps its full height, so that nothing jumps as its content changes. */
  tall?: boolean;
  /** Stands in the header, before Close. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The panel that rises from the bottom of whatever holds it. */
export default memo(function SheetFrame({
  title,
  onClose,
  tall,
  trailing,
  children,
}: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useGlide(0, 160);
  return (
    <Animated.View
      style={[
        styles.sheet,
        tall && styles.tall,
        { paddingBottom: bottom, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.handle} />
      <Inline style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
        <IconButton
          glyph={X}
          tone="secondary"
          label="Close"
          onPress={onClose}
        />
      </Inline>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
});

const useStyles = themedStyles(colors => ({
  sheet: {
    maxHeight: '90%',
    marginTop: 'auto',
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.card,
  },
  tall: { height: '94%', maxHeight: '94%' },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colors.hairline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xs,
  },
}));
