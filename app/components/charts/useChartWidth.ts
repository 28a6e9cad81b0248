import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import type {LayoutChangeEvent} from 'react-native';

const INITIAL_SIZE = {width: 328, height: 0};

/** Returns the measured width of a container and the `onLayout` handler that measures it. */
export function useChartWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [{width}, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  return [width, handleLayout];
}
