const BATCH_SIZE = 50;

/** Like `Promise.all(items.map(mapItem))`, but yields to the event loop before each batch. */
export async function mapInBatches<Item, Result>(items: Item[], mapItem: (item: Item) => Result | Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await new Promise(resolve => setTimeout(resolve));
    results.push(...(await Promise.all(items.slice(start, start + BATCH_SIZE).map(async item => mapItem(item)))));
  }
  return results;
}
