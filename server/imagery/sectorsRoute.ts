import {sectorPoint} from '@skyperch/domain/views/boxes';
import {sectorCentersSchema} from '@skyperch/domain/views/sectorCenters';
import type {Api} from '@skyperch/server/http/api';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {satelliteParameter} from '@skyperch/server/imagery/queries';
import {MESO_SECTORS, mesoFootprint} from '@skyperch/server/imagery/sectors';
import {z} from 'zod';

export function addSectorsRoute(api: Api, context: ImageryContext): void {
  const schema = {summary: 'Where each mesoscale sector points', querystring: z.object({sat: satelliteParameter}), response: {200: sectorCentersSchema}};

  api.get('/sectors', {schema}, async ({query: {sat: satellite}}) => {
    const footprints = await Promise.all(MESO_SECTORS.map(sector => mesoFootprint(context, {satellite, sector}, context.clock.now())));
    const [M1, M2] = footprints.map(footprint => (footprint ? sectorPoint(satellite, footprint.extent, 0.5, 0.5) : null));
    return {M1, M2};
  });
}
