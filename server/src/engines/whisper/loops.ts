/** How many tokens at the end only say again, twice or more, what came just before them. */
export function repeatedTail(tokens: number[]) {
  let longest = 0;
  for (let period = 1; period * 3 <= tokens.length; period++) {
    let length = 0;
    while (tokens.at(-1 - length) === tokens.at(-1 - length - period)) {
      length++;
    }
    if (length >= 2 * period) {
      longest = Math.max(longest, length);
    }
  }
  return longest;
}
