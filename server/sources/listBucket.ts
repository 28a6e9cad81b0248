import type {Settings} from '@skyperch/server/settings';
import {getBucketTimeouts, versionOfTag, withRetries} from '@skyperch/server/sources/bucketRequest';
import {fetchSource} from '@skyperch/server/sources/fetchSource';
import {text} from 'node:stream/consumers';

export interface BucketObject {
  key: string;
  size: number;
  version: string;
}

// A listing is flat, and a long loop needs a hundred full pages at once: an XML parser would hold up every other request for seconds.
function textOf(xml: string, tag: string): string {
  const start = xml.indexOf(`<${tag}>`);
  return start < 0 ? '' : xml.slice(start + tag.length + 2, xml.indexOf(`</${tag}>`, start));
}

function objectsOf(page: string): BucketObject[] {
  const [, ...entries] = page.split('<Contents>');
  return entries.map(entry => ({key: textOf(entry, 'Key'), size: Number(textOf(entry, 'Size')), version: versionOfTag(textOf(entry, 'ETag'))}));
}

function fetchPage(settings: Settings, url: string, signal: AbortSignal): Promise<string> {
  return fetchSource(settings, {url, signal, ...getBucketTimeouts(settings)}, async ({ok, status, body}) => {
    const page = await text(body);
    if (!ok || !page.includes('</ListBucketResult>')) throw new Error(`The response with status ${status} has no complete ListBucketResult`);
    return page;
  });
}

export async function listBucket(settings: Settings, host: string, prefix: string, signal: AbortSignal): Promise<BucketObject[]> {
  const query = new URLSearchParams({'list-type': '2', prefix});
  const objects: BucketObject[] = [];
  for (;;) {
    const page = await withRetries(() => fetchPage(settings, `https://${host}/?${query}`, signal), signal);
    objects.push(...objectsOf(page));
    const token = textOf(page, 'NextContinuationToken');
    if (!token) return objects;
    query.set('continuation-token', token);
  }
}
