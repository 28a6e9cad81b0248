import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Box, Row, type BoxProps} from '@skyperch/app/components/core';
import {KeyList, KeyStrip} from '@skyperch/app/components/legend/ColorKey';
import {ColorScale} from '@skyperch/app/components/legend/ColorScale';
import {UsableHours} from '@skyperch/app/components/legend/UsableHours';
import {CaptionText} from '@skyperch/app/components/text';
import {channelsText, PRODUCT_TEXTS} from '@skyperch/app/content/products';
import {findProduct} from '@skyperch/domain/products/catalog';
import {productRecipe} from '@skyperch/domain/products/product';
import type {ReactNode} from 'react';

interface LegendPillProps extends BoxProps {
  productId: string;
  colorTable?: string;
}

/** Floats over the map: the product's color scale or key, and an icon that explains it. */
export function LegendPill({productId, colorTable, ...props}: LegendPillProps): ReactNode {
  const product = findProduct(productId);
  if (!product) return null;

  const recipe = productRecipe(product, colorTable);
  const {about, key} = PRODUCT_TEXTS[product.id];
  const scale = 'table' in recipe && <ColorScale table={recipe.table} />;
  return (
    <Row role="group" aria-label="Legend" width="100%" maxWidth={400} pl={16} radius="pill" bg="page.floating" {...props}>
      <Box flex={1} pt={8} pb={4}>
        {key ? <KeyStrip entries={key} /> : scale}
      </Box>
      <InfoButton title={product.name} text={about}>
        <Box p={4}>{key ? <KeyList entries={key} /> : scale}</Box>
        <Row gap={8} flexWrap="wrap" justifyContent="space-between">
          <UsableHours product={product} />
          <CaptionText color="text.secondary">{channelsText(product)}</CaptionText>
        </Row>
      </InfoButton>
    </Row>
  );
}
