import type {ChartPoint} from '@skyperch/app/components/charts/chartGeometry';
import {Box} from '@skyperch/app/components/core';
import type {KeyboardEvent, ReactNode} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const HORIZONTAL_DRAG_THRESHOLD = 6;
const LONG_PRESS_MILLISECONDS = 200;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface CursorStep {
  right: number;
  up: number;
}

const KEY_STEPS: Partial<Record<string, CursorStep>> = {
  ArrowLeft: {right: -1, up: 0},
  ArrowRight: {right: 1, up: 0},
  ArrowDown: {right: 0, up: -1},
  ArrowUp: {right: 0, up: 1},
};

interface ChartCursorAreaProps {
  label: string;
  valueText: string;
  index: number;
  count: number;
  onTouch: (point: ChartPoint) => void;
  onStep: (step: CursorStep) => void;
  children: ReactNode;
}

/** Moves a chart's cursor by touch, keyboard or screen reader. A quick vertical swipe is left to the enclosing scroll view. */
export function ChartCursorArea({label, valueText, index, count, onTouch, onStep, children}: ChartCursorAreaProps): ReactNode {
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-HORIZONTAL_DRAG_THRESHOLD, HORIZONTAL_DRAG_THRESHOLD]).onStart(onTouch).onUpdate(onTouch),
    Gesture.Pan().runOnJS(true).activateAfterLongPress(LONG_PRESS_MILLISECONDS).onStart(onTouch).onUpdate(onTouch),
    Gesture.Tap().runOnJS(true).maxDistance(HORIZONTAL_DRAG_THRESHOLD).onStart(onTouch),
  );

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    onStep({right: nativeEvent.actionName === 'increment' ? 1 : -1, up: 0});
  }

  const browserProps = {
    tabIndex: 0 as const,
    onKeyDown: (event: KeyboardEvent): void => {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onStep(step);
    },
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Box
        {...browserProps}
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}>
        {children}
      </Box>
    </GestureDetector>
  );
}
