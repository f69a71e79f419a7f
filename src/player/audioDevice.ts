import type { AudioOutput } from '../device/AudioOutput';
import type { AudioSession, NowPlaying } from '../device/AudioSession';

/** The output and the session as one resource. Operations run one at a time, in call order. */
export interface AudioDevice {
  start(): Promise<void>;
  /** Discards every queue. The lock-screen controls stay. */
  suspend(): void;
  /** No effect before the first start, or after release. */
  showNowPlaying(nowPlaying: NowPlaying): void;
  release(): void;
}

export function createAudioDevice(
  audioOutput: AudioOutput,
  audioSession: AudioSession,
): AudioDevice {
  let lastOperation = Promise.resolve();
  let isInUse = false;

  /** A failure is logged, and does not block later operations. */
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(error =>
      console.warn('An audio device operation failed', error),
    );
    return result;
  }

  return {
    start() {
      isInUse = true;
      return runInOrder(async () => {
        await audioSession.activate();
        await audioOutput.resume();
      });
    },

    suspend() {
      void runInOrder(() => audioOutput.suspend());
    },

    showNowPlaying(nowPlaying) {
      if (isInUse) {
        void runInOrder(() => audioSession.showNowPlaying(nowPlaying));
      }
    },

    release() {
      if (isInUse) {
        isInUse = false;
        void runInOrder(() => audioOutput.close());
        void runInOrder(() => audioSession.deactivate());
      }
    },
  };
}
