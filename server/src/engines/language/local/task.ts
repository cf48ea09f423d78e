import { randomInt } from 'node:crypto';
import {
  LlamaGrammarEvaluationState,
  LlamaJsonSchemaGrammar,
  type GbnfJsonObjectSchema,
  type LlamaModel,
  type SequenceEvaluateOptions,
  type Token,
} from 'node-llama-cpp';
import type { Generated, Generation } from '../../types';
import { createReply } from './reply';
import type { Task } from './slot';

const PENALISED_TOKENS = 64;
/** The library's grammar follows a value with these, and then allows no end of them. */
const JSON_END = '\n\n\n\n';

function samplingOf(
  model: LlamaModel,
  { temperature, topP, topK, seed, repeatPenalty, jsonSchema }: Generation,
  written: Token[],
): SequenceEvaluateOptions {
  return {
    temperature,
    topP,
    topK,
    // The library's own seed is the clock's second, so a quick retry would repeat itself.
    seed: seed ?? randomInt(2 ** 31),
    // The prompt is spared, since its names and numbers belong in the reply.
    repeatPenalty: repeatPenalty
      ? {
          penalty: repeatPenalty,
          punishTokens: () => written.slice(-PENALISED_TOKENS),
        }
      : undefined,
    grammarEvaluationState:
      jsonSchema &&
      new LlamaGrammarEvaluationState({
        model,
        grammar: new LlamaJsonSchemaGrammar(
          model.llama,
          jsonSchema as GbnfJsonObjectSchema,
        ),
      }),
  };
}

/** A generation as the batcher sees it, and the promise of its reply. */
export function createTask(
  model: LlamaModel,
  generation: Generation,
  tokens: Pick<Task, 'prompt' | 'instruction'>,
  start: (task: Task) => void,
) {
  // A signal of its own, since Node warns when all the lines of a menu listen to one.
  const signal = AbortSignal.any([generation.signal]);
  const reply = createReply(
    model,
    generation.jsonSchema ? { ...generation, stop: [JSON_END] } : generation,
  );
  return new Promise<Generated>((resolve, reject) => {
    const abort = () => task.fail(signal.reason);
    const end = () => {
      task.over = true;
      signal.removeEventListener('abort', abort);
    };
    const task = {
      ...tokens,
      sampling: samplingOf(model, generation, reply.tokens),
      over: false,
      accept(token: Token) {
        const generated = !task.over && reply.add(token);
        if (generated) {
          end();
          resolve(generated);
        }
      },
      fail(error: unknown) {
        end();
        reject(error);
      },
    };
    signal.throwIfAborted();
    signal.addEventListener('abort', abort);
    start(task);
  });
}
