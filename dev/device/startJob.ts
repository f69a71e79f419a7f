import { AppError } from '../../src/core/AppError';
import type { AudioJob, ProgressListener } from '../../src/device/AudioJob';

/** Reports `fraction`, waits while the job is paused, and rejects once it is cancelled. */
export type Checkpoint = (fraction: number) => Promise<void>;

/** `cancellation` resolves when the job is cancelled. */
export type JobOperation<Result> = (
  checkpoint: Checkpoint,
  cancellation: Promise<void>,
) => Promise<Result>;

/** Runs `operation` on the JavaScript thread. Pause and cancel take effect at its next checkpoint. */
export function startJob<Result>(
  operation: JobOperation<Result>,
  onProgress: ProgressListener,
): AudioJob<Result> {
  let isCancelled = false;
  let isPaused = false;
  let notifyStateChange = () => {};
  let notifyCancellation = () => {};
  const cancellation = new Promise<void>(resolve => {
    notifyCancellation = resolve;
  });

  async function checkpoint(fraction: number): Promise<void> {
    while (isPaused && !isCancelled) {
      await new Promise<void>(resolve => {
        notifyStateChange = resolve;
      });
    }
    if (isCancelled) {
      throw new AppError('cancelled', 'The job was cancelled.');
    }
    onProgress(fraction);
  }

  return {
    // The caller receives the job before its first checkpoint runs.
    result: Promise.resolve().then(() => operation(checkpoint, cancellation)),
    cancel() {
      isCancelled = true;
      notifyCancellation();
      notifyStateChange();
    },
    setPaused(shouldPause) {
      isPaused = shouldPause;
      notifyStateChange();
    },
  };
}
