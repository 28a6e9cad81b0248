import type {FileCache} from '@skyperch/app/cache/fileCache';
import {MINUTE} from '@skyperch/domain/time';
import type {Query, QueryClient, QueryState} from '@tanstack/react-query';
import {z} from 'zod';

interface StorageOptions {
  /** Queries whose data can substitute for each other share a name. */
  name: string;
  schema: z.ZodType;
  /** The cache keys that `data` refers to. The data is usable offline if at least one of them is cached. */
  listDependencies?(data: unknown): string[];
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {stored?: StorageOptions};
  }
}

type Snapshot = Pick<QueryState, 'data' | 'dataUpdatedAt'>;

const getCacheKey = ({name}: StorageOptions): string => `query/${name}`;

/**
 * Persists the data of every query that has `meta.stored`. The snapshot is restored at launch and whenever a request fails or is paused.
 * It is not restored while the server responds, so that stale data never shows briefly before fresh data.
 */
export function storeQueries(queryClient: QueryClient, cache: FileCache): void {
  const savedSnapshots = new WeakMap<Query, Snapshot>();
  let hasServerResponded = false;

  function isUsableOffline({state: {data}}: Query, options: StorageOptions): boolean {
    return data !== undefined && (options.listDependencies?.(data).some(cache.has) ?? true);
  }

  function isRecentlySaved(query: Query): boolean {
    const snapshot = savedSnapshots.get(query);
    return snapshot !== undefined && snapshot.data === query.state.data && query.state.dataUpdatedAt - snapshot.dataUpdatedAt < MINUTE;
  }

  function saveSnapshot(query: Query, options: StorageOptions): void {
    // On a weak signal a frame list can arrive without any of its tiles. It must not replace a list whose tiles are cached.
    if (cache.has(getCacheKey(options)) && (isRecentlySaved(query) || !isUsableOffline(query, options))) return;
    const {data, dataUpdatedAt} = query.state;
    savedSnapshots.set(query, {data, dataUpdatedAt});
    void cache.set(getCacheKey(options), JSON.stringify({data, dataUpdatedAt}));
  }

  async function restoreSnapshot(query: Query, options: StorageOptions): Promise<void> {
    if (isUsableOffline(query, options)) return;
    const previousData = query.state.data;
    const text = await cache.get(getCacheKey(options));
    if (text === null || query.state.data !== previousData) return;
    try {
      const snapshot = z.object({data: options.schema, dataUpdatedAt: z.number()}).parse(JSON.parse(text));
      query.setState({...snapshot, isInvalidated: true, status: query.state.error ? 'error' : 'success'});
    } catch {
      await cache.remove(getCacheKey(options));
    }
  }

  queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    const options = query.meta?.stored;
    if (!options || event.type !== 'updated') return;
    const {type} = event.action;
    if (type === 'success') {
      hasServerResponded = true;
      saveSnapshot(query, options);
    } else if (type === 'failed' || type === 'error' || type === 'pause' || (type === 'fetch' && !hasServerResponded)) {
      void restoreSnapshot(query, options);
    }
  });
}
