import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Box, Row, type BoxProps, type TappableProps} from '@skyperch/app/components/core';
import {KeyList, KeyStrip} from '@skyperch/app/components/legend/ColorKey';
import {ColorScale} from '@skyperch/app/components/legend/ColorScale';
import {UsableHours} from '@skyperch/app/components/legend/UsableHours';
import {CaptionText} from '@skyperch/app/components/text';
import {channelsText, PRODUCT_TEXTS} from '@skyperch/app/content/products';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {findProduct} from '@skyperch/domain/products/catalog';
import {productRecipe, type Product} from '@skyperch/domain/products/product';
import type {Pane} from '@skyperch/domain/viewerState';
import type {ReactNode} from 'react';

export const LEGEND_WIDTH = 320;

type LegendProps = Pick<Pane, 'productId' | 'colorTable'>;

function ProductScale({product, colorTable}: {product: Product; colorTable?: string}): ReactNode {
  const recipe = productRecipe(product, colorTable);
  return 'table' in recipe && <ColorScale table={recipe.table} />;
}

/** Opens the product's description with its full color scale or key. */
export function LegendButton({productId, colorTable, ...props}: LegendProps & TappableProps): ReactNode {
  const product = findProduct(productId);
  if (!product) return null;

  const {about, key} = PRODUCT_TEXTS[product.id];
  return (
    <InfoButton title={product.name} text={about} {...props}>
      <Box p={4}>{key ? <KeyList entries={key} /> : <ProductScale product={product} colorTable={colorTable} />}</Box>
      <Row gap={8} flexWrap="wrap" justifyContent="space-between">
        <UsableHours product={product} />
        <CaptionText color="text.secondary">{channelsText(product)}</CaptionText>
      </Row>
    </InfoButton>
  );
}

/** The product's color scale or the start of its key, for display over the map. */
export function LegendPill({productId, colorTable, ...props}: LegendProps & BoxProps): ReactNode {
  const product = findProduct(productId);
  if (!product) return null;

  const {key} = PRODUCT_TEXTS[product.id];
  return (
    <Row role="group" aria-label="Legend" width={LEGEND_WIDTH} maxWidth={400} flexShrink={1} pl={16} radius="pill" {...FLOATING_SURFACE} {...props}>
      <Box flex={1} pt={8} pb={4}>
        {key ? <KeyStrip entries={key} /> : <ProductScale product={product} colorTable={colorTable} />}
      </Box>
      {/* The negative margin offsets the border, so the pill is as tall as the other controls. */}
      <LegendButton productId={productId} colorTable={colorTable} my={-1} />
    </Row>
  );
}
