import type { ReactNativeTts } from 'react-native-tts';
import { engineRate } from '../../speech/rate';
import type { Speaker } from '../types';

/** iOS gives its joke and robot voices, such as Bubbles and Grandpa, the same quality as its real ones. */
const NOVELTY = /^com\.apple\.(eloquence|speech\.synthesis)\./;

export function speakerOn(tts: ReactNativeTts, platform: string): Speaker {
  let playback = new AbortController();

  /** Settles when this utterance ends. Engines report on earlier ones too, and some not on a stopped one. */
  function play(text: string, stopped: AbortSignal) {
    const subscriptions: { remove(): void }[] = [];
    return new Promise<void>((resolve, reject) => {
      const id = tts.speak(text).catch(reject);
      const on = (event: string, settle: () => void) =>
        subscriptions.push(
          tts.addListener(event, async ({ utteranceId }) => {
            if (utteranceId === (await id)) {
              settle();
            }
          }),
        );
      on('tts-finish', resolve);
      on('tts-cancel', resolve);
      if (platform === 'android') {
        on('tts-error', () => reject(new Error('The voice failed.')));
      }
      stopped.addEventListener('abort', () => resolve());
    }).finally(() => subscriptions.forEach(one => one.remove()));
  }

  return {
    async voices() {
      await tts.getInitStatus();
      return (await tts.voices()).map(voice => ({
        id: voice.id,
        locale: voice.language,
        worksOffline: !voice.networkConnectionRequired && !voice.notInstalled,
        quality: NOVELTY.test(voice.id) ? 0 : voice.quality,
      }));
    },
    async claimAudio() {
      await tts.setIgnoreSilentSwitch('ignore');
    },
    async speak({ text, voiceId, rate }) {
      playback = new AbortController();
      const { signal } = playback;
      await tts.setDefaultVoice(voiceId);
      await tts.setDefaultRate(engineRate(rate, platform), true);
      if (!signal.aborted) {
        await play(text, signal);
      }
    },
    stop() {
      playback.abort();
      // With no engine, there is nothing to stop.
      tts.stop(false).catch(() => {});
    },
  };
}
