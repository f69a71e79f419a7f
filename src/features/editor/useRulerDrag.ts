import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EditGroup } from '../../components/editGroup';
import {
  HORIZONTAL_DRAG_OFFSETS,
  useDragReporter,
} from '../../components/useDragReporter';
import { clamp } from '../../core/clamp';
import { roundToStep } from '../../core/duration';
import { useAppDispatch } from '../../store/hooks';
import { playHapticTick } from '../../store/systemThunks';
import { TRANSITION } from '../../theme';

interface RulerDragOptions {
  testID: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** A worklet that gives the unsnapped value under the finger. */
  getDraggedValue(startValue: number, translationX: number, x: number): number;
  onChange(value: number, group: EditGroup): void;
}

/** Snaps a horizontal drag to steps, with a haptic tick at each. `position` is the value to draw. */
export function useRulerDrag({
  testID,
  value,
  minimum,
  maximum,
  step,
  getDraggedValue,
  onChange,
}: RulerDragOptions) {
  const dispatch = useAppDispatch();
  const position = useSharedValue(value);
  const startValue = useSharedValue(value);
  const snappedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  const { reportMove, reportEnd } = useDragReporter(onChange);

  useEffect(() => {
    if (!isDragging.value) {
      position.value = withTiming(value, TRANSITION);
    }
  }, [value, position, isDragging]);

  function playTick() {
    dispatch(playHapticTick());
  }

  const gesture = usePanGesture({
    activeOffsetX: HORIZONTAL_DRAG_OFFSETS.activeOffsetX,
    failOffsetY: HORIZONTAL_DRAG_OFFSETS.failOffsetY,
    testID,
    onActivate: () => {
      isDragging.value = true;
      startValue.value = value;
      snappedValue.value = value;
    },
    onUpdate: event => {
      position.value = clamp(
        getDraggedValue(startValue.value, event.translationX, event.x),
        minimum,
        maximum,
      );
      const nextValue = clamp(
        roundToStep(position.value, step),
        minimum,
        maximum,
      );
      if (nextValue !== snappedValue.value) {
        snappedValue.value = nextValue;
        scheduleOnRN(playTick);
        reportMove(nextValue);
      }
    },
    onDeactivate: () => {
      isDragging.value = false;
      position.value = withTiming(snappedValue.value, TRANSITION);
      reportEnd(snappedValue.value);
    },
  });

  return { gesture, position };
}
