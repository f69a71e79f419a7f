import { useEffect, useState } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MS_PER_SECOND } from '../../core/duration';

/** A longer gap between frames, such as time in the background, does not skip ahead. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface SceneClock {
  seconds: SharedValue<number>;
  isPlaying: boolean;
  /** At the end, it starts again from the beginning. */
  play(): void;
  pause(): void;
}

/** Starts at once, unless the system asks for reduced motion. */
export function useSceneClock(durationSeconds: number): SceneClock {
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const seconds = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const intervalMs = Math.min(
      timeSincePreviousFrame ?? 0,
      MAX_FRAME_INTERVAL_MS,
    );
    seconds.value = Math.min(
      durationSeconds,
      seconds.value + intervalMs / MS_PER_SECOND,
    );
    if (seconds.value === durationSeconds) {
      scheduleOnRN(setIsPlaying, false);
    }
  }, false);
  useEffect(
    () => frameCallback.setActive(isPlaying),
    [frameCallback, isPlaying],
  );

  return {
    seconds,
    isPlaying,
    play() {
      if (seconds.value >= durationSeconds) {
        seconds.value = 0;
      }
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
  };
}
