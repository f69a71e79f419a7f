import { AppError } from '../../src/core/AppError';

/** Pause and cancellation for block-wise work on the JavaScript thread. */
export interface JobSignals {
  /** Yields to the event loop, waits while paused, and rejects with `cancelled` once cancelled. */
  waitForNextBlock(): Promise<void>;
  cancel(): void;
  setPaused(isPaused: boolean): void;
}

/** Unlike a timer, a message is not throttled in a background tab or stopped by fake timers. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createJobSignals(): JobSignals {
  let isPaused = false;
  let isCancelled = false;
  let notifyChange = () => {};

  function waitForChange(): Promise<void> {
    return new Promise(resolve => {
      notifyChange = resolve;
    });
  }

  return {
    async waitForNextBlock() {
      await yieldToEventLoop();
      while (isPaused && !isCancelled) {
        await waitForChange();
      }
      if (isCancelled) {
        throw new AppError('cancelled', 'The job was cancelled');
      }
    },
    cancel() {
      isCancelled = true;
      notifyChange();
    },
    setPaused(value) {
      isPaused = value;
      notifyChange();
    },
  };
}
