// Marker codes and segment layouts are those of ITU-T T.81, annex B.
const START_OF_FRAME = 0xffc0;
const START_OF_SCAN = 0xffda;
const DEFINE_RESTART_INTERVAL = 0xffdd;
const FIRST_RESTART = 0xffd0;
const RESTART_MARKER_COUNT = 8;
const END_OF_IMAGE = 0xffd9;
const MARKER_BYTES = 2;
const FRAME_HEIGHT_OFFSET = 5;

/** The side, in pixels, of a minimum coded unit with 4:2:0 chroma subsampling. */
export const MCU_SIZE = 16;

function encodeWords(...words: number[]): Buffer {
  return Buffer.from(words.flatMap(word => [word >> 8, word & 0xff]));
}

function getSegmentEnd(jpeg: Buffer, offset: number): number {
  return offset + MARKER_BYTES + jpeg.readUInt16BE(offset + MARKER_BYTES);
}

function findSegment(jpeg: Buffer, marker: number): number {
  let offset = MARKER_BYTES;
  while (jpeg.readUInt16BE(offset) !== marker) offset = getSegmentEnd(jpeg, offset);
  return offset;
}

function getScanData(jpeg: Buffer): Buffer {
  return jpeg.subarray(getSegmentEnd(jpeg, findSegment(jpeg, START_OF_SCAN)), -MARKER_BYTES);
}

/**
 * Stacks baseline JPEGs into one without re-encoding: each strip becomes one restart interval.
 * The strips must share their tables, and all but the last must be `stripHeight` high, a multiple of `MCU_SIZE`.
 */
export function joinJpegStrips([firstStrip, ...otherStrips]: Buffer[], {width, height, stripHeight}: {width: number; height: number; stripHeight: number}): Buffer {
  const scanOffset = findSegment(firstStrip, START_OF_SCAN);
  const unitsPerStrip = Math.ceil(width / MCU_SIZE) * (stripHeight / MCU_SIZE);
  const jpeg = Buffer.concat([
    firstStrip.subarray(0, scanOffset),
    encodeWords(DEFINE_RESTART_INTERVAL, 4, unitsPerStrip),
    firstStrip.subarray(scanOffset, -MARKER_BYTES),
    ...otherStrips.flatMap((strip, index) => [encodeWords(FIRST_RESTART + (index % RESTART_MARKER_COUNT)), getScanData(strip)]),
    encodeWords(END_OF_IMAGE),
  ]);
  jpeg.writeUInt16BE(height, findSegment(jpeg, START_OF_FRAME) + FRAME_HEIGHT_OFFSET);
  return jpeg;
}
