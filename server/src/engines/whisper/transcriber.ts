import { ApiError } from '@wayword/contract/errors';
import { languageName } from '@wayword/contract/languages';
import PQueue from 'p-queue';
import type { Transcriber } from '../types';
import { SAMPLE_RATE, toPieces } from './audio/pieces';
import { resample } from './audio/resample';
import { openWav } from './audio/wav';
import type { Listener } from './listener';
import type { Vocabulary } from './vocabulary';

/** Even Georgian, at three tokens a letter, can't fill the decoder in less. */
const FULLEST_SECONDS = 5;

/** For a piece with more tokens than the decoder holds. */
function split(piece: Float32Array) {
  const seconds = piece.length / SAMPLE_RATE;
  if (seconds < FULLEST_SECONDS) {
    throw new ApiError('bad_model_output', 'The transcript would not end.');
  }
  return toPieces(piece, (seconds * 2) / 3);
}

/** Reads a whole recording, in the language that is given or that its first words are in. */
export function createTranscriber(
  listen: Listener,
  { languages, toText }: Vocabulary,
): Transcriber['transcribe'] {
  // Each piece under way holds over 50 MB, so requests take turns by the piece.
  const queue = new PQueue({ concurrency: 1 });

  return async (audio, { lang: hint, signal }) => {
    let lang: typeof hint = hint === 'zh-Hant' ? 'zh' : hint;
    if (lang && !languages.has(lang)) {
      throw new ApiError(
        'unsupported_language',
        `Speech in ${languageName(lang)} can't be transcribed.`,
      );
    }

    const wav = openWav(audio);
    const pieces = toPieces(resample(wav.toMono(), wav.rate, SAMPLE_RATE));
    const tokens: number[] = [];
    while (pieces.length > 0) {
      const piece = pieces.shift()!;
      const reading = await queue.add(() => listen(piece, lang, signal));
      if (reading?.outcome === 'overflowed') {
        pieces.unshift(...split(piece));
      } else if (reading) {
        tokens.push(...reading.tokens);
        lang = reading.lang;
      }
    }
    return tokens.length > 0
      ? { text: toText(tokens), detectedLang: lang }
      : { text: '' };
  };
}
