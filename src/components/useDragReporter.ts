import { useEffect, useState } from 'react';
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

/** A value that arrives within the interval is delivered at its end, so a resting finger is reported too. */
function createDragThrottle<Value>(
  onChange: (value: Value, group: EditGroup) => void,
) {
  let group = createEditGroup();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingMove: { value: Value } | null = null;

  function cancelTimer() {
    clearTimeout(timer);
    timer = undefined;
    pendingMove = null;
  }

  function deliverPendingMove() {
    const move = pendingMove;
    cancelTimer();
    if (move) {
      timer = setTimeout(deliverPendingMove, REPORT_INTERVAL_MS);
      onChange(move.value, group);
    }
  }

  function receiveMove(value: Value) {
    pendingMove = { value };
    if (timer === undefined) {
      deliverPendingMove();
    }
  }

  function receiveEnd(value: Value) {
    cancelTimer();
    onChange(value, group);
    group = createEditGroup();
  }

  return { receiveMove, receiveEnd, cancelTimer };
}

/** Passes a UI-thread drag to `onChange` at a limited rate, with one group for the whole drag. */
export function useDragReporter<Value>(
  onChange: (value: Value, group: EditGroup) => void,
): DragReporter<Value> {
  const onChangeRef = useLatestRef(onChange);
  const [{ receiveMove, receiveEnd, cancelTimer }] = useState(() =>
    createDragThrottle<Value>((value, group) =>
      onChangeRef.current(value, group),
    ),
  );
  useEffect(() => cancelTimer, [cancelTimer]);

  function reportMove(value: Value) {
    'worklet';
    scheduleOnRN(receiveMove, value);
  }

  function reportEnd(value: Value) {
    'worklet';
    scheduleOnRN(receiveEnd, value);
  }

  return { reportMove, reportEnd };
}
