import {type Choice, Segments} from '@skyperch/app/components/content/Choices';
import {notify} from '@skyperch/app/components/content/Notices';
import {Box, Row, Tappable} from '@skyperch/app/components/core';
import {RectangleDrawer} from '@skyperch/app/components/regions/RectangleDrawer';
import {type Selection, convertSelectionToBbox, listHandleMarkers, moveHandle} from '@skyperch/app/components/regions/selection';
import {HeavySmallText} from '@skyperch/app/components/text';
import {type ScreenPoint, unprojectPoints} from '@skyperch/app/field/pageRequests';
import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {MapCanvas} from '@skyperch/app/map/MapCanvas';
import {createMapLink} from '@skyperch/app/map/mapLink';
import {useMapEvent, useMapState} from '@skyperch/app/map/useMap';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {defaultLayerState, LAYERS} from '@skyperch/domain/layers/catalog';
import type {Satellite} from '@skyperch/domain/satellites';
import type {Marker} from '@skyperch/map/messages/markers';
import {type ReactNode, useCallback, useState} from 'react';
import {useStore} from 'zustand';

type EditMode = 'draw' | 'pan';

const MODE_CHOICES: Choice<EditMode>[] = [
  {value: 'draw', label: 'Draw'},
  {value: 'pan', label: 'Move map'},
];

const MAP_PADDING = {top: 80, right: 32, bottom: 32, left: 32};
const BOUNDARY_LAYERS = LAYERS.filter(({id}) => ['counties', 'roads', 'coasts', 'states', 'cities'].includes(id)).map(defaultLayerState);
const FLOATING_CONTROL = {bg: 'page.floating', borderWidth: 1, borderColor: 'border'} as const;

interface RegionMapProps {
  satellite: Satellite;
  /** The area that the camera fits at first. */
  initialBounds: Bbox;
  selection: Selection | undefined;
  onSelect: (selection: Selection) => void;
}

/** A map of the bundled boundaries only, so it works offline and makes no requests. */
export function RegionMap({satellite, initialBounds, selection, onSelect}: RegionMapProps): ReactNode {
  const {log} = useRuntime();
  const [map] = useState(() => createMapLink(log));
  const [mode, setMode] = useState<EditMode>(selection ? 'pan' : 'draw');
  const [size, handleLayout] = useMeasuredSize();
  const isReady = useStore(map.status, status => status.isReady);

  const markers: Marker[] = selection ? [{id: 'region', kind: 'box', bbox: convertSelectionToBbox(selection, satellite)}, ...listHandleMarkers(selection)] : [];
  useMapState(map, {satellite, forceMercator: true, layers: [BOUNDARY_LAYERS], padding: MAP_PADDING, markers});
  useMapEvent(map, 'ready', () => map.send({type: 'fit', bbox: initialBounds}));
  useMapEvent(map, 'markerDragged', ({id, position}) => selection && onSelect(moveHandle(selection, id, position)));

  const selectPoints = useCallback(
    (points: ScreenPoint[]) => {
      unprojectPoints(map, points)
        .then(([first, second]) => {
          if (!first || !second) return;
          onSelect([first, second]);
          setMode('pan');
        })
        .catch((error: Error) => notify('error', error.message));
    },
    [map, onSelect],
  );

  function selectVisibleArea(): void {
    const {top, right, bottom, left} = MAP_PADDING;
    selectPoints([
      [left, top],
      [size.width - right, size.height - bottom],
    ]);
  }

  return (
    <Box testID="region-map" flex={1} overflow="hidden" onLayout={handleLayout}>
      <MapCanvas map={map} />
      {isReady && mode === 'draw' && <RectangleDrawer onDraw={selectPoints} />}
      {isReady && (
        <Row position="absolute" top={8} left={8} right={8} justifyContent="center" flexWrap="wrap" gap={8} pointerEvents="box-none">
          {/* Without a fixed height, Yoga grows the segments to the full width of the row. */}
          <Segments height={TOUCH_TARGET} label="Dragging on the map" choices={MODE_CHOICES} value={mode} onChange={setMode} {...FLOATING_CONTROL} />
          <Tappable px={12} radius="pill" onPress={selectVisibleArea} {...FLOATING_CONTROL}>
            <HeavySmallText color="accent">Use visible area</HeavySmallText>
          </Tappable>
        </Row>
      )}
    </Box>
  );
}
