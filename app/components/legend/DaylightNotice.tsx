import {Column, Icon, Tappable} from '@skyperch/app/components/core';
import {HeavySmallText, SmallText} from '@skyperch/app/components/text';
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
  return (
    <Tappable aria-live="polite" onPress={select} flexDirection="row" alignItems="center" gap={12} maxWidth={400} px={16} py={8} radius="dialog" bg="page.floating">
      <Icon name={isDark ? 'moon-outline' : 'sunny-outline'} size={20} color="warning" />
      <Column flex={1}>
        <SmallText>{isDark ? 'It’s dark here, and this product needs sun.' : 'The sun is up here, and this product needs darkness.'}</SmallText>
        <HeavySmallText color="accent">Switch to {counterpart.name}</HeavySmallText>
      </Column>
    </Tappable>
  );
}
