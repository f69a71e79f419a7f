import type { ProgressListener } from './AudioJob';

/**
 * Combines an open-ended number of phases into one fraction that never decreases. The returned
 * function starts a phase that covers `share` (0 to 1) of the distance that remains. A phase that
 * reports nothing covers no distance.
 */
export function createPhasedProgress(
  onProgress: ProgressListener,
): (share: number) => ProgressListener {
  let totalFraction = 0;
  return function startPhase(share) {
    const startFraction = totalFraction;
    return phaseFraction => {
      totalFraction = Math.max(
        totalFraction,
        startFraction + (1 - startFraction) * share * phaseFraction,
      );
      onProgress(totalFraction);
    };
  };
}
