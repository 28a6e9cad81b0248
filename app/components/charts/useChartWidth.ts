import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

const INITIAL_WIDTH = 328;

/** Returns the measured width of a container and the `onLayout` handler that measures it. */
export function useChartWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A browser reports zero width while another screen covers this one.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}
