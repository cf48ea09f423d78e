import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { corner, space, themedStyles } from '../../../theme';
import { useGlide } from '../motion';
import Scroller from '../Scroller';

/** Keeps the tapped line in view. */
const CLEARANCE = space.xxl;

interface Props {
  /** How far down the window the tap was. */
  anchorY: number;
  children: ReactNode;
}

/** A card just above or below a tapped word, on whichever side has more room. */
export default memo(function PopoverFrame({ anchorY, children }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const opacity = useGlide(1, 0);
  const place =
    anchorY < height / 2
      ? { top: anchorY + CLEARANCE }
      : { bottom: height - anchorY + CLEARANCE };
  const maxHeight = Math.max(anchorY, height - anchorY) - 3 * CLEARANCE;
  return (
    <Animated.View style={[styles.popover, place, { maxHeight, opacity }]}>
      <Scroller style={styles.content}>{children}</Scroller>
    </Animated.View>
  );
});

const useStyles = themedStyles(colors => ({
  popover: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: corner.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  content: { gap: space.sm },
}));
