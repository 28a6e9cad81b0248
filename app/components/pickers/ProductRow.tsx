import {Thumbnail} from '@skyperch/app/components/content/Thumbnail';
import {Column, Row, Tappable} from '@skyperch/app/components/core';
import {UsableHours} from '@skyperch/app/components/legend/UsableHours';
import {CurrentMark} from '@skyperch/app/components/pickers/CurrentMark';
import {BoldBodyText, CaptionText, SmallText} from '@skyperch/app/components/text';
import {channelsText, PRODUCT_TEXTS} from '@skyperch/app/content/products';
import type {Product} from '@skyperch/domain/products/product';
import type {ReactNode} from 'react';

const THUMBNAIL_SIZE = 64;

interface ProductRowProps {
  product: Product;
  thumbnailUrl: string | undefined;
  isCurrent: boolean;
  onChoose: (productId: string) => void;
}

export function ProductRow({product, thumbnailUrl, isCurrent, onChoose}: ProductRowProps): ReactNode {
  const choose = (): void => onChoose(product.id);
  return (
    <Tappable onPress={choose} flexDirection="row" alignItems="center" gap={12} px={16} py={10} borderBottomWidth={1} borderColor="rule" bg={isCurrent ? 'accent.tint' : 'clear'}>
      <Thumbnail uri={thumbnailUrl} size={THUMBNAIL_SIZE} />
      <Column flex={1}>
        {product.channel && <CaptionText color="accent">{channelsText(product)}</CaptionText>}
        <Row flexWrap="wrap">
          <BoldBodyText mr={8}>{product.name}</BoldBodyText>
          {(product.nightCounterpart ?? product.dayCounterpart) && <UsableHours product={product} />}
        </Row>
        <SmallText color="text.secondary">{PRODUCT_TEXTS[product.id].goodFor}</SmallText>
      </Column>
      {isCurrent && <CurrentMark />}
    </Tappable>
  );
}
