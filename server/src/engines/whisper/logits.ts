/** A token this far under the best adds nothing to the sum, and most are. */
const NEGLIGIBLE = 14;

/** The `count` tokens with the highest logits, best first. */
export function likeliest(logits: Float32Array, count: number) {
  const top: number[] = [];
  let bar = -Infinity;
  for (let token = 0; token < logits.length; token++) {
    if (logits[token]! > bar) {
      top.push(token);
      top.sort((a, b) => logits[b]! - logits[a]!).splice(count);
      bar = top.length === count ? logits[top.at(-1)!]! : bar;
    }
  }
  return top;
}

/** Gives the log probability of any one token. */
export function logProbabilities(logits: Float32Array) {
  const best = logits[likeliest(logits, 1)[0]!]!;
  let sum = 0;
  for (let token = 0; token < logits.length; token++) {
    if (logits[token]! > best - NEGLIGIBLE) {
      sum += Math.exp(logits[token]! - best);
    }
  }
  return (token: number) => logits[token]! - best - Math.log(sum);
}
