import type { LlamaModel, Token, Tokenizer } from 'node-llama-cpp';
import type { Generation, Prompt } from '../../types';
import { ownFormat } from './chatFormats';
import type { Traits } from './load';

/**
 * The model's tokenizer, except that plain text stays plain: llama.cpp matches
 * markers such as `<start_of_image>` even with special tokens switched off.
 */
function plainTextTokenizer(model: LlamaModel): Tokenizer {
  function splitMarker(token: Token): Token[] {
    const { userDefined, control } = model.getTokenAttributes(token);
    const marker =
      userDefined || control ? model.detokenize([token], true) : '';
    const [first = '', ...rest] = marker;
    // Some vocabularies list single characters and runs of white space as markers.
    return marker.trim() && rest.length > 0
      ? [first, rest.join('')].flatMap(part =>
          tokenize(part, false, 'trimLeadingSpace'),
        )
      : [token];
  }

  function tokenize(
    text: string,
    special?: boolean,
    options?: 'trimLeadingSpace',
  ) {
    const tokens = model.tokenize(text, special, options);
    return special ? tokens : tokens.flatMap(splitMarker);
  }

  return Object.assign(tokenize, model.tokenizer);
}

/** Between a model's tokens and our prompts and replies. */
export function vocabularyOf(model: LlamaModel, traits: Traits) {
  const tokenizer = plainTextTokenizer(model);
  const chatFormat = traits.chatFormat ?? ownFormat(model);
  const { bos, shouldPrependBosToken } = model.tokens;
  const opening = shouldPrependBosToken && bos !== null ? [bos] : [];

  const tokensOf = (prompt: Prompt) =>
    typeof prompt === 'string'
      ? [...opening, ...tokenizer(prompt)]
      : chatFormat(prompt, tokenizer);

  /** The prompt with every word but the instruction's left out. */
  const bare = (prompt: Prompt, instruction: string) =>
    typeof prompt === 'string'
      ? instruction
      : prompt.map(({ role }, index) => ({
          role,
          text: index === 0 ? instruction : '',
        }));

  return {
    encode({
      prompt,
      instruction,
    }: Pick<Generation, 'prompt' | 'instruction'>) {
      const tokens = tokensOf(prompt);
      const shared = instruction ? tokensOf(bare(prompt, instruction)) : [];
      const end = tokens.findIndex((token, at) => token !== shared[at]);
      return { prompt: tokens, instruction: tokens.slice(0, end) };
    },

    decode: (tokens: Token[], before: Token[]) =>
      model.detokenize(tokens, false, before),

    /** Some Hy-MT files give "$" as their end token, and their real one only as a control token. */
    endsReply: (token: Token) =>
      token === traits.endToken ||
      model.getTokenAttributes(token).control ||
      (model.isEogToken(token) && model.detokenize([token]) !== '$'),
  };
}

export type Vocabulary = ReturnType<typeof vocabularyOf>;
