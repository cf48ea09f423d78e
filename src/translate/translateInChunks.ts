import type { TranslateReply, TranslateRequest } from '@wayword/contract/api';
import { AUTO } from '@wayword/contract/languages';
import { gapIn, type Segment } from '@wayword/contract/sentences';
import type { StreamUpdate } from '@wayword/contract/stream';
import type { Phrase } from '../types/translation';
import { splitIntoChunks } from './chunks';

const LETTER = /\p{L}/u;

type FinishedChunk = Segment & TranslateReply;

export interface TranslationProgress {
  finished: FinishedChunk[];
  /** All that has arrived, the unfinished chunk included. */
  text: string;
}

export const NO_PROGRESS: TranslationProgress = { finished: [], text: '' };

export interface ChunkOptions {
  /** The progress of a failed attempt, to go on from. */
  resume?: TranslationProgress;
  onProgress?: (progress: TranslationProgress) => void;
}

type Send = (
  chunk: TranslateRequest,
  onUpdate: (update: StreamUpdate) => void,
) => Promise<TranslateReply>;

/** Half a reading would mislead, so there is one only if every chunk has one. */
function joinReadings(
  chunks: FinishedChunk[],
  field: 'romanization' | 'sourceRomanization',
) {
  return chunks.every(chunk => chunk[field])
    ? chunks
        .map(chunk => chunk[field] + (chunk.gap || ' '))
        .join('')
        .trim()
    : undefined;
}

/** The text's language, once it is known. Figures tell none, and a sign in two languages may open in the target. */
function sourceOf(
  { text, source, target, likely }: TranslateRequest,
  finished: FinishedChunk[],
) {
  if (source !== AUTO) {
    return source;
  }
  const candidates = LETTER.test(text)
    ? finished
        .filter(chunk => LETTER.test(chunk.text))
        .map(chunk => chunk.detectedLang)
    : likely;
  return candidates?.find(lang => lang !== target);
}

/** Translates a text chunk by chunk. Gives nothing if all of it is in the target language. */
export async function translateInChunks(
  request: TranslateRequest,
  send: Send,
  { resume = NO_PROGRESS, onProgress }: ChunkOptions,
): Promise<Phrase | undefined> {
  const { target } = request;
  const sourceText = request.text.trim();
  const chunks = splitIntoChunks(sourceText, sourceOf(request, []));
  let { finished } = resume;
  const joined = () =>
    finished
      .map(chunk => chunk.translatedText + gapIn(target, chunk.gap))
      .join('');

  for (const { text, gap } of chunks.slice(finished.length)) {
    let arrived = joined();
    const source = sourceOf(request, finished) ?? AUTO;
    const reply = await send({ ...request, text, source }, update => {
      arrived += update.text ?? '';
      onProgress?.({ finished, text: arrived });
    });
    finished = [...finished, { ...reply, text, gap }];
    onProgress?.({ finished, text: joined() });
  }

  const sourceLang = sourceOf(request, finished);
  return (
    sourceLang && {
      sourceText,
      translatedText: joined().trimEnd(),
      sourceLang,
      targetLang: target,
      reading: joinReadings(finished, 'romanization'),
      sourceReading: joinReadings(finished, 'sourceRomanization'),
      tokens: finished
        .flatMap(chunk => [
          ...(chunk.tokens ?? [{ text: chunk.translatedText, isWord: false }]),
          { text: gapIn(target, chunk.gap), isWord: false },
        ])
        .slice(0, -1),
    }
  );
}
