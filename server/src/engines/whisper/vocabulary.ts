import { Tokenizer } from '@huggingface/tokenizers';
import { codeOfLocale, type LanguageCode } from '@wayword/contract/languages';
import { readJson, type WhisperConfig, type WhisperFiles } from './files';

interface GenerationConfig {
  decoder_start_token_id: number;
  eos_token_id: number;
  no_timestamps_token_id: number;
  lang_to_id: Record<string, number>;
  task_to_id: { transcribe: number };
  suppress_tokens: number[];
}

export type Vocabulary = ReturnType<typeof readVocabulary>;

export function readVocabulary(files: WhisperFiles) {
  const config = readJson<GenerationConfig>(files.generation);
  const tokenizer = new Tokenizer(readJson(files.tokenizer), {});
  const languages = new Map<LanguageCode, number>();
  for (const [marker, token] of Object.entries(config.lang_to_id)) {
    const code = codeOfLocale(marker.replace(/[<|>]/g, ''));
    if (code) {
      languages.set(code, token);
    }
  }
  const end = config.eos_token_id;
  const noSpeech = config.no_timestamps_token_id - 1;
  const suppressed = new Set(config.suppress_tokens);
  const openings = new Set([noSpeech, ...languages.values()]);
  const { vocab_size } = readJson<WhisperConfig>(files.config);
  const allowOnly = (allows: (token: number) => boolean) =>
    new Float32Array(vocab_size).map((_, token) =>
      allows(token) ? 0 : -Infinity,
    );

  return {
    start: config.decoder_start_token_id,
    end,
    noSpeech,
    /** Follows the language in a prompt. */
    task: [config.task_to_id.transcribe, config.no_timestamps_token_id],
    /** The languages that both Whisper and the app know. */
    languages,
    languageOrNoSpeech: allowOnly(token => openings.has(token)),
    /** No markers, and none of the symbols of captions, such as musical notes. */
    textOrEnd: allowOnly(token => token <= end && !suppressed.has(token)),
    /** A token may be part of a character, and a part on its own is dropped. */
    toText: (tokens: number[]) =>
      tokenizer
        .decode(tokens, { clean_up_tokenization_spaces: false })
        .replaceAll('\uFFFD', '')
        .trim(),
  };
}
