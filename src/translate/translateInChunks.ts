import type { TranslateReply, TranslateRequest } from '@wayword/contract/api';
import { AUTO } from '@wayword/contract/languages';
import { gapIn } from '@wayword/contract/sentences';
import type { StreamUpdate } from '@wayword/contract/stream';
import type { Phrase } from '../types/translation';
import { splitIntoChunks } from './chunks';

/** A chunk's reply, with the white space that followed the chunk. */
type FinishedChunk = TranslateReply & { gap: string };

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

/** Translates a text chunk by chunk. Gives nothing if it is already in the target language. */
export async function translateInChunks(
  request: TranslateRequest,
  send: Send,
  { resume = NO_PROGRESS, onProgress }: ChunkOptions,
): Promise<Phrase | undefined> {
  const { target } = request;
  const sourceText = request.text.trim();
  const chunks = splitIntoChunks(
    sourceText,
    request.source === AUTO ? undefined : request.source,
  );
  let { finished } = resume;
  const joined = () =>
    finished
      .map(chunk => chunk.translatedText + gapIn(target, chunk.gap))
      .join('');

  for (const { text, gap } of chunks.slice(finished.length)) {
    let arrived = joined();
    const source = finished[0]?.detectedLang ?? request.source;
    const reply = await send({ ...request, text, source }, update => {
      arrived += update.text ?? '';
      onProgress?.({ finished, text: arrived });
    });
    if (reply.detectedLang === target) {
      return undefined;
    }
    finished = [...finished, { ...reply, gap }];
    onProgress?.({ finished, text: joined() });
  }

  return (
    finished[0] && {
      sourceText,
      translatedText: joined().trimEnd(),
      sourceLang: finished[0].detectedLang,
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
