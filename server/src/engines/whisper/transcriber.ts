import type { TranscribeReply } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import { languageName, type LanguageCode } from '@wayword/contract/languages';
import type { MediaOptions } from '../types';
import { SAMPLE_RATE, toPieces } from './audio/pieces';
import { resample } from './audio/resample';
import { openWav } from './audio/wav';
import type { Network } from './network';
import type { Vocabulary } from './vocabulary';
import { FILL, toWindow } from './window';

const NO_SPEECH = 0.6;
const MAX_TOKENS = 440;

export function createTranscriber(network: Network, vocabulary: Vocabulary) {
  function tokenOf(lang: LanguageCode) {
    const token = vocabulary.languages.get(lang === 'zh-Hant' ? 'zh' : lang);
    if (token === undefined) {
      throw new ApiError(
        'unsupported_language',
        `Speech in ${languageName(lang)} can't be transcribed.`,
      );
    }
    return token;
  }

  return async (
    audio: Uint8Array,
    { lang, signal }: MediaOptions,
  ): Promise<TranscribeReply> => {
    const wav = openWav(audio);
    const tokens: number[] = [];
    for (const piece of toPieces(
      resample(wav.toMono(), wav.rate, SAMPLE_RATE),
    )) {
      const begin = await network(toWindow(piece, FILL.sparse), signal);
      const { logits, next } = await begin([vocabulary.start]);
      const odds = logits.reduce(
        (sum, x) => sum + Math.exp(x - logits[vocabulary.noSpeech]!),
        0,
      );
      if (1 / odds > NO_SPEECH) {
        continue;
      }
      lang ??= [...vocabulary.languages].reduce((a, b) =>
        logits[b[1]]! > logits[a[1]]! ? b : a,
      )[0];
      let step = await next([tokenOf(lang), ...vocabulary.task]);
      for (let count = 0; count < MAX_TOKENS; count++) {
        const scores = step.logits;
        const token = vocabulary.writable.reduce((a, b) =>
          scores[b]! > scores[a]! ? b : a,
        );
        if (token === vocabulary.end) {
          break;
        }
        tokens.push(token);
        step = await step.next([token]);
      }
    }
    return { text: vocabulary.toText(tokens).trim(), detectedLang: lang };
  };
}
