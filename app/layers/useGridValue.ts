import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useOverlay} from '@skyperch/app/layers/overlayContext';
import {useLoops, useShownFrame} from '@skyperch/app/viewer/loopContext';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {gridValueSchema, type GridValue} from '@skyperch/domain/grids/gridValue';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';

/** Loads a gridded layer's value at `position` for the frame on screen. */
export function useGridValue({layer}: ActiveLayer, position: LatLon): UseQueryResult<GridValue> {
  const {api} = useRuntime();
  const overlay = useOverlay(layer.id);
  const [{frames}] = useLoops();
  const frame = useShownFrame() ?? frames.at(-1);
  const previousFrame = frame && frames[frames.indexOf(frame) - 1];
  const isPresent = overlay?.isLive && frame === frames.at(-1);
  const {sat, variable, level, parallax} = overlay?.params ?? {};
  const params = {
    ...position,
    sat,
    variable,
    level,
    parallax,
    time: isPresent ? undefined : frame?.scanTime,
    // Lightning accumulates from the previous frame.
    from: layer.group === 'lightning' ? previousFrame?.scanTime : undefined,
  };
  return useQuery({
    // The overlay's dataTime invalidates the present value whenever the map gets newer data.
    queryKey: ['gridValue', layer.id, params, isPresent && overlay.reply?.dataTime],
    queryFn: ({signal}) => api.request(gridValueSchema, {url: `/overlays/${layer.id}/value`, params, signal}),
    staleTime: overlay?.layer.refreshInterval,
    placeholderData: keepPreviousData,
  });
}
