import type { Speaker } from '../../src/services/types';

/** A browser lists its voices a moment after it is first asked, or never if it has none. */
const VOICES_WAIT_MS = 1000;

export const speaker: Speaker = {
  async voices() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise(resolve => {
        speechSynthesis.addEventListener('voiceschanged', resolve, {
          once: true,
        });
        setTimeout(resolve, VOICES_WAIT_MS);
      });
    }
    return speechSynthesis.getVoices().map(voice => ({
      id: voice.voiceURI,
      locale: voice.lang,
      worksOffline: voice.localService,
      quality: Number(voice.default),
    }));
  },
  claimAudio: async () => speechSynthesis.resume(),
  speak: ({ text, voiceId, rate }) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice =
        speechSynthesis.getVoices().find(voice => voice.voiceURI === voiceId) ??
        null;
      utterance.rate = rate;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        ['canceled', 'interrupted'].includes(error)
          ? resolve()
          : reject(new Error(error));
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
