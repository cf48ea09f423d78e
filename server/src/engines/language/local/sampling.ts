import { randomInt } from 'node:crypto';
import {
  LlamaGrammarEvaluationState,
  LlamaJsonSchemaGrammar,
  TokenBias,
  type GbnfJsonObjectSchema,
  type LlamaModel,
  type SequenceEvaluateOptions,
  type Token,
} from 'node-llama-cpp';
import type { Generation } from '../../types';
import type { Traits } from './load';

const PENALISED_TOKENS = 64;

/** How the model picks each token of a reply, given those `written` so far. */
export function samplerOf(model: LlamaModel, { banned = [] }: Traits) {
  const tokenBias = TokenBias.for(model).set(
    banned.flatMap(marker => model.tokenize(marker, true)),
    'never',
  );
  return (
    {
      temperature,
      topP,
      topK,
      seed,
      repeatPenalty = 1,
      jsonSchema,
    }: Generation,
    written: Token[],
  ): SequenceEvaluateOptions => ({
    temperature,
    topP,
    topK,
    tokenBias,
    // The library's own seed is the clock's second, so a quick retry would repeat itself.
    seed: seed ?? randomInt(2 ** 31),
    repeatPenalty: {
      penalty: repeatPenalty,
      // The prompt is spared, since its names and numbers belong in the reply.
      punishTokens: () => written.slice(-PENALISED_TOKENS),
    },
    grammarEvaluationState:
      jsonSchema &&
      new LlamaGrammarEvaluationState({
        model,
        grammar: new LlamaJsonSchemaGrammar(
          model.llama,
          jsonSchema as GbnfJsonObjectSchema,
        ),
      }),
    yieldEogToken: true,
  });
}
