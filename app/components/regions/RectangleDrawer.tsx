import {Box} from '@skyperch/app/components/core';
import type {PixelBox} from '@skyperch/domain/frames';
import {type ReactNode, useMemo, useState} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** Pixel coordinates from the map's top left. */
export type Pixel = [x: number, y: number];

/** Covers the map, draws the rectangle of a drag in progress, and passes its opposite corners to `onDraw` on release. */
export function RectangleDrawer({onDraw}: {onDraw: (corners: Pixel[]) => void}): ReactNode {
  const [rectangle, setRectangle] = useState<PixelBox>();

  const gesture = useMemo(() => {
    let start = {x: 0, y: 0};
    return Gesture.Pan()
      .withTestId('draw-rectangle')
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({x, y}) => {
        start = {x, y};
      })
      .onUpdate(({x, y}) => setRectangle({left: Math.min(start.x, x), top: Math.min(start.y, y), width: Math.abs(x - start.x), height: Math.abs(y - start.y)}))
      .onEnd(({x, y}, isCompleted) => {
        if (isCompleted)
          onDraw([
            [start.x, start.y],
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
