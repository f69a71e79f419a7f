import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Gives timers and long-lived callbacks the value of the latest render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
