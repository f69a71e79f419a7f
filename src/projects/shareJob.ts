import type { AudioJob, ProgressListener } from '../device/AudioJob';
import { createCompositeJob } from '../device/createCompositeJob';

export interface SharedJob<Result> {
  /** Resolves when the underlying job has ended in any way. */
  completion: Promise<unknown>;
  /** False once every subscriber has cancelled. */
  hasSubscribers(): boolean;
  subscribe(onProgress: ProgressListener): AudioJob<Result>;
}

interface Subscriber {
  onProgress: ProgressListener;
  isPaused: boolean;
}

/** Runs one job for several callers. It is paused or cancelled only when all of them ask for that. */
export function shareJob<Result>(
  startJob: (onProgress: ProgressListener) => AudioJob<Result>,
): SharedJob<Result> {
  const subscribers = new Set<Subscriber>();
  const job = startJob(fraction =>
    subscribers.forEach(subscriber => subscriber.onProgress(fraction)),
  );

  function updateJob(): void {
    if (subscribers.size === 0) {
      job.cancel();
    } else {
      job.setPaused([...subscribers].every(({ isPaused }) => isPaused));
    }
  }

  function subscribe(onProgress: ProgressListener): AudioJob<Result> {
    const subscriber = { onProgress, isPaused: false };
    subscribers.add(subscriber);
    updateJob();
    const wait = createCompositeJob(steps =>
      steps.waitUnlessCancelled(job.result),
    );
    return {
      result: wait.result,
      cancel() {
        wait.cancel();
        subscribers.delete(subscriber);
        updateJob();
      },
      setPaused(isPaused) {
        subscriber.isPaused = isPaused;
        updateJob();
      },
    };
  }

  return {
    completion: job.result.catch(() => undefined),
    hasSubscribers: () => subscribers.size > 0,
    subscribe,
  };
}
