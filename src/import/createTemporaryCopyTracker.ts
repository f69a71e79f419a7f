import type { MediaPicker } from '../device/MediaPicker';

export interface TemporaryCopyTracker {
  /** Keeps the pickers' copies until `operation` settles. */
  retainDuring<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Removes all copies, unless an operation still retains them. Never rejects. */
  removeIfUnused(): Promise<void>;
}

/**
 * A picker can only remove all its copies at once, and a download outlives a cancelled import.
 * Removal therefore waits for the last operation that uses a copy.
 */
export function createTemporaryCopyTracker(
  mediaPicker: MediaPicker,
): TemporaryCopyTracker {
  let operationCount = 0;
  return {
    async retainDuring(operation) {
      operationCount += 1;
      try {
        return await operation();
      } finally {
        operationCount -= 1;
      }
    },
    async removeIfUnused() {
      if (operationCount === 0) {
        // Start-up recovery repeats a removal that fails.
        await mediaPicker.removeTemporaryCopies().catch(() => undefined);
      }
    },
  };
}
