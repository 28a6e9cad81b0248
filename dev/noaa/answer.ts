import type {Answer} from '@skyperch/dev/noaa/faults';
import {errorDocument, hasBrokenToken, listBucket} from '@skyperch/dev/noaa/listing';
import type {Sky, SkyFile} from '@skyperch/dev/noaa/sky';
import {floorTime, SECOND} from '@skyperch/domain/time';
import type {IncomingHttpHeaders} from 'node:http';

const NO_BODY = new Uint8Array();

export interface SkyRequest {
  method: string;
  address: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
}

/** What a healthy source would say. */
export async function answerRequest(sky: Sky, request: SkyRequest, pageSize?: number): Promise<Answer> {
  const {address, query} = request;
  if (hasBrokenToken(query)) return errorAnswer(400, 'InvalidArgument', 'The continuation token provided is incorrect');
  if (query.get('list-type') === '2') return xmlAnswer(200, await listBucket(sky, address.split('/')[0], query, pageSize));

  const file = (await sky(address, query)).find(candidate => candidate.address === address);
  return file ? fileAnswer(file, request) : errorAnswer(404, 'NoSuchKey', 'The specified key does not exist.');
}

export function errorAnswer(status: number, code: string, message: string): Answer {
  return xmlAnswer(status, errorDocument(code, message));
}

function xmlAnswer(status: number, document: string): Answer {
  return {status, headers: {'content-type': 'application/xml'}, body: Buffer.from(document)};
}

async function fileAnswer(file: SkyFile, {method, headers: asked}: SkyRequest): Promise<Answer> {
  const headers = {etag: file.etag, 'last-modified': new Date(file.modified).toUTCString(), 'accept-ranges': 'bytes'};
  if (asked['if-match'] && !asked['if-match'].includes(file.etag)) return errorAnswer(412, 'PreconditionFailed', 'The file has changed.');
  if (isUnchanged(file, asked)) return {status: 304, headers, body: NO_BODY};

  const range = parseRange(asked.range, file.size);
  const [start, end] = range ?? [0, file.size];
  if (range && start >= end) return errorAnswer(416, 'InvalidRange', 'The requested range is not satisfiable');
  return {
    status: range ? 206 : 200,
    headers: {...headers, 'content-length': end - start, ...(range && {'content-range': `bytes ${start}-${end - 1}/${file.size}`})},
    body: method === 'HEAD' ? NO_BODY : await file.read(start, end),
  };
}

function isUnchanged({etag, modified}: SkyFile, asked: IncomingHttpHeaders): boolean {
  return asked['if-none-match']?.includes(etag) ?? floorTime(modified, SECOND) <= Date.parse(asked['if-modified-since'] ?? '');
}

/** Like S3, this takes a single range and ignores a header with several. */
function parseRange(header: string | undefined, size: number): [start: number, end: number] | undefined {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (first) return [Number(first), last ? Math.min(Number(last) + 1, size) : size];
  return last ? [Math.max(size - Number(last), 0), size] : undefined;
}
