/** Uses a photo or a recording, and deletes it however that ends. */
export async function discardAfter<
  Item extends { discard(): Promise<void> },
  Result,
>(item: Item, work: (item: Item) => Promise<Result>) {
  try {
    return await work(item);
  } finally {
    // The result stands; whatever is left behind goes at the next start.
    await item.discard().catch(() => {});
  }
}
