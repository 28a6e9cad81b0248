import {TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useMapEvent, useMapMarkers} from '@skyperch/app/map/useMap';
import {EMPTY_SELECTION} from '@skyperch/app/tools/toolStore';
import {useToolState} from '@skyperch/app/tools/useToolState';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import type {Marker} from '@skyperch/map/messages/markers';
import {useMemo} from 'react';

const MARKER_IDS = ['tool-point-a', 'tool-point-b'];
const LINE_END_LABELS = ['A', 'B'];

export function getRequiredPointCount(tool: ToolName): number {
  return TOOL_TEXT[tool].prompts.length;
}

function createMarkers(tool: ToolName, points: LatLon[]): Marker[] {
  const handles = points.map((position, index) => ({id: MARKER_IDS[index], kind: 'handle' as const, position}));
  switch (tool) {
    case 'inspector':
      return handles.map(handle => ({...handle, kind: 'crosshair'}));
    case 'crossSection':
      return [{id: 'cross-section-line', kind: 'line', points}, ...handles.map((handle, index) => ({...handle, label: LINE_END_LABELS[index]}))];
    case 'followStorm':
      return [];
    default:
      return handles;
  }
}

/** Appends `position` until there are `requiredCount` points. After that, it replaces the nearest one. */
function addPoint(points: LatLon[], position: LatLon, requiredCount: number): LatLon[] {
  if (points.length < requiredCount) return [...points, position];
  const nearest = points.reduce((best, point) => (getDistanceKm(point, position) < getDistanceKm(best, position) ? point : best));
  return points.map(point => (point === nearest ? position : point));
}

/** Turns taps and marker drags on the map into the tool's points, and shows them as markers. */
export function usePointSelection(tool: ToolName): void {
  const {toolStore, viewer} = useRuntime();
  const {map} = viewer;
  const [markerPoints] = useToolState('markerPoints');
  const markers = useMemo(() => createMarkers(tool, markerPoints), [tool, markerPoints]);
  useMapMarkers(map, markers);

  function selectPoints(points: LatLon[]): void {
    toolStore.setState({points, markerPoints: points, scanTime: map.status.getState().scanTime, hasTappedSpace: false});
  }

  useMapEvent(map, 'tap', ({position}) => {
    if (!position) return toolStore.setState({...EMPTY_SELECTION, hasTappedSpace: true});
    if (tool === 'inspector') viewer.setPlaying(false);
    selectPoints(addPoint(toolStore.getState().points, position, getRequiredPointCount(tool)));
  });

  useMapEvent(map, 'markerDragged', ({id, position, done}) => {
    const points = toolStore.getState().points.map((point, index) => (MARKER_IDS[index] === id ? position : point));
    if (done) selectPoints(points);
    else toolStore.setState({markerPoints: points});
  });
}
