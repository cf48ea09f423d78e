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

/** How likely Whisper must find it that nobody speaks, for a piece to be dropped. */
const NO_SPEECH = {
  always: 0.7,
  withUnsureText: 0.55,
  /** The language that it takes noise for. */
  inNynorsk: 0.3,
};
const UNSURE_CONFIDENCE = -1;
/** Nobody says one thing over and over faster than this. */
const REPEATED_TOKENS_A_SECOND = 8;

export type Listener = (
  piece: Float32Array,
  hint?: LanguageCode,
  signal?: AbortSignal,
) => Promise<(Reading & { lang: LanguageCode }) | undefined>;

/** Whisper's first token names the language, or says that nobody speaks. */
async function identify(decoder: Decoder, vocabulary: Vocabulary) {
  const [step] = await decoder(
    [{ trail: [], tokens: [vocabulary.start] }],
    vocabulary.languageOrNoSpeech,
  );
  const { trail, choices } = step!;
  const chanceOf = (token: number) =>
    Math.exp(
      choices.find(choice => choice.token === token)?.logProbability ??
        -Infinity,
    );
  const [heard] = [...vocabulary.languages].reduce((a, b) =>
    chanceOf(b[1]) > chanceOf(a[1]) ? b : a,
  );
  return { trail, heard, noSpeech: chanceOf(vocabulary.noSpeech) };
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
      const { trail, heard, noSpeech } = await identify(decoder, vocabulary);
      if (noSpeech > NO_SPEECH[heard === 'nn' ? 'inNynorsk' : 'always']) {
        return undefined;
      }

      const lang = hint ?? heard;
      const tokens = [vocabulary.languages.get(lang)!, ...vocabulary.task];
      const seconds = piece.length / SAMPLE_RATE;
      const reading = await search(decoder, { trail, tokens }, vocabulary, {
        ...beam,
        maxRepeated: (seconds + 1) * REPEATED_TOKENS_A_SECOND,
      });
      const unsure =
        reading.outcome === 'looped' || reading.confidence < UNSURE_CONFIDENCE;
      return unsure && noSpeech > NO_SPEECH.withUnsureText
        ? undefined
        : { ...reading, lang };
    };

  return async (...request) => {
    const reading = await listenWith(QUICK)(...request);
    return reading?.outcome === 'looped'
      ? listenWith(CAREFUL)(...request)
      : reading;
  };
}
