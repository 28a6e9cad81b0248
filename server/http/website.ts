import fastifyStatic from '@fastify/static';
import {ApiError} from '@skyperch/domain/errors';
import type {Api} from '@skyperch/server/http/api';

const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the exported app. A browser that opens one of the app's own paths gets the app, which routes from there. */
export async function addWebsite(api: Api, folder: string): Promise<void> {
  await api.register(fastifyStatic, {
    root: folder,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => void reply.header('cache-control', CONTENT_HASH.test(path.slice(folder.length)) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  api.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || !request.headers.accept?.includes('text/html')) throw new ApiError('not_found', 'There is no such route.');
    return reply.sendFile('index.html');
  });
}
