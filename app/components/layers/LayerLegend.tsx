import {Column, Row} from '@skyperch/app/components/core';
import {ColorScale} from '@skyperch/app/components/legend/ColorScale';
import {CaptionText} from '@skyperch/app/components/text';
import {findColorTable} from '@skyperch/app/layers/gridColors';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {listLegendEntries, type LegendEntry, type LegendSymbolName} from '@skyperch/app/layers/legends';
import {useOverlay} from '@skyperch/app/layers/overlayContext';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {COLORS} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';
import Svg, {Path, type PathProps} from 'react-native-svg';

const RECTANGLE = 'M2 2h20v12H2z';

/** Paths in a 24 × 16 box. */
const SYMBOLS: Record<LegendSymbolName, PathProps> = {
  area: {d: RECTANGLE, fillOpacity: 0.45},
  outline: {d: RECTANGLE, fillOpacity: 0},
  emergency: {d: `${RECTANGLE}M5 5h14v6H5z`, fillOpacity: 0},
  hatch: {d: `${RECTANGLE}M2 9l7-7M4 14L16 2M11 14L22 3`, fillOpacity: 0, strokeWidth: 1},
  line: {d: 'M1 8h22', strokeWidth: 3},
  dashed: {d: 'M1 8h22', strokeWidth: 2, strokeDasharray: '5 3.5'},
  circle: {d: 'M7 8a5 5 0 1 0 10 0A5 5 0 1 0 7 8z'},
  square: {d: 'M7 3h10v10H7z'},
  triangle: {d: 'M6 3h12l-6 10z'},
  plus: {d: 'M7 8h10M12 3v10', strokeWidth: 2},
  coldFront: {d: 'M1 11h22M8 11l4-6 4 6z'},
  warmFront: {d: 'M1 11h22M8 11a4 4 0 0 1 8 0z'},
  occludedFront: {d: 'M1 11h22M4 11l3-5 3 5zM14 11a3 3 0 0 1 6 0z'},
  stationaryFront: {d: 'M1 8h22M4 8l3 5 3-5zM14 8a3 3 0 0 1 6 0z'},
  halfBarb: {d: 'M5 13h17M8 13L6 8'},
  fullBarb: {d: 'M5 13h17M5 13L2 3'},
  pennant: {d: 'M3 13h19M3 13V3l6 10z'},
  turbulence: {d: 'M3 12h4l5-8 5 8h4', fillOpacity: 0},
  icing: {d: 'M6 3a6 6 0 0 0 12 0M12 5v10', fillOpacity: 0},
  skyCover: {d: 'M6 8a6 6 0 1 0 12 0A6 6 0 1 0 6 8zM12 2a6 6 0 0 0 0 12z', fillRule: 'evenodd'},
};

function LegendItem({symbol, name, color = COLORS.text}: LegendEntry): ReactNode {
  return (
    <Row gap={6} mr={8} maxWidth="100%">
      <Svg width={24} height={16} aria-hidden>
        <Path fill={color} stroke={color} strokeWidth={1.5} strokeLinejoin="round" {...SYMBOLS[symbol]} />
      </Svg>
      <CaptionText flexShrink={1}>{name}</CaptionText>
    </Row>
  );
}

export function LayerLegend({activeLayer}: {activeLayer: ActiveLayer}): ReactNode {
  const {layer} = activeLayer;
  const [units] = useSetting('units');
  const table = findColorTable(activeLayer, units);
  const entries = listLegendEntries(activeLayer, useOverlay(layer.id)?.reply?.features ?? []);
  return (
    <Column gap={8}>
      <CaptionText color="text.secondary">{layer.summary}</CaptionText>
      {table && <ColorScale table={table} />}
      {entries.length > 0 && (
        <Row flexWrap="wrap" gap={6}>
          {entries.map(entry => (
            <LegendItem key={entry.name} {...entry} />
          ))}
        </Row>
      )}
    </Column>
  );
}
