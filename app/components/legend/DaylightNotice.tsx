import {MapNotice} from '@skyperch/app/components/viewer/MapNotice';
import type {Frame} from '@skyperch/domain/frames';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {findProduct} from '@skyperch/domain/products/catalog';
import {counterpartForLight} from '@skyperch/domain/products/daylight';
import {homeBox} from '@skyperch/domain/views/boxes';
import {findView} from '@skyperch/domain/views/catalog';
import type {ReactNode} from 'react';

interface DaylightNoticeProps {
  /** The loop's newest, so that the notice holds still while the loop plays through sunset. */
  frame: Frame | undefined;
  /** The box of the custom view. */
  bbox?: Bbox;
  onSelectProduct: (productId: string) => void;
}

/** Says when the light is wrong for the product, and offers one that suits it. */
export function DaylightNotice({frame, bbox, onSelectProduct}: DaylightNoticeProps): ReactNode {
  if (!frame) return null;
  const product = findProduct(frame.productId);
  const view = findView(frame.viewId, bbox);
  const counterpart = product && view && counterpartForLight(product, homeBox(view, frame.satellite, frame.extent), Date.parse(frame.scanTime));
  if (!counterpart) return null;

  const isDark = counterpart.id === product.nightCounterpart;
  const select = (): void => onSelectProduct(counterpart.id);
  const message = `${product.name} needs ${isDark ? 'daylight' : 'darkness'}. Try ${counterpart.name}.`;
  return <MapNotice icon={isDark ? 'moon-outline' : 'sunny-outline'} message={message} action="Switch" onAction={select} closable />;
}
