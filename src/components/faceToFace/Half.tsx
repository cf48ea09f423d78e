import { memo, type ReactNode } from 'react';
import { useHeardText } from '../../hooks/useHeardText';
import { selectSideLanguages } from '../../store/faceToFace';
import { useAppSelector } from '../../store/hooks';
import type { Side } from '../../store/slices/faceToFace';
import { space, themedStyles } from '../../theme';
import { Panel } from '../ui';
import TalkBar from './TalkBar';
import Transcript from './Transcript';

interface Props {
  side: Side;
  upsideDown?: boolean;
  /** An icon button to the right of the talk button. */
  children: ReactNode;
}

/** One person's half of the screen, outlined while they talk. */
export default memo(function Half({ side, upsideDown, children }: Props) {
  const styles = useStyles();
  const lang = useAppSelector(selectSideLanguages)[side];
  const heard = useHeardText(side);
  const isTalking = heard !== undefined;
  return (
    <Panel
      testID={`${side} half`}
      style={[
        styles.half,
        isTalking && styles.talking,
        upsideDown && styles.upsideDown,
      ]}
    >
      <Transcript lang={lang} heard={heard} />
      <TalkBar side={side} lang={lang} isTalking={isTalking}>
        {children}
      </TalkBar>
    </Panel>
  );
});

const useStyles = themedStyles(colors => ({
  half: {
    flexGrow: 1,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  talking: { borderColor: colors.accent },
  upsideDown: { transform: [{ rotate: '180deg' }] },
}));
