import { useCallback, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createEditGroup, type EditGroup } from './editGroup';
import { useLatestRef } from './useLatestRef';

/** Bounds React renders during a drag, and still lets an edit be heard within 150 ms. */
const REPORT_INTERVAL_MS = 90;

/** Pan options that leave vertical drags to the enclosing scroll view. */
export const HORIZONTAL_DRAG_OFFSETS = {
  activeOffsetX: [-4, 4] as [number, number],
  failOffsetY: [-14, 14] as [number, number],
};

export interface DragReporter<Value> {
  /** A worklet to call on every frame of the drag. */
  reportMove(value: Value): void;
  /** A worklet to call once, with the final value. */
  reportEnd(value: Value): void;
}

/** Passes a UI-thread drag to `onChange` at a limited rate, with one group for the whole drag. */
export function useDragReporter<Value>(
  onChange: (value: Value, group: EditGroup) => void,
): DragReporter<Value> {
  const onChangeRef = useLatestRef(onChange);
  const groupRef = useRef<EditGroup | null>(null);
  const lastReportTimeMs = useSharedValue(0);

  const deliverValue = useCallback(
    (value: Value, isFinal: boolean) => {
      const group = groupRef.current ?? createEditGroup();
      groupRef.current = isFinal ? null : group;
      onChangeRef.current(value, group);
    },
    [onChangeRef],
  );

  function reportMove(value: Value) {
    'worklet';
    if (Date.now() - lastReportTimeMs.value >= REPORT_INTERVAL_MS) {
      lastReportTimeMs.value = Date.now();
      scheduleOnRN(deliverValue, value, false);
    }
  }

  function reportEnd(value: Value) {
    'worklet';
    scheduleOnRN(deliverValue, value, true);
  }

  return { reportMove, reportEnd };
}
