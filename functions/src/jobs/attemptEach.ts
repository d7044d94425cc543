/** One item's failure holds up none of the others, and still fails the run so that it is seen. */
export async function attemptEach<Item>(
  items: Item[],
  attempt: (item: Item) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(items.map(attempt));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
