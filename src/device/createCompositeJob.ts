import { AppError } from '../core/AppError';
import type { AudioJob } from './AudioJob';

export interface StepRunner {
  /** Starts a job and forwards pause and cancel to it. Throws `cancelled` instead of starting it after a cancel. */
  runJob<Result>(startJob: () => AudioJob<Result>): Promise<Result>;
  /** Awaits work that cannot be stopped. A cancel rejects at once and leaves `promise` running. */
  waitUnlessCancelled<Result>(promise: Promise<Result>): Promise<Result>;
  throwIfCancelled(): void;
}

function createCancelledError(): AppError {
  return new AppError('cancelled', 'The job was cancelled.');
}

/** Presents the consecutive steps of `operation` as one job. */
export function createCompositeJob<Result>(
  operation: (steps: StepRunner) => Promise<Result>,
): AudioJob<Result> {
  let currentStep: AudioJob<unknown> | null = null;
  let isCancelled = false;
  let isPaused = false;

  function throwIfCancelled(): void {
    if (isCancelled) {
      throw createCancelledError();
    }
  }

  async function runJob<StepResult>(
    startJob: () => AudioJob<StepResult>,
  ): Promise<StepResult> {
    throwIfCancelled();
    const step = startJob();
    currentStep = step;
    if (isPaused) {
      step.setPaused(true);
    }
    try {
      return await step.result;
    } finally {
      currentStep = null;
    }
  }

  function waitUnlessCancelled<StepResult>(
    promise: Promise<StepResult>,
  ): Promise<StepResult> {
    return runJob(() => {
      let cancel = () => {};
      const result = new Promise<StepResult>((resolve, reject) => {
        cancel = () => reject(createCancelledError());
        promise.then(resolve, reject);
      });
      return { result, cancel, setPaused() {} };
    });
  }

  return {
    result: operation({ runJob, waitUnlessCancelled, throwIfCancelled }),
    cancel() {
      isCancelled = true;
      currentStep?.cancel();
    },
    setPaused(shouldPause) {
      isPaused = shouldPause;
      currentStep?.setPaused(shouldPause);
    },
  };
}
