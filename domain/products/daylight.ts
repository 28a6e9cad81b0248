import {bboxWidth, type Bbox} from '@skyperch/domain/geo/coordinates';
import {solarZenithCosine, subsolarPoint} from '@skyperch/domain/geo/sun';
import {interpolate} from '@skyperch/domain/numbers';
import {findProduct} from '@skyperch/domain/products/catalog';
import type {Product} from '@skyperch/domain/products/product';

const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
// The sun 2° up. Any lower, and reflected light is too dim to read.
const DAYLIGHT_COSINE = 0.035;
const SMALLEST_USEFUL_SHARE = 0.25;

function sunlitShare(bbox: Bbox, instant: number): number {
  const [west, south, , north] = bbox;
  const subsolar = subsolarPoint(instant);
  const places = SAMPLE_FRACTIONS.flatMap(across => SAMPLE_FRACTIONS.map(up => ({lat: interpolate(south, north, up), lon: west + across * bboxWidth(bbox)})));
  return places.filter(place => solarZenithCosine(subsolar, place) > DAYLIGHT_COSINE).length / places.length;
}

/** The product to offer instead, when most of the box is too dark for a day-only product or too bright for a night-only one. */
export function counterpartForLight(product: Product, bbox: Bbox, instant: number): Product | undefined {
  if (product.nightCounterpart && sunlitShare(bbox, instant) < SMALLEST_USEFUL_SHARE) return findProduct(product.nightCounterpart);
  if (product.dayCounterpart && 1 - sunlitShare(bbox, instant) < SMALLEST_USEFUL_SHARE) return findProduct(product.dayCounterpart);
  return undefined;
}
