import {Column, Row, type BoxProps} from '@skyperch/app/components/core';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {RADII} from '@skyperch/app/theme/shapes';
import {MAX_TICK_FONT_SCALE} from '@skyperch/app/theme/typography';
import {scalePosition, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';

export const BAR_HEIGHT = 10;
const LABEL_WIDTH = 56;

type TwoOrMore<Item> = [Item, Item, ...Item[]];

export function ColorBar({table}: {table: ColorTable}): ReactNode {
  const colors = table.stops.map(([, color]) => color) as TwoOrMore<string>;
  const locations = table.stops.map(([value]) => scalePosition(table, value)) as TwoOrMore<number>;
  return <LinearGradient colors={colors} locations={locations} start={[0, 0]} end={[1, 0]} style={{height: BAR_HEIGHT, borderRadius: RADII.input}} />;
}

/** A color table with its ticks and unit. */
export function ColorScale({table, ...props}: BoxProps & {table: ColorTable}): ReactNode {
  const {ticks, unit} = table;
  return (
    <Row accessible role="img" aria-label={`Color scale from ${ticks[0].label} to ${ticks[ticks.length - 1].label} ${unit}`} gap={10} {...props}>
      <Column flex={1} gap={2}>
        <ColorBar table={table} />
        <Row>
          {ticks.map(({value, label}) => (
            // The margins cancel the width, which centers each label on its tick and still lets it set the row's height.
            <HeavyCaptionText
              key={label}
              maxFontSizeMultiplier={MAX_TICK_FONT_SCALE}
              width={LABEL_WIDTH}
              mx={-LABEL_WIDTH / 2}
              left={`${100 * scalePosition(table, value)}%`}
              align="center">
              {label}
            </HeavyCaptionText>
          ))}
        </Row>
      </Column>
      <HeavyCaptionText color="text.secondary">{unit}</HeavyCaptionText>
    </Row>
  );
}
