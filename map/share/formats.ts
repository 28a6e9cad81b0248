import type {TiledPicture} from '@skyperch/domain/frames';
import type {VideoFrame} from '@skyperch/domain/videoExport';
import {readEmbedded} from '@skyperch/map/embedded';
import {getStepDuration, LAST_STEP_DELAY, type Step} from '@skyperch/map/loop/steps';
import type {ShareResult} from '@skyperch/map/messages/share';
import {encodeJpeg, toBase64} from '@skyperch/map/share/encoding';
import type {GifFrame} from '@skyperch/map/share/gifWorker';
import {createOverlayPatches} from '@skyperch/map/share/overlayPatches';
import type {ShareRenderer} from '@skyperch/map/share/ShareRenderer';

interface Job {
  renderer: ShareRenderer;
  steps: Step[];
  fps: number;
  /** Throws once the share is cancelled. */
  onProgress: (done: number) => void;
}

async function composeStill({renderer, steps: [step]}: Job): Promise<ShareResult> {
  const {canvas} = await renderer.drawFrame(step);
  return {format: 'still', ...renderer.size, pixelRatio: renderer.scale, scanTime: step.scanTime, jpeg: encodeJpeg(canvas)};
}

function addGifFrame(worker: Worker, frame: GifFrame): Promise<Blob | null> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({data}: MessageEvent<Blob | null>) => resolve(data);
    worker.onerror = () => reject(new Error('The GIF could not be encoded.'));
    worker.postMessage(frame, [frame.image.data.buffer]);
  });
}

async function composeGif({renderer, steps, fps, onProgress}: Job): Promise<ShareResult> {
  const script = URL.createObjectURL(new Blob([readEmbedded('gifWorker.js')], {type: 'text/javascript'}));
  let worker: Worker | undefined;
  let encoding: Promise<Blob | null> = Promise.resolve(null);
  try {
    for (const [index, step] of steps.entries()) {
      // Each frame is drawn while the worker encodes the previous one.
      const [context] = await Promise.all([renderer.drawFrame(step), encoding]);
      const image = context.getImageData(0, 0, renderer.size.width, renderer.size.height);
      const isLast = index === steps.length - 1;
      // Created in the same task as its error handler, so that a failure to start is reported.
      worker ??= new Worker(script);
      encoding = addGifFrame(worker, {image, delay: getStepDuration(fps, isLast), isLast});
      onProgress(index + 1);
    }
    return {format: 'gif', gif: await toBase64((await encoding) as Blob)};
  } finally {
    worker?.terminate();
    URL.revokeObjectURL(script);
  }
}

async function composeExportRequest({renderer, steps, fps, onProgress}: Job): Promise<ShareResult> {
  const {width, height} = renderer.size;
  const frames: VideoFrame[] = [];
  let previousOverlay = new ImageData(width, height);
  for (const step of steps) {
    const [firstPane, ...otherPanes] = step.panes.map(pane => pane.frame);
    if (!firstPane) continue;
    const overlay = (await renderer.drawOverlay(step)).getImageData(0, 0, width, height);
    frames.push({...firstPane, otherPanes, overlayPatches: createOverlayPatches(previousOverlay, overlay)});
    previousOverlay = overlay;
    onProgress(frames.length);
  }
  const panes = renderer.paneGrid.panes.map(pane => ({box: renderer.getPaneBox(pane), extent: pane.viewport.extent as TiledPicture['extent']}));
  return {format: 'mp4', exportRequest: {frames, fps, dwellMs: LAST_STEP_DELAY, layout: {width, height, panes}}};
}

export const COMPOSERS = {still: composeStill, gif: composeGif, mp4: composeExportRequest};
