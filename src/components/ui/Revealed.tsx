import { memo, useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { space } from '../../theme';
import { RevealContext } from './Scroller';

interface Props {
  children: ReactNode;
}

/** An answer that may arrive below the fold. The page scrolls to it as it appears and grows. */
export default memo(function Revealed({ children }: Props) {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const height = useRef(0);
  const follow = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (view.current && layout.height > height.current) {
      reveal(view.current);
    }
    height.current = layout.height;
  };
  return (
    <View ref={view} collapsable={false} onLayout={follow} style={styles.stack}>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ stack: { gap: space.md } });
