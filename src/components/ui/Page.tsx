import { useIsFocused } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import Banners from './Banners';
import Hairline from './Hairline';
import Scroller from './Scroller';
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
  /** For a page whose main button must not move when a toast comes. */
  floatsToast?: boolean;
}

function PageToaster({ floats }: { floats?: boolean }) {
  const isUnderSheet = useContext(IsSheetOpenContext);
  return useIsFocused() && !isUnderSheet && <Toaster floats={floats} />;
}

/** A screen's frame: header, banners, and content kept clear of insets and the keyboard. */
export default memo(function Page({
  children,
  fixed,
  toolbar,
  footer,
  floatsToast,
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
          <View style={styles.fill}>
            {fixed ? children : <Scroller>{children}</Scroller>}
          </View>
          <PageToaster floats={floatsToast} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
});

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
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
