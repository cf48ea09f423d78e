/** Up to `count` of the items, in random order. */
export function sample<T>(
  items: readonly T[],
  count: number,
  random: () => number,
) {
  const pool = [...items];
  const drawn: T[] = [];
  while (drawn.length < count && pool.length > 0) {
    drawn.push(...pool.splice(Math.floor(random() * pool.length), 1));
  }
  return drawn;
}
