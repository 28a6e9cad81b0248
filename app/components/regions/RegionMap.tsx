import {type Choice, Segments} from '@skyperch/app/components/content/Choices';
import {Box, Row, Tappable} from '@skyperch/app/components/core';
import {type Pixel, RectangleDrawer} from '@skyperch/app/components/regions/RectangleDrawer';
import {type Selection, convertSelectionToBbox, listHandleMarkers, moveHandle} from '@skyperch/app/components/regions/selection';
import {HeavySmallText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {MapCanvas} from '@skyperch/app/map/MapCanvas';
import {createMapLink} from '@skyperch/app/map/mapLink';
import {useMapEvent, useMapState} from '@skyperch/app/map/useMap';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import type {Satellite} from '@skyperch/domain/satellites';
import type {LayerState} from '@skyperch/domain/viewerState';
import type {Marker} from '@skyperch/map/messages/markers';
import {type ReactNode, useCallback, useId, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useStore} from 'zustand';

type EditMode = 'draw' | 'pan';

const MODE_CHOICES: Choice<EditMode>[] = [
  {value: 'draw', label: 'Draw'},
  {value: 'pan', label: 'Move map'},
];

const MAP_PADDING = {top: 80, right: 32, bottom: 32, left: 32};
const BOUNDARY_LAYERS: LayerState[] = ['counties', 'roads', 'coasts', 'states', 'cities'].map((layerId, order) => ({layerId, order, visible: true, opacity: 1}));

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
  const [size, setSize] = useState({width: 0, height: 0});
  const isReady = useStore(map.status, status => status.isReady);
  const requestId = useId();

  const markers: Marker[] = selection ? [{id: 'region', kind: 'box', bbox: convertSelectionToBbox(selection, satellite)}, ...listHandleMarkers(selection)] : [];
  useMapState(map, {satellite, forceMercator: true, layers: [BOUNDARY_LAYERS], padding: MAP_PADDING, markers});
  useMapEvent(map, 'ready', () => map.send({type: 'fit', bbox: initialBounds}));
  useMapEvent(map, 'markerDragged', ({id, position}) => selection && onSelect(moveHandle(selection, id, position)));
  useMapEvent(map, 'unprojected', ({positions: [first, second]}) => {
    if (!first || !second) return;
    onSelect([first, second]);
    setMode('pan');
  });

  const selectPixels = useCallback((points: Pixel[]) => map.send({type: 'unproject', requestId, points}), [map, requestId]);
  const handleLayout = (event: LayoutChangeEvent): void => setSize(event.nativeEvent.layout);

  function selectVisibleArea(): void {
    const {top, right, bottom, left} = MAP_PADDING;
    selectPixels([
      [left, top],
      [size.width - right, size.height - bottom],
    ]);
  }

  return (
    <Box testID="region-map" flex={1} onLayout={handleLayout}>
      <MapCanvas map={map} />
      {isReady && mode === 'draw' && <RectangleDrawer onDraw={selectPixels} />}
      {isReady && (
        <Row position="absolute" top={8} left={8} right={8} justifyContent="center" flexWrap="wrap" gap={8} pointerEvents="box-none">
          <Segments label="Dragging on the map" choices={MODE_CHOICES} value={mode} onChange={setMode} />
          <Tappable px={12} radius="pill" bg="surface.raised" onPress={selectVisibleArea}>
            <HeavySmallText color="accent">Use visible area</HeavySmallText>
          </Tappable>
        </Row>
      )}
    </Box>
  );
}
