import { languageOf, type LanguageCode } from '@wayword/contract/languages';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { selectCanTakeTurn, talk } from '../../store/faceToFace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Side } from '../../store/slices/faceToFace';
import { corner, space, useColors } from '../../theme';
import { AppText, Icon, IconButton, Inline, Tappable, useSheets } from '../ui';
import DictationControls from '../voice/DictationControls';
import TypedTurn from './TypedTurn';

interface Props {
  side: Side;
  lang: LanguageCode;
  isTalking: boolean;
  /** An icon button to the right of the talk button. */
  children: ReactNode;
}

/** One person's controls. The talk button of whoever spoke last steps back, for the other to answer. */
export default memo(function TalkBar({
  side,
  lang,
  isTalking,
  children,
}: Props) {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const canTakeTurn = useAppSelector(selectCanTakeTurn);
  const spokeLast = useAppSelector(
    state => state.faceToFace.turns.at(-1)?.sourceLang === lang,
  );
  if (isTalking) {
    return <DictationControls stopStyle={styles.talk} />;
  }
  const { name, nativeName } = languageOf(lang);
  const ink = spokeLast ? 'accent' : 'onAccent';
  const backgroundColor = spokeLast ? colors.accentTint : colors.accent;
  return (
    <Inline>
      <IconButton
        glyph={Keyboard}
        ground="field"
        label={`Type in ${name}`}
        disabled={!canTakeTurn}
        onPress={() =>
          sheets.open({
            title: nativeName,
            render: close => <TypedTurn side={side} onSent={close} />,
          })
        }
      />
      <Tappable
        aria-label={`Talk in ${name === nativeName ? name : `${name} (${nativeName})`}`}
        disabled={!canTakeTurn}
        onPress={() => dispatch(talk(side))}
        style={[styles.talk, { backgroundColor }]}
      >
        <Icon glyph={Mic} tone={ink} size={24} />
        <AppText variant="title" tone={ink} tight style={styles.name}>
          {nativeName}
        </AppText>
      </Tappable>
      {children}
    </Inline>
  );
});

const styles = StyleSheet.create({
  talk: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
  },
  name: { flexShrink: 1 },
});
