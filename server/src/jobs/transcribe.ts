import type { TranscribeReply } from '@wayword/contract/api';
import { ApiError } from '@wayword/contract/errors';
import type { LanguageCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import type { CallContext } from '@wayword/contract/stream';
import type { Transcriber, WithEngine } from '../engines/types';
import { openWav } from '../engines/whisper/audio/wav';
import { isChinese, toChineseScript } from '../text/chinese';

/** What captions put for sounds, such as "[MUSIC]". Nobody speaks a bracket. */
const SOUND_MARKERS = /\[.*?\]|\(.*?\)|（.*?）|【.*?】|\*\D*?\*|[♩-♬]/gs;

export async function transcribe(
  withEngine: WithEngine<Transcriber>,
  { audio, lang }: { audio: Uint8Array; lang?: LanguageCode },
  { signal }: CallContext,
): Promise<TranscribeReply> {
  if (openWav(audio).seconds > LIMITS.audioSeconds + LIMITS.audioGraceSeconds) {
    throw new ApiError(
      'too_large',
      `The recording is longer than ${LIMITS.audioSeconds} seconds.`,
    );
  }

  const heard = await withEngine(engine =>
    engine.transcribe(audio, { lang, signal }),
  );
  const text = heard.text
    .replace(SOUND_MARKERS, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!/[\p{L}\p{N}]/u.test(text)) {
    return { text: '' };
  }
  const detectedLang = lang ?? heard.detectedLang;
  return {
    text:
      detectedLang && isChinese(detectedLang)
        ? toChineseScript(text, detectedLang)
        : text,
    detectedLang,
  };
}
