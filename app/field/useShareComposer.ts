import {composeShare, type Composition, type ShareFormat} from '@skyperch/app/field/pageRequests';
import {requestVideo} from '@skyperch/app/field/requestVideo';
import {createShareCaption, formatFileStem} from '@skyperch/app/field/shareCaption';
import type {JobControls} from '@skyperch/app/field/useShareJob';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {ShareOptions} from '@skyperch/map/messages/share';

/** The page's picture of one frame, and the text to lay out under it. */
export type CaptionedStill = Composition<'still'> & {title: string; timeLine: string};

/** Resolves to a JPEG in base64. */
export type CaptureStill = (still: CaptionedStill) => Promise<string>;

export interface ShareComposer {
  title: string;
  withDrawings: boolean;
  composePreview: (format: ShareFormat, signal: AbortSignal) => Promise<Composition<'still'>>;
  createFile: Record<ShareFormat, (controls: JobControls) => Promise<ShareFile>>;
}

/** Turns what the Viewer shows into a file of each format. */
export function useShareComposer(withDrawings: boolean, captureStill: CaptureStill): ShareComposer {
  const {api, dataBadge, viewer} = useRuntime();
  const choices = useAllowedChoices();
  const loops = useLoops();
  const {frames} = loops[0];
  // While a new product loads, the map still shows the frames of the previous one.
  const panes = choices.panes.map((pane, index) => ({...pane, productId: loops.at(index)?.frames.at(0)?.productId ?? pane.productId}));
  const subject = {...choices, panes};
  const {title, paneNames, formatTimeLine} = createShareCaption(subject, dataBadge);

  function getPageOptions(): Omit<ShareOptions, 'format'> {
    const times = Object.fromEntries(frames.map(({scanTime}) => [scanTime, formatTimeLine(scanTime)]));
    return {withDrawings, paneNames, caption: {title, times}};
  }

  function composePreview(format: ShareFormat, signal: AbortSignal): Promise<Composition<'still'>> {
    return composeShare(viewer.map, {...getPageOptions(), format: 'still', previewOf: format}, {signal});
  }

  function composeLoop<Format extends ShareFormat>(format: Format, {signal, reportProgress}: JobControls): Promise<Composition<Format>> {
    function onProgress(completedCount: number, totalCount: number): void {
      reportProgress({label: `Drawing frame ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`, fraction: completedCount / totalCount});
    }
    return composeShare(viewer.map, {...getPageOptions(), format}, {signal, onProgress});
  }

  function getLoopFileStem(): string {
    return formatFileStem(subject, frames[frames.length - 1].scanTime);
  }

  async function createStill({signal, reportProgress}: JobControls): Promise<ShareFile> {
    reportProgress({label: 'Drawing the picture'});
    const still = await composeShare(viewer.map, {format: 'still', withDrawings, paneNames, caption: null}, {signal});
    const content = await captureStill({...still, title, timeLine: formatTimeLine(still.scanTime)});
    return {name: `${formatFileStem(subject, still.scanTime)}.jpg`, mimeType: 'image/jpeg', content};
  }

  async function createGif(controls: JobControls): Promise<ShareFile> {
    const {gif} = await composeLoop('gif', controls);
    return {name: `${getLoopFileStem()}.gif`, mimeType: 'image/gif', content: gif};
  }

  async function createVideo(controls: JobControls): Promise<ShareFile> {
    const content = await requestVideo(api, await composeLoop('mp4', controls), controls);
    return {name: `${getLoopFileStem()}.mp4`, mimeType: 'video/mp4', content};
  }

  return {title, withDrawings, composePreview, createFile: {still: createStill, gif: createGif, mp4: createVideo}};
}
