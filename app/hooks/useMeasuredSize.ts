import {useState} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';

export type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's size, and the `onLayout` handler that measures it. */
export function useMeasuredSize(initialSize: Size = {width: 0, height: 0}): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const {width, height} = nativeEvent.layout;
    // A browser reports zero width while another screen covers the view.
    if (width > 0) setSize(current => (current.width === width && current.height === height ? current : {width, height}));
  }

  return [size, handleLayout];
}
