import type { LlamaModel, Token, Tokenizer } from 'node-llama-cpp';

/**
 * The model's tokenizer, except that plain text stays plain: llama.cpp matches
 * markers such as `<start_of_image>` even with special tokens switched off.
 */
export function plainTextTokenizer(model: LlamaModel): Tokenizer {
  function splitMarker(token: Token): Token[] {
    const { userDefined, control } = model.getTokenAttributes(token);
    if (!userDefined && !control) {
      return [token];
    }
    // Some vocabularies list runs of white space among their markers.
    const text = model.detokenize([token], true);
    const [first = '', ...rest] = text;
    return text.trim() && rest.length > 0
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
