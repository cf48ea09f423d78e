import type Voice from '@react-native-voice/voice';
import type { Recognizer } from '../capture';

/** Errors read "number/text". These mean silence: 6 and 7 on Android, 203 and 1110 on iOS. */
const NO_SPEECH = /^(6|7|203|1110)\//;
const LOUDEST = 10;

/** The library is patched to recognise on the device or fail: see docs/phone.md. */
export const recognizerOn = (
  voice: typeof Voice,
  platform: string,
): Recognizer => ({
  async start(locale, { onText, onLevel, onEnd, onFailure }) {
    const hear = ({ value }: { value?: string[] }) => onText(value?.[0] ?? '');
    if (platform === 'ios') {
      voice.onSpeechResults = hear;
      voice.onSpeechEnd = onEnd;
    } else {
      // Android's own end event comes before its final text.
      voice.onSpeechPartialResults = hear;
      voice.onSpeechResults = final => {
        hear(final);
        onEnd();
      };
    }
    voice.onSpeechVolumeChanged = ({ value = 0 }) =>
      onLevel(Math.min(1, Math.max(0, value / LOUDEST)));
    voice.onSpeechError = ({ error }) =>
      NO_SPEECH.test(error?.message ?? '') ? onEnd() : onFailure();
    await voice.start(locale);
  },
  async stop() {
    await voice.stop();
  },
  async release() {
    await voice.destroy();
  },
});
