import {createFormatter} from '@skyperch/app/components/cards/content/formatter';
import {describeGridValue} from '@skyperch/app/components/cards/content/grids';
import {DetailCard, type CardControls} from '@skyperch/app/components/cards/DetailCard';
import {findValueColor} from '@skyperch/app/layers/gridColors';
import {formatLayerVariable, type ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useGridValue} from '@skyperch/app/layers/useGridValue';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {COLORS} from '@skyperch/app/theme/colors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {ReactNode} from 'react';

interface ValueCardProps extends CardControls {
  activeLayer: ActiveLayer;
  position: LatLon;
}

/** A gridded layer's value at `position` on the frame on screen. */
export function ValueCard({activeLayer, position, ...controls}: ValueCardProps): ReactNode {
  const [units] = useSetting('units');
  const {data, error, isPaused, refetch} = useGridValue(activeLayer, position);
  const cardProps = {title: activeLayer.layer.name, color: COLORS.border, ...controls};
  const retryAction = {label: 'Retry', icon: 'refresh', onPress: () => void refetch()} as const;

  if (isPaused) return <DetailCard {...cardProps} description="You’re offline. The value will load when the signal is back." />;
  if (error) return <DetailCard {...cardProps} notice={error.message} action={retryAction} />;
  if (!data) return <DetailCard {...cardProps} facts={{[formatLayerVariable(activeLayer) ?? 'Value']: 'Loading…'}} />;
  return <DetailCard {...cardProps} color={findValueColor(activeLayer, data.value) ?? COLORS.border} {...describeGridValue(data, activeLayer, createFormatter(units))} />;
}
