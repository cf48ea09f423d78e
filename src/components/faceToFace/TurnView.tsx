import type { LanguageCode } from '@wayword/contract/languages';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { View } from 'react-native';
import { useSpeech } from '../../hooks/useSpeech';
import { selectIsDictating } from '../../store/dictation';
import { useAppSelector } from '../../store/hooks';
import type { Turn } from '../../store/slices/faceToFace';
import { corner, space, TAP_TARGET, themedStyles } from '../../theme';
import NoVoiceHint from '../common/NoVoiceHint';
import { AppText, Icon, Spinner, Tappable, variantFor } from '../ui';

interface Props {
  turn: Turn;
  /** The language of the person who reads this half. */
  lang: LanguageCode;
  isLatest: boolean;
}

/** One's own words in a bubble, the other's in large type. Tapping either speaks the translation. */
export default memo(function TurnView({ turn, lang, isLatest }: Props) {
  const { sourceText, translatedText, status } = turn;
  const styles = useStyles();
  const speech = useSpeech(translatedText, turn.targetLang);
  const isDictating = useAppSelector(selectIsDictating);
  const isOwn = turn.sourceLang === lang;
  const text = isOwn ? sourceText : translatedText;
  const canReplay = status === 'done' && speech.hasVoice && !isDictating;
  const style = isOwn ? styles.said : styles.heard;

  const words = isOwn ? (
    <AppText tone="onBubble">{text}</AppText>
  ) : (
    <>
      <View style={styles.texts}>
        <AppText
          variant={isLatest ? variantFor(sourceText, translatedText) : 'large'}
          tone={isLatest ? 'text' : 'secondary'}
        >
          {text || '…'}
        </AppText>
        {isLatest && status === 'done' && <NoVoiceHint lang={lang} />}
      </View>
      {status === 'translating' && <Spinner label="Translating" />}
      {canReplay && (
        <Icon
          glyph={speech.isSpeaking ? Square : Volume2}
          filled={speech.isSpeaking}
          tone="accent"
        />
      )}
    </>
  );

  return canReplay ? (
    <Tappable
      aria-label={`${speech.isSpeaking ? 'Stop speaking' : 'Replay'}: ${text}`}
      onPress={speech.toggle}
      style={style}
    >
      {words}
    </Tappable>
  ) : (
    <View style={style}>{words}</View>
  );
});

const useStyles = themedStyles(colors => ({
  said: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    maxWidth: '88%',
    minHeight: TAP_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.bubble,
  },
  heard: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
}));
