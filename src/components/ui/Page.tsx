import { useIsFocused } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import Banners from './Banners';
import Hairline from './Hairline';
import { IsSheetOpenContext } from './sheets/SheetProvider';
import TitleBar, { type TitleBarProps } from './TitleBar';
import Toaster from './Toaster';

export interface PageProps extends TitleBarProps {
  children: ReactNode;
  /** For content that scrolls by itself, or fills the screen. */
  fixed?: boolean;
  /** Stays under the header: a search box, or segments. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** In a browser, a page with no control can be scrolled by keyboard only if it takes focus. */
const KEYBOARD_STOP = Platform.select({ web: 0 as const });

function PageToaster() {
  const isUnderSheet = useContext(IsSheetOpenContext);
  return useIsFocused() && !isUnderSheet && <Toaster />;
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
        <View style={styles.fill}>
          {fixed ? (
            children
          ) : (
            <ScrollView
              tabIndex={KEYBOARD_STOP}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <PageToaster />
        </View>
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
