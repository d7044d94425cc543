// Hundreds of transactions opened together wait on each other until some expire.
const AT_ONCE = 20;

/** One item's failure holds up none of the others, and still fails the run so that it is seen. */
export async function attemptEach<Item>(
  items: Item[],
  attempt: (item: Item) => Promise<void>,
): Promise<void> {
  const results: PromiseSettledResult<void>[] = [];
  for (let start = 0; start < items.length; start += AT_ONCE) {
    results.push(...(await Promise.allSettled(items.slice(start, start + AT_ONCE).map(attempt))));
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
