import {Chips, Segments} from '@skyperch/app/components/content/Choices';
import {Column} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {PRODUCTS} from '@skyperch/domain/products/catalog';
import {isSolarChannel} from '@skyperch/domain/products/channels';
import {KILOMETERS_PER_MILE, type UnitSystem} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

interface SeriesRadius {
  label: string;
  kilometers: number;
}

const RADII: Record<UnitSystem, SeriesRadius[]> = {
  metric: [10, 25, 50, 100].map(kilometers => ({label: `${kilometers} km`, kilometers})),
  imperial: [5, 15, 30, 60].map(miles => ({label: `${miles} mi`, kilometers: miles * KILOMETERS_PER_MILE})),
};

const CHANNEL_CHOICES = PRODUCTS.flatMap(({id, channel}) => (channel && !isSolarChannel(channel) ? [{value: id, label: `Ch ${channel}`}] : []));

export function useSeriesRadius(): SeriesRadius {
  const [units] = useSetting('units');
  const [radiusIndex] = useToolState('seriesRadiusIndex');
  return RADII[units][radiusIndex];
}

export function SeriesOptions(): ReactNode {
  const [units] = useSetting('units');
  const [radiusIndex, setRadiusIndex] = useToolState('seriesRadiusIndex');
  const [productId, setProductId] = useToolState('seriesProductId');
  const radiusChoices = RADII[units].map(({label}, index) => ({value: index, label}));
  return (
    <Column gap={8}>
      <CapitalsText color="text.faint">Radius</CapitalsText>
      <Segments label="Radius" choices={radiusChoices} value={radiusIndex} onChange={setRadiusIndex} />
      <CapitalsText color="text.faint" mt={4}>
        Infrared channel
      </CapitalsText>
      <Chips label="Infrared channel" choices={CHANNEL_CHOICES} value={productId} onChange={setProductId} />
    </Column>
  );
}
