import {openFileCache} from '@skyperch/app/cache/fileCache';
import {storeQueries} from '@skyperch/app/cache/storedQueries';
import {createLog} from '@skyperch/app/utils/log';
import {createMemoryDirectory} from '@skyperch/dev-app/testing/testDevice';
import {QueryClient} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {z} from 'zod';

const queryKey = ['tileUrls'];
const meta = {stored: {name: 'tileUrls', schema: z.array(z.string()), listDependencies: urls => urls}};

let cache;

function createClient() {
  const client = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  storeQueries(client, cache);
  return client;
}

const resolveQuery = (client, data) => client.fetchQuery({queryKey, meta, queryFn: () => data});
const rejectQuery = client => client.prefetchQuery({queryKey, meta, queryFn: () => Promise.reject(new Error('offline'))});

beforeEach(async () => {
  cache = openFileCache(createMemoryDirectory(), createLog('fatal'));
  await cache.set('cached-tile', 'bytes');
  await resolveQuery(createClient(), ['cached-tile']);
  await waitFor(() => expect(cache.has('query/tileUrls')).toBe(true));
});

test('a failed query gets the data of the previous launch', async () => {
  const client = createClient();
  await rejectQuery(client);

  await waitFor(() => expect(client.getQueryData(queryKey)).toEqual(['cached-tile']));
});

test('data with no cached dependency gives way to the snapshot when the connection drops', async () => {
  const client = createClient();
  await resolveQuery(client, ['uncached-tile']);
  await rejectQuery(client);

  await waitFor(() => expect(client.getQueryData(queryKey)).toEqual(['cached-tile']));
});

test('data with a cached dependency replaces the snapshot', async () => {
  await resolveQuery(createClient(), ['cached-tile', 'uncached-tile']);

  await waitFor(async () => expect(await cache.get('query/tileUrls')).toContain('uncached-tile'));
});

test('a snapshot that fails its schema is deleted', async () => {
  await cache.set('query/tileUrls', JSON.stringify({data: 42, dataUpdatedAt: 0}));
  await rejectQuery(createClient());

  await waitFor(() => expect(cache.has('query/tileUrls')).toBe(false));
});
