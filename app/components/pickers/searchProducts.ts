import {matchesSearch} from '@skyperch/app/components/pickers/matchesSearch';
import {PRODUCT_TEXTS} from '@skyperch/app/content/products';
import {PRODUCTS} from '@skyperch/domain/products/catalog';
import {CHANNELS} from '@skyperch/domain/products/channels';
import type {Product} from '@skyperch/domain/products/product';

/** By name, number, wavelength or use. */
export function searchProducts(query: string): Product[] {
  return PRODUCTS.filter(({id, name, channel}) => {
    const {goodFor, aliases} = PRODUCT_TEXTS[id];
    const kind = channel ? `channel band ${channel} c${channel} ch${channel} ${CHANNELS[channel].wavelength} µm um` : 'composite rgb';
    return matchesSearch(query, [id, name, kind, goodFor, aliases]);
  });
}
