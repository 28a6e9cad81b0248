import {frameListSchema, getSmallestTileUrl} from '@skyperch/domain/frames';
import {DEFAULT_PRODUCT} from '@skyperch/domain/products/catalog';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';

/** Requests the smallest tiles of the loop that a new install opens, so that they render while Metro starts. */
export async function prefetchFirstLoop(apiUrl: string, signal: AbortSignal): Promise<void> {
  const response = await fetch(`${apiUrl}/frames?sat=east&view=${DEFAULT_VIEW.id}&product=${DEFAULT_PRODUCT.id}`, {signal});
  const {frames} = frameListSchema.parse(await response.json());
  for (const {tileUrlTemplate} of frames.toReversed()) await fetch(apiUrl + getSmallestTileUrl(tileUrlTemplate), {method: 'HEAD', signal});
}
