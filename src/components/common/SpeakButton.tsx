import type { LanguageCode } from '@wayword/contract/languages';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, useEffect } from 'react';
import { NO_VOICE } from '../../constants/messages';
import { useSpeech } from '../../hooks/useSpeech';
import { useAppDispatch } from '../../store/hooks';
import { stopSpeaking } from '../../store/speech';
import { IconButton } from '../ui';

interface Props {
  text: string;
  lang: LanguageCode;
  label?: string;
}

export default memo(function SpeakButton({
  text,
  lang,
  label = 'Speak',
}: Props) {
  const dispatch = useAppDispatch();
  const { hasVoice, isSpeaking, toggle } = useSpeech(text, lang);
  // Speech must not outlive the button that stops it.
  useEffect(() => () => dispatch(stopSpeaking(text)), [text, dispatch]);
  return (
    <IconButton
      glyph={isSpeaking ? Square : Volume2}
      filled={isSpeaking}
      tone={hasVoice ? 'accent' : 'secondary'}
      label={isSpeaking ? 'Stop speaking' : label}
      hint={hasVoice ? undefined : NO_VOICE}
      disabled={!hasVoice}
      onPress={toggle}
    />
  );
});
