import {
  resolveChatWrapper,
  type ChatHistoryItem,
  type ChatWrapper,
  type LlamaModel,
  type Token,
  type Tokenizer,
} from 'node-llama-cpp';
import type { Turn } from '../../types';

/** A conversation as tokens, up to where the model's next reply begins. */
export type ChatFormat = (turns: Turn[], tokenizer: Tokenizer) => Token[];

const historyItem = ({ role, text }: Turn): ChatHistoryItem =>
  role === 'assistant'
    ? { type: 'model', response: [text] }
    : { type: role, text };

export const wrapperFormat =
  (wrapper: ChatWrapper): ChatFormat =>
  (turns, tokenizer) =>
    wrapper
      .generateContextState({
        chatHistory: [
          ...turns.map(historyItem),
          { type: 'model', response: [] },
        ],
      })
      .contextText.tokenize(tokenizer);

/** The template in the model's file, with thinking aloud switched off where it can be. */
export function ownFormat(model: LlamaModel): ChatFormat {
  const format = wrapperFormat(
    resolveChatWrapper(model, {
      customWrapperSettings: {
        gemma4: { reasoning: false },
        qwen: { thoughts: 'discourage' },
        jinjaTemplate: { reasoning: false },
      },
    }),
  );
  return (turns, tokenizer) => {
    const tokens = format(turns, tokenizer);
    // The library doubles the opening token of a model that also opens its turns with it.
    return tokens[0] === tokens[1] ? tokens.slice(1) : tokens;
  };
}

/** For a model that takes one request between fixed tokens, and holds no conversation. */
export const singleTurnFormat =
  (before: number[], after: number[]): ChatFormat =>
  (turns, tokenizer) =>
    [
      ...before,
      ...tokenizer(turns.map(turn => turn.text).join('\n\n')),
      ...after,
    ] as Token[];
