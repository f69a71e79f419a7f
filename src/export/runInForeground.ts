import type { AudioJob, ProgressListener } from '../device/AudioJob';
import type { SystemControls } from '../device/SystemControls';

/** Before this much work has been timed, an estimate is mostly noise. */
const MIN_TIMED_MS = 500;

export interface TimedProgress {
  /** From 0 to 1; it never decreases. */
  fraction: number;
  /** Null until it can be estimated. Time in the background does not count. */
  remainingMs: number | null;
}

/** Keeps the screen awake during a job, pauses it in the background and estimates the time left. */
export function runInForeground<Result>(
  system: SystemControls,
  startJob: (onProgress: ProgressListener) => AudioJob<Result>,
  onProgress: (progress: TimedProgress) => void,
): Pick<AudioJob<Result>, 'result' | 'cancel'> {
  let earlierActiveMs = 0;
  let activeSince: number | null = null;

  function getActiveMs(): number {
    return (
      earlierActiveMs + (activeSince === null ? 0 : Date.now() - activeSince)
    );
  }

  const job = startJob(fraction => {
    const activeMs = getActiveMs();
    const canEstimate = activeMs >= MIN_TIMED_MS && fraction > 0;
    onProgress({
      fraction,
      remainingMs: canEstimate ? (activeMs * (1 - fraction)) / fraction : null,
    });
  });

  function applyForeground(isInForeground: boolean): void {
    earlierActiveMs = getActiveMs();
    activeSince = isInForeground ? Date.now() : null;
    job.setPaused(!isInForeground);
  }

  applyForeground(system.isInForeground());
  const removeListener = system.onForegroundChange(applyForeground);
  system.setKeepAwake(true);

  return {
    result: job.result.finally(() => {
      removeListener();
      system.setKeepAwake(false);
    }),
    cancel: () => job.cancel(),
  };
}
