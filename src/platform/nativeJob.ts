import { AppError, type ErrorCode } from '../core/AppError';
import type { AudioJob } from '../device/AudioJob';

/** The methods that every C++ module with jobs declares in its specification. */
export interface NativeJobModule {
  cancel(jobId: number): void;
  setPaused(jobId: number, isPaused: boolean): void;
}

/** How native/jobs/PromiseJobRunner rejects. An exception thrown by JSI has no `code`. */
interface NativeJobError {
  code?: ErrorCode;
  message: string;
}

let lastJobId = 0;

export function createJobId(): number {
  lastJobId += 1;
  return lastJobId;
}

/** Calls `callModule` at once, and converts whatever it throws or rejects with to an AppError. */
export async function runNativeCall<Result>(
  callModule: () => Promise<Result>,
): Promise<Result> {
  try {
    return await callModule();
  } catch (error) {
    const { code = 'unexpected_error', message } = error as NativeJobError;
    throw new AppError(code, message);
  }
}

/** `startJob` must pass `jobId` to `module` before it first awaits. */
export function startNativeJob<Result>(
  module: NativeJobModule,
  startJob: (jobId: number) => Promise<Result>,
): AudioJob<Result> {
  const jobId = createJobId();
  return {
    result: runNativeCall(() => startJob(jobId)),
    cancel: () => module.cancel(jobId),
    setPaused: isPaused => module.setPaused(jobId, isPaused),
  };
}
