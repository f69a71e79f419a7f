import { AudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from '../core/pcm';
import type { AudioOutput } from '../device/AudioOutput';
import {
  getContextFrame,
  startAudioApiQueue,
  type AudioApiQueue,
} from './audioApiQueue';

export function createAudioApiOutput(): AudioOutput {
  const queues = new Set<AudioApiQueue>();
  let context: AudioContext | null = null;

  function releaseQueues(): void {
    queues.forEach(queue => queue.release());
  }

  return {
    async resume() {
      // The queue node does not resample, and a context defaults to the device's rate.
      context ??= new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      await context.resume();
    },

    async suspend() {
      releaseQueues();
      await context?.suspend();
    },

    async close() {
      releaseQueues();
      const closingContext = context;
      context = null;
      await closingContext?.close();
    },

    getCurrentFrame: () => (context ? getContextFrame(context) : 0),

    startQueue(request) {
      if (!context) {
        throw new Error('startQueue was called before resume');
      }
      const queue = startAudioApiQueue(context, request, () =>
        queues.delete(queue),
      );
      queues.add(queue);
      return queue;
    },
  };
}
