import {CACHE_NAME, type CachedFile, type CacheDirectory} from '@skyperch/app/platform/fileCache/cacheDirectory';
import {mapInBatches} from '@skyperch/app/utils/mapInBatches';

const PATH = '/saved-data/';

async function withCache<Result>(work: (cache: Cache) => Promise<Result>): Promise<Result> {
  return work(await caches.open(CACHE_NAME));
}

async function describeEntry(cache: Cache, request: Request): Promise<CachedFile> {
  const headers = (await cache.match(request))?.headers;
  return {name: new URL(request.url).pathname.slice(PATH.length), bytes: Number(headers?.get('content-length') ?? 0), savedAt: Number(headers?.get('saved-at') ?? 0)};
}

export const browserCacheDirectory: CacheDirectory = {
  // Cache Storage runs operations in order, so matching every entry at once would delay the first frame's read.
  list: () => withCache(async cache => mapInBatches([...(await cache.keys())], request => describeEntry(cache, request))),
  read: name => withCache(async cache => (await cache.match(PATH + name))?.text() ?? null),
  write: (name, text) => withCache(cache => cache.put(PATH + name, new Response(text, {headers: {'content-length': String(text.length), 'saved-at': String(Date.now())}}))),
  remove: name => withCache(async cache => void (await cache.delete(PATH + name))),
};
