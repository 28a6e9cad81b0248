import type {TiledPicture} from '@skyperch/domain/frames';
import {readEmbedded} from '@skyperch/map/embedded';
import {getStepDuration, type Step} from '@skyperch/map/loop/steps';
import type {ShareResult} from '@skyperch/map/messages/share';
import {toBase64, toPng} from '@skyperch/map/share/encoding';
import type {GifFrame} from '@skyperch/map/share/gifWorker';
import type {ShareRenderer} from '@skyperch/map/share/ShareRenderer';

interface Job {
  renderer: ShareRenderer;
  steps: Step[];
  fps: number;
  /** Throws once the share is cancelled. */
  onProgress: (done: number) => void;
}

type VideoParts = Extract<ShareResult, {format: 'mp4'}>;

async function composeStill({renderer, steps: [step]}: Job): Promise<ShareResult> {
  const {canvas} = await renderer.drawFrame(step);
  return {format: 'still', ...renderer.size, scanTime: step.scanTime, png: await toPng(canvas)};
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
  let file: Blob | null = null;
  try {
    for (const [index, step] of steps.entries()) {
      const image = (await renderer.drawFrame(step)).getImageData(0, 0, renderer.size.width, renderer.size.height);
      const isLast = index === steps.length - 1;
      // Started only now, so that a failure to start finds someone listening.
      worker ??= new Worker(script);
      file = await addGifFrame(worker, {image, delay: getStepDuration(fps, isLast), isLast});
      onProgress(index + 1);
    }
    return {format: 'gif', ...renderer.size, gif: await toBase64(file as Blob)};
  } finally {
    worker?.terminate();
    URL.revokeObjectURL(script);
  }
}

async function composeVideoParts({renderer, steps, fps, onProgress}: Job): Promise<ShareResult> {
  const overlays: string[] = [];
  const frames: VideoParts['frames'] = [];
  for (const [index, step] of steps.entries()) {
    const {canvas} = await renderer.drawOverlay(step);
    const band = renderer.caption(step);
    const [overlay, caption] = await Promise.all([toPng(canvas), band && toPng(band)]);
    if (!overlays.includes(overlay)) overlays.push(overlay);
    frames.push({scanTime: step.scanTime, duration: getStepDuration(fps, index === steps.length - 1), overlay: overlays.indexOf(overlay), caption});
    onProgress(index + 1);
  }
  const panes = renderer.paneGrid.panes.map(pane => ({box: renderer.getPaneBox(pane), extent: pane.viewport.extent as TiledPicture['extent']}));
  return {format: 'mp4', ...renderer.size, panes, overlays, frames};
}

export const COMPOSERS = {still: composeStill, gif: composeGif, mp4: composeVideoParts};
