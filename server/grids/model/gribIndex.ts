import type {ByteRange} from '@skyperch/server/sources/sourceFile';

/** For example `12.1:734576:d=2023120100:UGRD:100 mb:anl:`. */
const LINE_PATTERN = /^\s*[\d.]+:(\d+):d=\d+:([^:]+):([^:]+):/gm;

/** Keyed by name and level, such as `UGRD:100 mb`. */
export type GribIndex = Map<string, ByteRange>;

/** Parses a wgrib2 `.idx` inventory. Fields of one message share an offset, so a range ends at the next larger offset. */
export function parseGribIndex(text: string, fileSize: number): GribIndex {
  const entries = [...text.matchAll(LINE_PATTERN)].map(([, offset, name, level]) => ({key: `${name}:${level}`, start: Number(offset)}));
  const offsets = entries.map(({start}) => start).sort((first, second) => first - second);
  return new Map(entries.map(({key, start}) => [key, {start, end: offsets.find(offset => offset > start) ?? fileSize}]));
}

/** The isobaric levels in hPa that have every field of `names`, highest pressure first. */
export function listPressureLevels(index: GribIndex, names: string[]): number[] {
  const levels = new Set([...index.keys()].flatMap(key => /:(\d+) mb$/.exec(key)?.[1] ?? []).map(Number));
  return [...levels].filter(level => names.every(name => index.has(`${name}:${level} mb`))).sort((first, second) => second - first);
}
