import type {FileCache} from '@skyperch/app/cache/fileCache';
import {MINUTE} from '@skyperch/domain/time';
import type {Query, QueryClient, QueryState} from '@tanstack/react-query';
import {z} from 'zod';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's newest data on the device. Queries that can stand in for each other share a name. */
      stored?: {name: string; schema: z.ZodType};
    };
  }
}

type Copy = Pick<QueryState, 'data' | 'dataUpdatedAt'>;

/**
 * Saves the data of every query that has `meta.stored`. The saved copy stands in at launch and whenever a request fails or waits for a network.
 * While the server is answering it does not, so that old data never flashes up ahead of new.
 */
export function storeQueries(queryClient: QueryClient, cache: FileCache): void {
  const lastSaved = new WeakMap<Query, Copy>();
  let serverHasAnswered = false;

  function save(query: Query, key: string): void {
    const {data, dataUpdatedAt} = query.state;
    const last = lastSaved.get(query);
    if (last && last.data === data && dataUpdatedAt - last.dataUpdatedAt < MINUTE) return;
    lastSaved.set(query, {data, dataUpdatedAt});
    void cache.set(key, JSON.stringify({data, dataUpdatedAt}));
  }

  async function restore(query: Query, key: string, schema: z.ZodType): Promise<void> {
    const text = query.state.data === undefined ? await cache.get(key) : null;
    if (text === null || query.state.data !== undefined) return;
    try {
      const copy = z.object({data: schema, dataUpdatedAt: z.number()}).parse(JSON.parse(text));
      query.setState({...copy, isInvalidated: true, status: query.state.error ? 'error' : 'success'});
    } catch {
      await cache.remove(key);
    }
  }

  queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    const stored = query.meta?.stored;
    if (!stored || event.type !== 'updated') return;
    const key = `query/${stored.name}`;
    const {type} = event.action;
    if (type === 'success') {
      serverHasAnswered = true;
      save(query, key);
    } else if (type === 'failed' || type === 'error' || type === 'pause' || (type === 'fetch' && !serverHasAnswered)) {
      void restore(query, key, stored.schema);
    }
  });
}
