import { useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPlayheadSourceMs } from '../../core/playhead';
import { selectPlaybackSettings } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { seekToSourceMs } from '../../store/playback';

/** The three functions are worklets, for gestures. */
export interface Playhead {
  /** The audible position, advanced on the UI thread. */
  sourceMs: SharedValue<number>;
  seek(sourceMs: number): void;
  /** Moves the drawn playhead only, until finishScrub. */
  scrubTo(sourceMs: number): void;
  /** Seeks to the scrubbed position, or returns to the audible one when the drag was cancelled. */
  finishScrub(isCancelled: boolean): void;
}

export function usePlayhead(): Playhead {
  const dispatch = useAppDispatch();
  const playback = useAppSelector(state => state.editor.playback);
  const settings = useAppSelector(selectPlaybackSettings);
  const sourceMs = useSharedValue(playback.sourceMs);
  const isScrubbing = useSharedValue(false);

  const frameCallback = useFrameCallback(() => {
    if (!isScrubbing.value) {
      sourceMs.value = getPlayheadSourceMs(playback, settings, Date.now());
    }
  }, false);

  useEffect(() => {
    frameCallback.setActive(playback.status === 'playing');
    if (playback.status !== 'playing') {
      sourceMs.value = playback.sourceMs;
    }
  }, [frameCallback, playback, sourceMs]);

  function seekPlayer(timeMs: number) {
    dispatch(seekToSourceMs(timeMs));
    isScrubbing.value = false;
  }

  function seek(timeMs: number) {
    'worklet';
    scheduleOnRN(seekPlayer, timeMs);
  }

  function scrubTo(timeMs: number) {
    'worklet';
    isScrubbing.value = true;
    sourceMs.value = timeMs;
  }

  function finishScrub(isCancelled: boolean) {
    'worklet';
    if (isScrubbing.value && isCancelled) {
      isScrubbing.value = false;
      sourceMs.value = getPlayheadSourceMs(playback, settings, Date.now());
    } else if (isScrubbing.value) {
      seek(sourceMs.value);
    }
  }

  return { sourceMs, seek, scrubTo, finishScrub };
}
