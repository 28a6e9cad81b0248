import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import type {RawFrame} from '@skyperch/server/export/composeFrames';
import {execa} from 'execa';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';

interface EncoderOptions {
  ffmpegPath: string;
  width: number;
  height: number;
  fps: number;
  dwellMs: number;
  signal: AbortSignal;
}

/** ffmpeg reads both layers from stdin as one image of double height: the imagery above the overlay. */
async function* stackLayers(frames: AsyncIterable<RawFrame>): AsyncGenerator<Buffer> {
  for await (const {imagery, overlay} of frames) {
    yield imagery;
    yield overlay;
  }
}

function buildArguments({width, height, fps, dwellMs}: EncoderOptions, outputPath: string): string[] {
  // The dwell repeats the last frame, because some messaging apps mishandle a variable frame rate.
  const dwellFrameCount = Math.round((dwellMs * fps) / SECOND);
  const filterGraph = [
    `tpad=stop_mode=clone:stop=${dwellFrameCount},split[upper][lower]`,
    `[upper]crop=${width}:${height}:0:0,format=rgb24[imagery]`,
    `[lower]crop=${width}:${height}:0:${height}[overlay]`,
    '[imagery][overlay]overlay=format=rgb,scale=out_color_matrix=bt709,format=yuv420p',
  ].join(';');
  return [
    ['-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${2 * height}`, '-framerate', `${fps}`, '-i', 'pipe:0'],
    ['-filter_complex', filterGraph],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '4M', '-bufsize', '8M', '-threads', '2'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    ['-movflags', '+faststart', outputPath],
  ].flat();
}

async function runFfmpeg(frames: AsyncIterable<RawFrame>, options: EncoderOptions, outputPath: string): Promise<void> {
  const ffmpeg = execa(options.ffmpegPath, buildArguments(options, outputPath), {cancelSignal: options.signal, killSignal: 'SIGKILL', reject: false});
  // If the input fails, `pipeline` closes stdin and ffmpeg exits.
  const [input] = await Promise.allSettled([pipeline(stackLayers(frames), ffmpeg.stdin)]);
  const result = await ffmpeg;

  if (result.code === 'ENOENT') throw new ApiError('source_unavailable', 'This server can’t make videos because ffmpeg isn’t installed. Share a GIF instead.');
  if (input.status === 'rejected' && input.reason instanceof ApiError) throw input.reason;
  if (input.status === 'rejected') throw new Error(`Writing frames to ffmpeg failed. stderr: ${result.stderr}`, {cause: input.reason});
  if (result.failed) throw new Error(result.message);
}

/** Returns the bytes of an H.264 MP4. The output goes through a file because `faststart` needs to seek. */
export async function encodeMp4(frames: AsyncIterable<RawFrame>, options: EncoderOptions): Promise<Buffer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'skyperch-export-'));
  try {
    const outputPath = join(outputDirectory, 'video.mp4');
    await runFfmpeg(frames, options, outputPath);
    return await readFile(outputPath);
  } finally {
    await rm(outputDirectory, {recursive: true, force: true});
  }
}
