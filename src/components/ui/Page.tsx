import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import Banners from './Banners';
import Hairline from './Hairline';
import TitleBar, { type TitleBarProps } from './TitleBar';

export interface PageProps extends TitleBarProps {
  children: ReactNode;
  /** For content that scrolls by itself, or fills the screen. */
  fixed?: boolean;
  /** Stays under the header: a search box, or segments. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's frame: header, banners, and content kept clear of insets and the keyboard. */
export default memo(function Page({
  children,
  fixed,
  toolbar,
  footer,
  ...titleBar
}: PageProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so that much needs no avoiding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: top,
            paddingBottom: bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <TitleBar {...titleBar} />
        <Hairline />
        <Banners />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
});

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
  toolbar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
