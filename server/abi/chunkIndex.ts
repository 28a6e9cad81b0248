import type {PixelBox} from '@skyperch/domain/frames';
import type {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';

// h5wasm does not expose chunk addresses. These are the structures of the HDF5 File Format Specification that hold them in NOAA's files:
// a version 2 object header, a version 3 data layout message and a version 1 B-tree.

export interface ChunkIndex {
  rootAddress: number;
  chunkWidth: number;
  chunkHeight: number;
  /** The bytes of the B-tree nodes read so far, by address. */
  nodeCache: Map<number, Buffer>;
}

/** A stored chunk: its first pixel and its byte range. Bit n of `filterMask` is set if filter n was skipped. */
export interface Chunk {
  left: number;
  top: number;
  start: number;
  end: number;
  filterMask: number;
}

const LAYOUT_MESSAGE = 0x08;
const CONTINUATION_MESSAGE = 0x10;
const LAYOUT_VERSION = 3;
const CHUNKED_CLASS = 2;
const HEADER_FLAGS = {sizeWidth: 0x03, creationOrder: 0x04, phaseChange: 0x10, times: 0x20};
const SIGNATURE_BYTES = 4;
const CHECKSUM_BYTES = 4;
const MAX_HEADER_PREFIX_BYTES = 34;
const NODE_HEADER_BYTES = 24;
/** For a two-dimensional dataset: size (4), filter mask (4), row (8), column (8), element offset (8) and child address (8). */
const NODE_ENTRY_BYTES = 40;

function readBytes(file: BlockingFile, address: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  file.read(bytes, address);
  return bytes;
}

function readUint64(bytes: Buffer, offset: number): number {
  return Number(bytes.readBigUInt64LE(offset));
}

function findLayoutMessage(file: BlockingFile, messages: Buffer, messageHeaderBytes: number): Buffer | undefined {
  for (let offset = 0; offset + messageHeaderBytes <= messages.length;) {
    const type = messages[offset];
    const body = messages.subarray(offset + messageHeaderBytes).subarray(0, messages.readUInt16LE(offset + 1));
    offset += messageHeaderBytes + body.length;
    if (type === LAYOUT_MESSAGE) return body;
    if (type !== CONTINUATION_MESSAGE) continue;
    const continuation = readBytes(file, readUint64(body, 0), readUint64(body, 8)).subarray(SIGNATURE_BYTES, -CHECKSUM_BYTES);
    const layout = findLayoutMessage(file, continuation, messageHeaderBytes);
    if (layout) return layout;
  }
  return undefined;
}

/** The chunk index of the two-dimensional dataset whose object header is at `headerAddress`. Undefined if the dataset uses other structures. */
export function findChunkIndex(file: BlockingFile, headerAddress: number): ChunkIndex | undefined {
  const prefix = readBytes(file, headerAddress, MAX_HEADER_PREFIX_BYTES);
  if (prefix.toString('latin1', 0, SIGNATURE_BYTES) !== 'OHDR') return undefined;
  const flags = prefix[5];
  const sizeOffset = 6 + (flags & HEADER_FLAGS.times ? 16 : 0) + (flags & HEADER_FLAGS.phaseChange ? 4 : 0);
  const sizeBytes = 1 << (flags & HEADER_FLAGS.sizeWidth);
  const messages = readBytes(file, headerAddress + sizeOffset + sizeBytes, prefix.readUIntLE(sizeOffset, Math.min(sizeBytes, 4)));

  const layout = findLayoutMessage(file, messages, flags & HEADER_FLAGS.creationOrder ? 6 : 4);
  if (layout?.[0] !== LAYOUT_VERSION || layout[1] !== CHUNKED_CLASS) return undefined;
  return {rootAddress: readUint64(layout, 3), chunkHeight: layout.readUInt32LE(11), chunkWidth: layout.readUInt32LE(15), nodeCache: new Map()};
}

function readNodeBytes(file: BlockingFile, address: number): Buffer {
  const header = readBytes(file, address, NODE_HEADER_BYTES);
  if (header.toString('latin1', 0, SIGNATURE_BYTES) !== 'TREE') throw new DamagedFileError(file.source, `it has no B-tree node at ${address}`);
  return readBytes(file, address, NODE_HEADER_BYTES + header.readUInt16LE(6) * NODE_ENTRY_BYTES);
}

/** In a node above level 0, an entry's `start` is the address of a child node, and its pixel is the first one under that child. */
function readNode(file: BlockingFile, nodeCache: ChunkIndex['nodeCache'], address: number, parentLevel: number): {level: number; entries: Chunk[]} {
  const bytes = nodeCache.get(address) ?? readNodeBytes(file, address);
  nodeCache.set(address, bytes);
  const level = bytes[5];
  if (level >= parentLevel) throw new DamagedFileError(file.source, `its B-tree node at ${address} has level ${level} under a parent of level ${parentLevel}`);
  const entries = Array.from({length: bytes.readUInt16LE(6)}, (_, index) => {
    const entry = bytes.subarray(NODE_HEADER_BYTES + index * NODE_ENTRY_BYTES);
    const start = readUint64(entry, 32);
    return {start, end: start + entry.readUInt32LE(0), filterMask: entry.readUInt32LE(4), top: entry.readUInt32LE(8), left: entry.readUInt32LE(16)};
  });
  return {level, entries};
}

/** The stored chunks that overlap `window`, in row-major order. */
export function listChunks(file: BlockingFile, {rootAddress, chunkWidth, chunkHeight, nodeCache}: ChunkIndex, window: PixelBox): Chunk[] {
  const isAboveWindow = ({top}: Chunk): boolean => top + chunkHeight <= window.top;
  const isBelowWindow = ({top}: Chunk): boolean => top >= window.top + window.height;
  const overlapsColumns = ({left}: Chunk): boolean => left < window.left + window.width && left + chunkWidth > window.left;

  function visitNode(address: number, parentLevel: number): Chunk[] {
    const {level, entries} = readNode(file, nodeCache, address, parentLevel);
    if (level === 0) return entries.filter(chunk => !isAboveWindow(chunk) && !isBelowWindow(chunk) && overlapsColumns(chunk));
    const children = entries.slice(Math.max(entries.findLastIndex(isAboveWindow), 0)).filter(child => !isBelowWindow(child));
    for (const {start} of children) if (!nodeCache.has(start)) file.prefetch(start, start + NODE_HEADER_BYTES);
    return children.flatMap(({start}) => visitNode(start, level));
  }
  return visitNode(rootAddress, Infinity);
}
