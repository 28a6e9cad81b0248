import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';

export interface SkyFile {
  /** The public address without its scheme, such as `api.weather.gov/alerts/active`. */
  address: string;
  size: number;
  modified: number;
  etag: string;
  /** The bytes from `start` up to, but not including, `end`. */
  read: (start: number, end: number) => Promise<Uint8Array>;
}

/**
 * What the agencies publish. It is asked with a file's whole address, or with the prefix of a listing,
 * and may answer with more files than match: the server picks among them.
 */
export type Sky = (prefix: string, query: URLSearchParams) => SkyFile[] | Promise<SkyFile[]>;

export interface MemorySky extends Sky {
  put: (address: string, body: Uint8Array | string, modified?: number) => void;
  remove: (address: string) => void;
}

/** Where two skies hold the same address, the first wins. */
export function combineSkies(...skies: Sky[]): Sky {
  return async (prefix, query) => (await Promise.all(skies.map(async sky => sky(prefix, query)))).flat();
}

/** Starts empty, and takes files while the server runs. */
export function memorySky(): MemorySky {
  const files = new Map<string, SkyFile>();
  const sky: MemorySky = () => [...files.values()];
  sky.put = (address, body, modified) => void files.set(address, memoryFile(address, body, modified));
  sky.remove = address => void files.delete(address);
  return sky;
}

export function memoryFile(address: string, body: Uint8Array | string, modified: number = Date.now()): SkyFile {
  const bytes = typeof body === 'string' ? Buffer.from(body) : body;
  return {address, size: bytes.length, modified, etag: etagOf(bytes), read: (start, end) => Promise.resolve(bytes.subarray(start, end))};
}

export function etagOf(content: Uint8Array | string): string {
  return `"${createHash('md5').update(content).digest('hex')}"`;
}

export async function readFileRange(path: string, start: number, end: number): Promise<Uint8Array> {
  return end > start ? buffer(createReadStream(path, {start, end: end - 1, highWaterMark: end - start})) : new Uint8Array();
}
