import type { LanguageCode } from '@wayword/contract/languages';
import { SAMPLE_RATE } from './audio/pieces';
import { CHOICES } from './files';
import type { Decoder, Network } from './network';
import { search, type Reading } from './search';
import type { Vocabulary } from './vocabulary';
import { toWindow } from './window';

/** A piece is read with a thinned window and a narrow beam, and again with care if that loops. */
const QUICK = { stride: 17, width: 3, margin: 2 };
const CAREFUL = { stride: 1, width: CHOICES, margin: 4 };

/** Nobody says one thing over and over faster than this. */
const REPEATED_TOKENS_A_SECOND = 8;

export type Listener = (
  piece: Float32Array,
  hint?: LanguageCode,
  signal?: AbortSignal,
) => Promise<(Reading & { lang: LanguageCode }) | undefined>;

/**
 * A short phrase can score as high for "no speech" as noise does. But Whisper
 * takes noise for Nynorsk or doubtful English, and speech for one clear language.
 */
function isNoise(noSpeech: number, lang: LanguageCode, chanceOfLang: number) {
  if (lang === 'nn') {
    return noSpeech > 0.3;
  }
  if (chanceOfLang > 0.8 * (1 - noSpeech)) {
    return noSpeech > 0.85;
  }
  return noSpeech > (lang === 'en' ? 0.6 : 0.75);
}

/** Whisper's first token names the language, or says that nobody speaks. */
async function identify(decoder: Decoder, vocabulary: Vocabulary) {
  const [step] = await decoder(
    [{ trail: [], tokens: [vocabulary.start] }],
    vocabulary.languageOrNoSpeech,
  );
  const { trail, choices } = step!;
  const chanceOf = (wanted: number) =>
    Math.exp(
      choices.find(choice => choice.token === wanted)?.logProbability ??
        -Infinity,
    );
  const [heard, token] = [...vocabulary.languages].reduce((a, b) =>
    chanceOf(b[1]) > chanceOf(a[1]) ? b : a,
  );
  const noSpeech = chanceOf(vocabulary.noSpeech);
  return { trail, heard, noise: isNoise(noSpeech, heard, chanceOf(token)) };
}

/** Reads one piece of sound, or gives nothing when nobody speaks in it. */
export function createListener(
  network: Network,
  vocabulary: Vocabulary,
): Listener {
  const listenWith =
    ({ stride, ...beam }: typeof QUICK): Listener =>
    async (piece, hint, signal) => {
      const decoder = await network(toWindow(piece, stride), signal);
      const { trail, heard, noise } = await identify(decoder, vocabulary);
      if (noise) {
        return undefined;
      }

      const lang = hint ?? heard;
      const tokens = [vocabulary.languages.get(lang)!, ...vocabulary.task];
      const seconds = piece.length / SAMPLE_RATE;
      const reading = await search(decoder, { trail, tokens }, vocabulary, {
        ...beam,
        maxRepeated: (seconds + 1) * REPEATED_TOKENS_A_SECOND,
      });
      return { ...reading, lang };
    };

  return async (...request) => {
    const reading = await listenWith(QUICK)(...request);
    return reading?.outcome === 'looped'
      ? listenWith(CAREFUL)(...request)
      : reading;
  };
}
