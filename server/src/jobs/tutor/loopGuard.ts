/** In characters. Shorter repeats are drills and emphasis: "very, very, very good". */
const SHORTEST_LOOP = 80;
const RULED_LINE = /^[-:| ]+$/;

/**
 * Watches a growing reply. Streamed text cannot be taken back, so words that
 * repeat earlier ones are unsettled until they either go their own way or turn
 * out to be a loop.
 */
export function createLoopGuard() {
  let settledLength = 0;
  let lastLength = 0;

  return (reply: string) => {
    // The items of a looping list differ only in their numbers.
    const text = reply.replace(/\d/g, '0');
    const repeatsFrom = (start: number) =>
      text.indexOf(text.slice(start)) < start;
    settledLength =
      [settledLength, lastLength].find(repeatsFrom) ?? text.length;
    lastLength = text.length;

    const repeat = text.slice(settledLength);
    const period = settledLength - text.lastIndexOf(repeat, settledLength - 1);
    return {
      settled: reply.slice(0, settledLength),
      // A correction may say a sentence twice; a third time in a row is a loop.
      isLoop:
        repeat.length >= Math.max(SHORTEST_LOOP, 2 * period) &&
        !RULED_LINE.test(repeat),
    };
  };
}
