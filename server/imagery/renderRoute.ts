import {ApiError} from '@skyperch/domain/errors';
import {bboxTextSchema} from '@skyperch/domain/geo/coordinates';
import {instantSchema} from '@skyperch/domain/time';
import {customView} from '@skyperch/domain/views/catalog';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import {createScanQuery, type LoopChoice} from '@skyperch/server/imagery/frames/listFrames';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {getJobFiles, readBestAtmosphere} from '@skyperch/server/imagery/parallax';
import {colorTableParameter, flagParameter, productParameter, requireInArchive, requireInSight, satelliteParameter} from '@skyperch/server/imagery/queries';
import {findScanNear, type Scan} from '@skyperch/server/imagery/scans';
import {sectorsOfView} from '@skyperch/server/imagery/sectors';
import {mercatorGrid} from '@skyperch/server/render/viewGrid';
import {askerOf} from '@skyperch/server/tiles/tileRoute';
import {z} from 'zod';

const renderQuerySchema = z.object({
  bbox: bboxTextSchema,
  product: productParameter,
  time: instantSchema.optional(),
  sat: satelliteParameter.optional(),
  colorTable: colorTableParameter,
  parallax: flagParameter,
});

async function findScan(context: ImageryContext, choices: LoopChoice[], time: number): Promise<Scan> {
  for (const choice of choices) {
    for await (const sector of sectorsOfView(context, choice.satellite, choice.view, time)) {
      const scan = await findScanNear(context, createScanQuery(choice, sector), time);
      if (scan) return scan;
    }
  }
  throw new ApiError('not_found', 'There is no scan of this area and product near that time.');
}

export function addRenderRoute(api: Api, context: ImageryContext): void {
  const schema = {summary: 'A box drawn afresh at 2500×1500, as a JPEG (Pro)', querystring: renderQuerySchema};

  api.get('/render', {schema, onRequest: requirePro, compress: false}, async (request, reply) => {
    const {bbox, product, sat, colorTable, parallax} = request.query;
    const view = customView(bbox);
    requireInSight(view, sat ?? view.satellites[0]);
    const time = requireInArchive(request.query.time, context.clock);
    const choices = (sat ? [sat] : view.satellites).map(satellite => ({satellite, view, product, parallax}));
    const demand = {...askerOf(reply), loop: JSON.stringify([sat, bbox, product.id, colorTable, parallax]), time};

    const [picture] = await context.sources.avoidingDamage(async () => {
      const scan = await findScan(context, choices, time);
      const parallaxAtmosphere = parallax ? await readBestAtmosphere(context, scan.time) : undefined;
      const job = {productId: product.id, colorTable, files: getJobFiles(scan), scanTime: scan.time, grid: mercatorGrid(bbox), parallaxAtmosphere};
      return context.tiles.queue.run(`${demand.loop} ${scan.time}`, demand, async signal => [await context.renderer.renderPicture(job, signal)]);
    });
    reply.type(picture.contentType).header('cache-control', 'private, no-cache');
    return picture.bytes;
  });
}
