import type {Sky, SkyFile} from '@skyperch/dev/noaa/sky';
import {floorTime, SECOND, toIsoTime} from '@skyperch/domain/time';

const S3_PAGE_SIZE = 1000;

/** One page of S3's ListObjectsV2. */
export async function listBucket(sky: Sky, host: string, query: URLSearchParams, pageSize: number = S3_PAGE_SIZE): Promise<string> {
  const prefix = query.get('prefix') ?? '';
  const token = query.get('continuation-token');
  const after = token ? Buffer.from(token.slice(1), 'base64').toString() : (query.get('start-after') ?? '');
  const maxKeys = Math.min(Number(query.get('max-keys') ?? pageSize), pageSize);

  const entries = new Map<string, SkyFile | 'folder'>();
  for (const file of await sky(`${host}/${prefix}`, query)) {
    if (!file.address.startsWith(`${host}/${prefix}`)) continue;
    const key = file.address.slice(host.length + 1);
    const folder = folderOf(key, prefix, query.get('delimiter'));
    if (folder) entries.set(folder, 'folder');
    else if (!entries.has(key)) entries.set(key, file);
  }

  const remaining = [...entries].filter(([key]) => key > after).sort(([first], [second]) => (first < second ? -1 : 1));
  const page = remaining.slice(0, maxKeys);
  const lastKey = remaining.length > page.length ? page.at(-1)?.[0] : undefined;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">',
    elements({Name: host.split('.')[0], Prefix: prefix, KeyCount: page.length, MaxKeys: maxKeys, IsTruncated: lastKey !== undefined}),
    // S3's tokens hold plus signs, so a client that fails to encode one goes wrong here as it would there.
    lastKey ? elements({NextContinuationToken: `+${Buffer.from(lastKey).toString('base64')}`}) : '',
    ...page.map(([key, entry]) => (entry === 'folder' ? `<CommonPrefixes>${elements({Prefix: key})}</CommonPrefixes>` : contents(key, entry))),
    '</ListBucketResult>',
  ].join('');
}

export function hasBrokenToken(query: URLSearchParams): boolean {
  return query.get('continuation-token')?.startsWith('+') === false;
}

export function errorDocument(code: string, message: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<Error>${elements({Code: code, Message: message})}</Error>`;
}

function folderOf(key: string, prefix: string, delimiter: string | null): string | undefined {
  if (!delimiter || !key.includes(delimiter, prefix.length)) return undefined;
  return key.slice(0, key.indexOf(delimiter, prefix.length) + delimiter.length);
}

function contents(key: string, {modified, etag, size}: SkyFile): string {
  return `<Contents>${elements({Key: key, LastModified: toIsoTime(floorTime(modified, SECOND)), ETag: etag, Size: size, StorageClass: 'STANDARD'})}</Contents>`;
}

function elements(values: Record<string, string | number | boolean>): string {
  return Object.entries(values)
    .map(([name, value]) => `<${name}>${String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;')}</${name}>`)
    .join('');
}
