import {clamp} from '@skyperch/domain/numbers';
import {HOUR, SECOND} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import {fetchSource, type SourceResponse} from '@skyperch/server/sources/fetchSource';
import {LRUCache} from 'lru-cache';

/** For a reply, and for what it unpacks to. The largest real ones are a few megabytes. */
export const MOST_FEED_BYTES = 32 * 1024 * 1024;
const LEAST_PAUSE = 30 * SECOND;

export type Download = (address: string, signal?: AbortSignal) => Promise<Buffer>;

interface KeptReply {
  body: Buffer;
  conditions: Record<string, string>;
}

class MissingFileError extends Error {}

/** For `catch`, where a file may rightly not exist. */
export function allowMissing(error: unknown): undefined {
  if (!(error instanceof MissingFileError)) throw error;
}

async function bufferResponse(response: SourceResponse, address: string): Promise<Omit<SourceResponse, 'body'> & {body: Buffer}> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MOST_FEED_BYTES) throw new Error(`${address} is larger than ${MOST_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return {...response, body: Buffer.concat(chunks)};
}

function conditionsFrom(headers: Headers): Record<string, string> {
  const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
  return {...(etag && {'if-none-match': etag}), ...(modified && {'if-modified-since': modified})};
}

/** Asks only for what has changed, and leaves a host alone for as long as it asks. */
export function createDownload({settings, clock}: Pick<ServerContext, 'settings' | 'clock'>): Download {
  const kept = new LRUCache<string, KeptReply>({maxSize: 2 * MOST_FEED_BYTES, sizeCalculation: ({body}, address) => body.length + address.length});
  const pausedUntil = new Map<string, number>();

  return async (address, signal) => {
    // By service and not by host, so that a limit reached on zone shapes does not stop the warnings.
    const service = address.split('/').slice(2, 4).join('/');
    if (clock.now() < (pausedUntil.get(service) ?? 0)) throw new Error(`${service} asked for a pause`);

    const previous = kept.get(address);
    const {body, ...response} = await fetchSource(settings, {url: address, signal, headers: previous?.conditions}, streamed => bufferResponse(streamed, address));
    if (response.status === 304 && previous) return previous.body;
    if (response.status === 429) pausedUntil.set(service, clock.now() + clamp(Number(response.headers.get('retry-after')) * SECOND || 0, LEAST_PAUSE, HOUR));
    if (response.status === 404) throw new MissingFileError(`${address} does not exist`);
    if (!response.ok) throw new Error(`${address} answered ${response.status}`);
    if (body.length === 0 && response.status !== 204) throw new Error(`${address} answered with nothing`);
    kept.set(address, {body, conditions: conditionsFrom(response.headers)});
    return body;
  };
}
