import {BottomTabBar, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useModeParts} from '@skyperch/app/components/viewer/parts';
import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle, useDerivedValue, withTiming} from 'react-native-reanimated';

const SLIDE_DISTANCE = 100;
// Out of the layout, so that the map takes the room in one step and is not resized all through the slide.
const OVER_THE_MAP = {position: 'absolute', right: 0, bottom: 0, left: 0} as const;

/** Slides away while a mode of the Viewer needs the room. */
export function SlidingTabBar(props: BottomTabBarProps): ReactNode {
  const isAway = useModeParts().needsRoom === true && props.state.routes[props.state.index].name === 'viewer';
  const offset = useDerivedValue(() => withTiming(isAway ? SLIDE_DISTANCE : 0), [isAway]);
  const slide = useAnimatedStyle(() => ({display: offset.value === SLIDE_DISTANCE ? 'none' : 'flex', transform: [{translateY: offset.value}]}), [offset]);
  return (
    <Animated.View style={[isAway && OVER_THE_MAP, slide]}>
      <BottomTabBar {...props} />
    </Animated.View>
  );
}
