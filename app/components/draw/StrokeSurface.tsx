import {notify} from '@skyperch/app/components/content/Notices';
import {Box} from '@skyperch/app/components/core';
import type {StrokeType} from '@skyperch/app/field/drawingStore';
import {unprojectPoints, type ScreenPoint} from '@skyperch/app/field/pageRequests';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {COLORS} from '@skyperch/app/theme/colors';
import {DRAWING_STROKE_WIDTH, getArrowhead, type Drawing} from '@skyperch/domain/drawing';
import {useRef, useState, type ReactNode} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {G, Path} from 'react-native-svg';
import {useStore} from 'zustand';

/** In points. A shorter movement is finger jitter. */
const MIN_SEGMENT_LENGTH = 3;
const OUTLINE_WIDTH = DRAWING_STROKE_WIDTH + 2.5;

/** A freehand stroke gains `point`. A line or an arrow moves its end there. */
function extendStroke(type: StrokeType, stroke: ScreenPoint[], point: ScreenPoint): ScreenPoint[] {
  const fixedPoints = type === 'free' ? stroke : stroke.slice(0, 1);
  const [lastX, lastY] = fixedPoints[fixedPoints.length - 1];
  return Math.hypot(point[0] - lastX, point[1] - lastY) < MIN_SEGMENT_LENGTH ? fixedPoints : [...fixedPoints, point];
}

function StrokePreview({type, stroke, color}: {type: StrokeType; stroke: ScreenPoint[]; color: string}): ReactNode {
  const lines = type === 'arrow' ? [stroke, getArrowhead(stroke[0], stroke[1])] : [stroke];
  const path = lines.map(line => `M${line.join('L')}`).join('');
  return (
    <Svg width="100%" height="100%">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={COLORS.scrim} strokeWidth={OUTLINE_WIDTH} />
        <Path d={path} stroke={color} strokeWidth={DRAWING_STROKE_WIDTH} />
      </G>
    </Svg>
  );
}

/** Shows the stroke in progress. A finished stroke is converted to latitude and longitude, and the map page draws it. */
export function StrokeSurface({type}: {type: StrokeType}): ReactNode {
  const {field, viewer} = useRuntime();
  const {color, addDrawing} = useStore(field.drawingStore);
  // Several gesture events can arrive between two renders, so the handlers read the ref.
  const strokeRef = useRef<ScreenPoint[]>([]);
  const [visibleStroke, setVisibleStroke] = useState<ScreenPoint[]>([]);

  function setStroke(stroke: ScreenPoint[]): void {
    strokeRef.current = stroke;
    setVisibleStroke(stroke);
  }

  async function saveStroke(stroke: ScreenPoint[]): Promise<void> {
    const positions = await unprojectPoints(viewer.map, stroke);
    const points: Drawing['points'] = positions.filter(position => position !== null).map(({lat, lon}) => [lat, lon]);
    if (points.length >= 2) addDrawing({type, points, color});
    else notify('info', 'Drawings stick to the ground. Keep the stroke on the Earth.');
  }

  function finishStroke(endPoint: ScreenPoint): void {
    const stroke = extendStroke(type, strokeRef.current, endPoint);
    setStroke(stroke);
    if (stroke.length < 2) return;
    void saveStroke(stroke)
      .catch((error: Error) => notify('error', error.message))
      .finally(() => setVisibleStroke(current => (current === stroke ? [] : current)));
  }

  const gesture = Gesture.Pan()
    .withTestId('stroke')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({x, y}) => setStroke([[x, y]]))
    .onUpdate(({x, y}) => setStroke(extendStroke(type, strokeRef.current, [x, y])))
    .onEnd(({x, y}, isCompleted) => (isCompleted ? finishStroke([x, y]) : setStroke([])));

  return (
    <GestureDetector gesture={gesture}>
      <Box collapsable={false} pointerEvents="box-only" position="absolute" inset={0}>
        {visibleStroke.length >= 2 && <StrokePreview type={type} stroke={visibleStroke} color={color} />}
      </Box>
    </GestureDetector>
  );
}
