import { useState } from 'react';
import type { SpeedPoint } from '../../core/timeMap';

/** A typed value outside its range, which stays in its field until `point` changes or another is selected. */
export function useRejectedValue(
  point: SpeedPoint,
): [number | null, (value: number | null) => void] {
  const [entry, setEntry] = useState({ point, value: null as number | null });
  if (entry.point !== point) {
    setEntry({ point, value: null });
  }
  return [entry.value, value => setEntry({ point, value })];
}
