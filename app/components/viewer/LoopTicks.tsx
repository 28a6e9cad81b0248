import {Box} from '@skyperch/app/components/core';
import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {listTicks, tickAt, type Tick} from '@skyperch/app/viewer/ticks';
import type {Stepping} from '@skyperch/app/viewer/useStepping';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {clamp} from '@skyperch/domain/numbers';
import {memo, useMemo, type ReactNode} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {useStore} from 'zustand';

const MIDDLE = TOUCH_TARGET / 2;
const CURSOR = {width: 4, height: 24};
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const SHAPES: Record<Tick['state'], string> = {loaded: 'm0 -4v8', loading: 'm0 -0.5v1', gap: 'm-2 -2l4 4m0 -4l-4 4'};

const TickMarks = memo(function TickMarks({ticks, width}: {ticks: Tick[]; width: number}): ReactNode {
  const pitch = width / Math.max(ticks.length, 1);
  const strokeWidth = clamp(pitch / 2.5, 1, 3);
  const outline = (state: Tick['state']): string => ticks.map((tick, index) => (tick.state === state ? `M${(index + 0.5) * pitch} ${MIDDLE}${SHAPES[state]}` : '')).join('');
  return (
    <Svg width={width} height={TOUCH_TARGET} aria-hidden>
      <Path d={outline('loaded')} stroke={COLORS['text.secondary']} strokeWidth={strokeWidth} strokeLinecap="round" />
      <Path d={outline('loading')} stroke={COLORS.border} strokeWidth={strokeWidth} strokeLinecap="round" />
      <Path d={outline('gap')} stroke={COLORS.warning} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
});

function describeTicks(ticks: Tick[]): string {
  const count = (state: Tick['state']): number => ticks.filter(tick => tick.state === state).length;
  return `${count('loaded')} loaded, ${count('loading')} loading, ${count('gap')} missing`;
}

/** A tick for each frame, and a cursor on the one that shows. Dragging scrubs. */
export function LoopTicks({stepBack, stepForward}: Stepping): ReactNode {
  const {map, session, showFrame} = useViewer();
  const [{frames, list}] = useLoops();
  const [{width}, handleLayout] = useMeasuredSize();
  const loadStates = useStore(map.status, status => status.loadStates);
  const ticks = useMemo(() => listTicks(frames, list?.gaps ?? [], loadStates), [frames, list?.gaps, loadStates]);
  const shown = useStore(map.status, status => ticks.findIndex(tick => tick.scanTime === status.scanTime));

  const scrubbing = useMemo(() => {
    function scrub({x}: {x: number}): void {
      const tick = tickAt(ticks, x / width);
      const {playing, seek} = session.getState();
      // A drag reports at the screen's refresh rate, mostly within one tick.
      const isShown = !playing && seek.scanTime === tick?.scanTime && seek.scanTime === map.status.getState().scanTime;
      if (tick && !isShown) showFrame(tick.scanTime);
    }
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrub).onUpdate(scrub);
  }, [ticks, width, map, session, showFrame]);

  const adjust = ({nativeEvent}: AccessibilityActionEvent): void => (nativeEvent.actionName === 'increment' ? stepForward() : stepBack());
  return (
    <GestureDetector gesture={scrubbing}>
      <Box
        id="loop-ticks"
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Loop position"
        aria-valuemin={0}
        aria-valuemax={ticks.length}
        aria-valuenow={shown + 1}
        aria-valuetext={`Scan ${shown + 1} of ${ticks.length}: ${describeTicks(ticks)}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={adjust}
        onLayout={handleLayout}
        flex={1}
        height={TOUCH_TARGET}
        justifyContent="center">
        <Box position="absolute">
          <TickMarks ticks={ticks} width={width} />
        </Box>
        {ticks.length === 0 && <Box height={2} radius="pill" bg="rule" />}
        {shown >= 0 && <Box position="absolute" left={((shown + 0.5) * width) / ticks.length - CURSOR.width / 2} {...CURSOR} radius="pill" bg="accent" />}
      </Box>
    </GestureDetector>
  );
}
