import {SECOND} from '@skyperch/domain/time';
import {execFileSync, spawnSync} from 'node:child_process';
import sharp from 'sharp';
import {z} from 'zod';

export type Rgb = [red: number, green: number, blue: number];

export interface DecodedAnimation {
  codec: string;
  width: number;
  height: number;
  /** RGB pixels in row-major order. */
  frames: Buffer[];
  frameDurationsMs: number[];
}

/** False where ffmpeg is missing, except in CI, which installs it and must fail without it. */
export const SHOULD_TEST_MP4 = Boolean(process.env.CI) || spawnSync('ffmpeg', ['-version']).status === 0;

const probeSchema = z.object({
  streams: z.tuple([z.object({codec_name: z.string(), width: z.int(), height: z.int()})]),
  packets: z.array(z.object({duration_time: z.coerce.number()})),
});

function splitFrames(pixels: Buffer, width: number, height: number): Buffer[] {
  const frameBytes = width * height * 3;
  return Array.from({length: pixels.length / frameBytes}, (_, index) => pixels.subarray(index * frameBytes, (index + 1) * frameBytes));
}

export function decodeMp4(input: Buffer): DecodedAnimation {
  const probeOutput = execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_streams', '-show_packets', 'pipe:0'], {input, encoding: 'utf8'});
  const {streams, packets} = probeSchema.parse(JSON.parse(probeOutput));
  const {codec_name: codec, width, height} = streams[0];
  const pixels = execFileSync('ffmpeg', ['-v', 'error', '-i', 'pipe:0', '-f', 'rawvideo', '-pix_fmt', 'rgb24', 'pipe:1'], {input, maxBuffer: Infinity});
  return {codec, width, height, frames: splitFrames(pixels, width, height), frameDurationsMs: packets.map(packet => Math.round(packet.duration_time * SECOND))};
}

export async function decodeGif(input: Buffer): Promise<DecodedAnimation> {
  const image = sharp(input, {animated: true});
  const {format, width, height, pageHeight = height, delay = []} = await image.metadata();
  const pixels = await image.removeAlpha().raw().toBuffer();
  return {codec: format, width, height: pageHeight, frames: splitFrames(pixels, width, pageHeight), frameDurationsMs: delay};
}

export function getPixel({frames, width}: DecodedAnimation, frameIndex: number, x: number, y: number): Rgb {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
  const frame = frames[frameIndex];
  return [frame[offset], frame[offset + 1], frame[offset + 2]];
}

/** The largest difference in any channel, from 0 to 255. */
export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])));
}
