import {colorTableIdSchema} from '@skyperch/domain/colors/enhancements';
import {ApiError} from '@skyperch/domain/errors';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {archiveStart} from '@skyperch/domain/loop';
import {findProduct} from '@skyperch/domain/products/catalog';
import {SATELLITES, satelliteSchema, type Satellite} from '@skyperch/domain/satellites';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';
import type {Clock} from '@skyperch/domain/time';
import {findView} from '@skyperch/domain/views/catalog';
import type {View} from '@skyperch/domain/views/view';
import {satellitesSeeing} from '@skyperch/domain/views/visibility';
import {z} from 'zod';

export const idParameter = z.string().trim().toLowerCase().max(64);

export const satelliteParameter = idParameter.pipe(satelliteSchema);

export const flagParameter = idParameter.pipe(z.stringbool()).optional();

export const colorTableParameter = idParameter.pipe(colorTableIdSchema).optional();

export const productParameter = idParameter.transform((id, check) => {
  const product = findProduct(id);
  if (!product) check.addIssue({code: 'custom', message: `there is no product "${id}"`});
  return product ?? z.NEVER;
});

export function requireView(id: string, bbox?: Bbox): View {
  const view = findView(id, bbox);
  if (!view) throw new ApiError('invalid_request', id === 'custom' ? 'bbox: the custom view needs one' : `view: there is no view "${id}"`);
  return view;
}

export function requireViewAccess(view: View, tier: Tier): void {
  if (view.tier === 'pro' && tier !== 'pro') throw new ApiError('pro_required', `The ${view.name} view needs Skyperch Pro.`);
}

export function requireInSight({grid}: View, satellite: Satellite): void {
  if (grid.kind !== 'local') return;
  const seeing = satellitesSeeing(grid.bbox);
  if (seeing.length === 0) throw new ApiError('invalid_request', 'Neither satellite can see this area.');
  if (!seeing.includes(satellite)) throw new ApiError('invalid_request', `The ${SATELLITES[satellite].name} satellite cannot see this area. Use ${SATELLITES[seeing[0]].name}.`);
}

/** A Pro route's instant, which is the present unless the request names one. */
export function requireInArchive(time: number | undefined, clock: Clock): number {
  if (time === undefined) return clock.now();
  if (time < archiveStart('pro', clock.now())) throw new ApiError('not_found', `The archive reaches back ${TIER_LIMITS.pro.archiveHours} hours.`);
  return time;
}
