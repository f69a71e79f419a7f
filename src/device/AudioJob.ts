/** Receives the completed fraction, from 0 to 1. It never decreases within a job. */
export type ProgressListener = (fraction: number) => void;

/** Block-wise work that runs off the JavaScript thread. */
export interface AudioJob<Result> {
  /** Rejects with an AppError. A job that fails or is cancelled has removed its output file. */
  result: Promise<Result>;
  /** Makes `result` reject with `cancelled`, also while paused. No effect once it has settled. */
  cancel(): void;
  setPaused(isPaused: boolean): void;
}
