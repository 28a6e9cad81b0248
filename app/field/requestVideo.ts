import type {Composition} from '@skyperch/app/field/pageRequests';
import type {JobControls} from '@skyperch/app/field/useShareJob';
import type {ApiClient} from '@skyperch/app/network/apiClient';
import {MINUTE} from '@skyperch/domain/time';
import {MAX_EXPORT_BODY_BYTES} from '@skyperch/domain/videoExport';
import type {AxiosProgressEvent} from 'axios';
import {z} from 'zod';

/** Covers the upload and the download on a weak signal. */
const EXPORT_TIMEOUT = 10 * MINUTE;

/** An MP4 starts with a box of type `ftyp`. The check rejects a captive portal's page, which also has status 200. */
const mp4Schema = z
  .instanceof(ArrayBuffer)
  .transform(buffer => new Uint8Array(buffer))
  .refine(bytes => String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp');

/** Posts the page's composition to `POST /export`, and returns the MP4. */
export function requestVideo(api: ApiClient, {exportRequest}: Composition<'mp4'>, {signal, reportProgress}: JobControls): Promise<Uint8Array<ArrayBuffer>> {
  const patchBytes = exportRequest.frames.flatMap(frame => frame.overlayPatches).reduce((sum, patch) => sum + patch.image.length, 0);
  if (patchBytes > MAX_EXPORT_BODY_BYTES) throw new Error('This video is too large to make. Use fewer frames or layers, or share a GIF.');

  function reportUpload({progress = 0}: AxiosProgressEvent): void {
    reportProgress(progress < 1 ? {label: 'Sending the layers', fraction: progress} : {label: 'Encoding the video'});
  }

  reportProgress({label: 'Sending the layers', fraction: 0});
  return api.request(mp4Schema, {
    method: 'POST',
    url: '/export',
    data: exportRequest,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT,
    signal,
    onUploadProgress: reportUpload,
    onDownloadProgress: ({progress}) => reportProgress({label: 'Receiving the video', fraction: progress}),
  });
}
