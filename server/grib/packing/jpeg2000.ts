import {GribError} from '@skyperch/server/grib/gribError';
import {createRequire} from 'node:module';

interface J2KDecoder {
  getEncodedBuffer: (byteCount: number) => Uint8Array;
  decode: () => void;
  getDecodedBuffer: () => Uint8ClampedArray;
  delete: () => void;
}

interface OpenJpeg {
  J2KDecoder: new () => J2KDecoder;
}

type CreateOpenJpeg = (options: Record<'print' | 'printErr', (line: string) => void>) => Promise<OpenJpeg>;

// The package is CommonJS and ships no type declarations.
const createOpenJpeg = createRequire(import.meta.url)('@cornerstonejs/codec-openjpeg/decodewasmjs') as CreateOpenJpeg;

const SOC_AND_SIZ_MARKERS = 0xff4fff51;
const EOC_MARKER = 0xffd9;
const SIZ_END = 45;
const MAX_BIT_DEPTH = 16;

let openJpeg: Promise<OpenJpeg> | undefined;
/** OpenJPEG reports failures only through its log. */
let loggedErrors: string[] = [];

function collectError(line: string): void {
  if (line.includes('[ERROR]')) loggedErrors.push(line);
}

/** Validates the SIZ segment, from which the decoder sizes its allocations, and returns the bit depth. */
function readBitDepth(codestream: Buffer, valueCount: number): number {
  if (codestream.length < SIZ_END || codestream.readUInt32BE() !== SOC_AND_SIZ_MARKERS) throw new GribError('the JPEG2000 header is missing');
  if (codestream.readUInt16BE(codestream.length - 2) !== EOC_MARKER) throw new GribError('the JPEG2000 codestream is truncated');
  const [width, height, left, top, tileWidth, tileHeight] = [8, 12, 16, 20, 24, 28].map(offset => codestream.readUInt32BE(offset));
  if (width * height !== valueCount || left !== 0 || top !== 0) throw new GribError(`a JPEG2000 image of ${width} × ${height} does not match value count ${valueCount}`);
  if (tileWidth < width || tileHeight < height) throw new GribError('tiled JPEG2000 is not supported');

  const componentCount = codestream.readUInt16BE(40);
  const [precision, columnSubsampling, rowSubsampling] = codestream.subarray(42);
  if (componentCount !== 1 || columnSubsampling !== 1 || rowSubsampling !== 1) throw new GribError('the JPEG2000 image must have one component without subsampling');
  if (precision >= MAX_BIT_DEPTH) throw new GribError(`JPEG2000 samples must be unsigned and at most ${MAX_BIT_DEPTH} bits`);
  return precision + 1;
}

async function decodeCodestream(codestream: Buffer): Promise<ArrayBuffer> {
  openJpeg ??= createOpenJpeg({print: collectError, printErr: collectError});
  const decoder = new (await openJpeg).J2KDecoder();
  loggedErrors = [];
  let samples = new ArrayBuffer(0);
  try {
    decoder.getEncodedBuffer(codestream.length).set(codestream);
    decoder.decode();
    samples = decoder.getDecodedBuffer().slice().buffer;
    decoder.delete();
  } catch (error) {
    loggedErrors.push(String(error));
  }
  if (loggedErrors.length === 0) return samples;

  // A failed decode can leak or corrupt the WebAssembly heap, so the next call gets a new instance.
  openJpeg = undefined;
  throw new GribError(`the JPEG2000 data does not decode (${loggedErrors[0]})`);
}

export async function unpackJpeg2000(codestream: Buffer, valueCount: number): Promise<Uint8Array | Uint16Array> {
  const bitDepth = readBitDepth(codestream, valueCount);
  const samples = await decodeCodestream(codestream);
  const values = bitDepth > 8 ? new Uint16Array(samples) : new Uint8Array(samples);
  if (values.length !== valueCount) throw new GribError(`the JPEG2000 data holds ${values.length} of ${valueCount} values`);
  return values;
}
