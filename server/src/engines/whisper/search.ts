import { repeatedTail } from './loops';
import type { Branch, Decoder, Step, Trail } from './network';
import type { Vocabulary } from './vocabulary';

/** The decoder has 448 positions, and the prompt takes four. */
const MAX_TOKENS = 444;
/** Readings that end in this many of the same tokens will go on alike. */
const REJOINED_TOKENS = 3;

interface SearchLimits {
  /** The most readings to follow at once. */
  width: number;
  /** A reading this far behind the best, in log probability, is dropped. */
  margin: number;
  /** A reading that repeats itself for more tokens than this has looped. */
  maxRepeated: number;
}

export interface Reading {
  /** Of a loop, only the first round. */
  tokens: number[];
  outcome: 'ended' | 'looped' | 'overflowed';
}

interface Candidate {
  tokens: number[];
  score: number;
  trail: Trail;
}

const confidenceOf = ({ score, tokens }: Candidate) => score / tokens.length;
const endingOf = ({ tokens }: Candidate) =>
  tokens.slice(-REJOINED_TOKENS).join();

const extend = ({ tokens, score }: Candidate, { trail, choices }: Step) =>
  choices.map(({ token, logProbability }) => ({
    tokens: [...tokens, token],
    score: score + logProbability,
    trail,
  }));

/** Keeps the best reading and its real rivals. */
function prune(candidates: Candidate[], { width, margin }: SearchLimits) {
  const ranked = candidates.toSorted((a, b) => b.score - a.score);
  const endings = ranked.map(endingOf);
  return ranked
    .filter((one, rank) => endings.indexOf(endingOf(one)) === rank)
    .filter(one => one.score > ranked[0]!.score - margin)
    .slice(0, width);
}

/** Beam search for the text that follows `prompt`. */
export async function search(
  decoder: Decoder,
  prompt: Branch,
  { end, textOrEnd }: Pick<Vocabulary, 'end' | 'textOrEnd'>,
  limits: SearchLimits,
): Promise<Reading> {
  const ended: Candidate[] = [];
  let live: Candidate[] = [{ tokens: [], score: 0, trail: prompt.trail }];
  let branches = [prompt];
  for (;;) {
    const steps = await decoder(branches, textOrEnd);
    const candidates = prune(
      live.flatMap((one, at) => extend(one, steps[at]!)),
      limits,
    );
    ended.push(...candidates.filter(one => one.tokens.at(-1) === end));
    live = candidates.filter(one => one.tokens.at(-1) !== end);

    const [leader] = live;
    const repeated = repeatedTail(leader?.tokens ?? []);
    const looped = repeated > limits.maxRepeated;
    if (!leader || ended.some(one => looped || one.score > leader.score)) {
      const best = ended.reduce((a, b) =>
        confidenceOf(b) > confidenceOf(a) ? b : a,
      );
      return { tokens: best.tokens.slice(0, -1), outcome: 'ended' };
    }
    if (looped || leader.tokens.length === MAX_TOKENS) {
      return {
        tokens: looped ? leader.tokens.slice(0, -repeated) : leader.tokens,
        outcome: looped ? 'looped' : 'overflowed',
      };
    }
    branches = live.map(({ trail, tokens }) => ({
      trail,
      tokens: tokens.slice(-1),
    }));
  }
}
