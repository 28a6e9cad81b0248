import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import {exportRequestSchema, MAX_EXPORT_BODY_BYTES, type ExportRequest} from '@skyperch/domain/videoExport';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import {createAdmissionHook} from '@skyperch/server/export/admission';
import {authorizeFrames, requireGrant} from '@skyperch/server/export/authorization';
import {composeFrames, createDefaultLayout} from '@skyperch/server/export/composeFrames';
import {encodeMp4} from '@skyperch/server/export/encodeMp4';
import type {ReadTile} from '@skyperch/server/export/paneImagery';
import type {Api} from '@skyperch/server/http/api';
import {askerOf} from '@skyperch/server/tiles/tileRoute';
import type {TileStore} from '@skyperch/server/tiles/tileStore';
import {setMaxListeners} from 'node:events';
import PQueue from 'p-queue';

/** `POST /export`: encodes a list of frames as an MP4. */
export function createExport(context: Pick<ServerContext, 'settings' | 'clock'>, tileStore: Pick<TileStore, 'get'>): Capability {
  const {settings} = context;
  const queue = new PQueue({concurrency: settings.CONCURRENT_EXPORTS});

  function createVideo({frames, fps, dwellMs, layout = createDefaultLayout(frames[0])}: ExportRequest, caller: string, signal: AbortSignal): Promise<Buffer> {
    const readTile: ReadTile = (image, tileIndex) => tileStore.get({...requireGrant(settings, image), ...tileIndex}, {caller, signal});
    const rawFrames = composeFrames({frames, layout, readTile});
    return encodeMp4(rawFrames, {ffmpegPath: settings.FFMPEG_PATH, width: layout.width, height: layout.height, fps, dwellMs, signal});
  }

  function addRoutes(api: Api): void {
    const schema = {summary: 'An H.264 MP4 of the listed frames', body: exportRequestSchema};
    const onRequest = createAdmissionHook(settings.MAX_OPEN_EXPORTS);

    api.post('/export', {schema, onRequest, bodyLimit: MAX_EXPORT_BODY_BYTES, compress: false}, async (request, reply) => {
      const {tier} = await request.caller();
      authorizeFrames(context, request.body.frames, tier);

      const {caller, signal: disconnectSignal} = askerOf(reply);
      const timeoutSignal = AbortSignal.timeout(settings.EXPORT_TIMEOUT_SECONDS * SECOND);
      const signal = AbortSignal.any([disconnectSignal, timeoutSignal]);
      // Each tile that is waiting for a render adds a listener.
      setMaxListeners(Infinity, signal);
      try {
        const video = await queue.add(() => createVideo(request.body, caller, signal), {signal});
        reply.type('video/mp4').header('cache-control', 'no-store');
        return video;
      } catch (error) {
        if (timeoutSignal.aborted) throw new ApiError('busy', 'The video took too long to make. Try again, or use fewer frames.');
        if (disconnectSignal.aborted) throw new ApiError('invalid_request', 'The client closed the connection.');
        throw error;
      }
    });
  }

  return {addRoutes};
}
