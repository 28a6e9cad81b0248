import {Box} from '@skyperch/app/components/core';
import type {ScreenPoint} from '@skyperch/app/field/pageRequests';
import type {PixelBox} from '@skyperch/domain/frames';
import {type ReactNode, useMemo, useRef, useState} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

function computeRectangle(start: {x: number; y: number}, end: {x: number; y: number}): PixelBox {
  return {left: Math.min(start.x, end.x), top: Math.min(start.y, end.y), width: Math.abs(end.x - start.x), height: Math.abs(end.y - start.y)};
}

/** Covers the map, draws the rectangle of a drag in progress, and passes its opposite corners to `onDraw` on release. */
export function RectangleDrawer({onDraw}: {onDraw: (corners: ScreenPoint[]) => void}): ReactNode {
  const [rectangle, setRectangle] = useState<PixelBox>();
  const startPoint = useRef({x: 0, y: 0});

  const gesture = useMemo(() => {
    return Gesture.Pan()
      .withTestId('draw-rectangle')
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({x, y}) => {
        startPoint.current = {x, y};
      })
      .onUpdate(point => setRectangle(computeRectangle(startPoint.current, point)))
      .onEnd(({x, y}, isCompleted) => {
        if (isCompleted)
          onDraw([
            [startPoint.current.x, startPoint.current.y],
            [x, y],
          ]);
      })
      .onFinalize(() => setRectangle(undefined));
  }, [onDraw]);

  return (
    <GestureDetector gesture={gesture}>
      <Box collapsable={false} position="absolute" inset={0} overflow="hidden">
        {rectangle && <Box position="absolute" borderWidth={2} borderColor="accent" {...rectangle} />}
      </Box>
    </GestureDetector>
  );
}
