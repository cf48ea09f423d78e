import { createHash, randomInt } from 'node:crypto';
import {
  LlamaGrammarEvaluationState,
  LlamaJsonSchemaGrammar,
  TokenBias,
  type GbnfJsonObjectSchema,
  type LlamaContextSequence,
  type LlamaModel,
  type Token,
} from 'node-llama-cpp';
import type { Generation, Sampling } from '../../types';
import type { Traits } from './load';

const PENALISED_TOKENS = 64;

/** How the model picks each token of one reply. */
export interface Picking {
  settings: Sampling;
  /** The reply so far. The prompt is not penalised, since its names and numbers belong in the reply. */
  written: Token[];
  bias?: TokenBias;
  grammar?: LlamaGrammarEvaluationState;
}

const GREEDY: Picking = { settings: {}, written: [] };

export const pickingFor = (
  model: LlamaModel,
  { banned = [] }: Traits,
  { temperature, topP, topK, repeatPenalty, seed, jsonSchema }: Generation,
  written: Token[],
): Picking => ({
  settings: { temperature, topP, topK, repeatPenalty, seed },
  written,
  bias: TokenBias.for(model).set(
    banned.flatMap(marker => model.tokenize(marker, true)),
    'never',
  ),
  grammar:
    jsonSchema &&
    new LlamaGrammarEvaluationState({
      model,
      grammar: new LlamaJsonSchemaGrammar(
        model.llama,
        jsonSchema as GbnfJsonObjectSchema,
      ),
    }),
});

/** The same `seed` always draws the same token. */
function draw(chances: Map<Token, number>, seed: string) {
  let left =
    createHash('sha256').update(seed).digest().readUInt32LE() / 2 ** 32;
  return [...chances].find(([, chance]) => (left -= chance) < 0)?.[0];
}

type Stream = AsyncGenerator<
  { token: Token; probabilities?: Map<Token, number> },
  void,
  Token[]
>;

/**
 * Feeds a sequence and picks what follows. Each evaluation that the library
 * starts leaves megabytes that the garbage collector doesn't see (4 GB in a
 * thousand sentences), so one for each kind of sampling is kept open and fed anew.
 */
export class Sampler {
  private readonly streams = new Map<string, Stream>();
  private picking = GREEDY;

  constructor(private readonly sequence: LlamaContextSequence) {}

  async next(tokens: Token[], picking = GREEDY) {
    this.picking = picking;
    const { seed, ...settings } = picking.settings;
    // An open stream takes no new seed, so we draw for it. A grammar follows only the stream's own picks.
    const weDraw =
      seed !== undefined && !!settings.temperature && !picking.grammar;
    const kind = JSON.stringify([settings, weDraw]);
    const stream = this.streams.get(kind) ?? this.open(tokens, weDraw);
    // One that throws is finished, so it is kept only once it has answered.
    this.streams.delete(kind);
    const { done, value } = await stream.next(tokens);
    if (done) {
      throw new Error('The model gave no token.');
    }
    this.streams.set(kind, stream);
    const drawn =
      value.probabilities &&
      draw(value.probabilities, `${seed} ${this.sequence.contextTokens}`);
    return drawn ?? value.token;
  }

  async dispose() {
    await Promise.all(
      [...this.streams.values()].map(stream => stream.return()),
    );
  }

  private open(tokens: Token[], probabilities: boolean): Stream {
    const { repeatPenalty = 1, seed, ...settings } = this.picking.settings;
    return this.sequence.evaluateWithMetadata(
      tokens,
      { probabilities },
      {
        ...settings,
        // The library's own seed is the clock's second, which replies would share.
        seed: seed ?? randomInt(2 ** 31),
        repeatPenalty: {
          penalty: repeatPenalty,
          punishTokens: () => this.picking.written.slice(-PENALISED_TOKENS),
        },
        tokenBias: () =>
          this.picking.bias ?? TokenBias.for(this.sequence.model),
        grammarEvaluationState: () => this.picking.grammar,
        yieldEogToken: true,
      },
    );
  }
}
