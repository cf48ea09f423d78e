import type { LanguageCode } from '@wayword/contract/languages';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasVoice, speak, stopSpeaking } from '../store/speech';

export function useSpeech(text: string, lang: LanguageCode) {
  const dispatch = useAppDispatch();
  const hasVoice = useAppSelector(state => selectHasVoice(state, lang));
  const isSpeaking = useAppSelector(state => state.status.speaking === text);
  const toggle = () =>
    isSpeaking ? dispatch(stopSpeaking()) : dispatch(speak(text, lang));
  return { hasVoice, isSpeaking, toggle };
}
