import type {Settings} from '@skyperch/server/settings';
import {getBucketTimeouts} from '@skyperch/server/sources/bucketRequest';
import {fetchSource, type SourceResponse} from '@skyperch/server/sources/fetchSource';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const GONE_OR_REPLACED = [404, 412, 416];

/** Where a reply's body starts in its file, and that file's size. A mirror that ignores `Range` sends the file from its start. */
function parseContentRange({status, headers}: SourceResponse, file: SourceFile): {offset: number; size: number} {
  if (status === 200) return {offset: 0, size: Number(headers.get('content-length') ?? file.size)};
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers.get('content-range') ?? '');
  if (status !== 206 || !range) throw new Error(`The bucket answered ${status}`);
  return {offset: Number(range[1]), size: Number(range[2])};
}

async function readSpan(body: AsyncIterable<Uint8Array>, skip: number, length: number): Promise<Uint8Array> {
  const span = new Uint8Array(length);
  let position = -skip;
  for await (const chunk of body) {
    span.set(chunk.subarray(Math.max(-position, 0), length - position), Math.max(position, 0));
    position += chunk.length;
    // Leaving early closes the connection, so a reply of the right length is read to its end.
    if (position > length) break;
    // On a fast link, draining every download in one turn of the event loop would delay API requests by 50 ms or more.
    await yieldToEventLoop();
  }
  if (position < length) throw new Error('The bucket cut its reply short');
  return span;
}

/** One request. Null when the bucket no longer holds this version of the file. */
export function fetchRange(settings: Settings, file: SourceFile, start: number, end: number, signal: AbortSignal): Promise<Uint8Array | null> {
  const headers = {range: `bytes=${start}-${end - 1}`, 'if-match': `"${file.version}"`};
  return fetchSource(settings, {url: file.url, headers, signal, ...getBucketTimeouts(settings)}, async response => {
    if (GONE_OR_REPLACED.includes(response.status)) return null;
    const {offset, size} = parseContentRange(response, file);
    if (size !== file.size) return null;
    if (offset > start) throw new Error(`The response starts at byte ${offset}, after the requested byte ${start}`);
    return readSpan(response.body, start - offset, end - start);
  });
}
