import { useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { getPlayheadSourceMs } from '../../core/playhead';
import { selectPlaybackSettings } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';

export interface Playhead {
  /** The audible position, advanced on the UI thread. */
  sourceMs: SharedValue<number>;
  /** While true, a drag writes `sourceMs` and playback does not. */
  isScrubbing: SharedValue<boolean>;
}

export function usePlayhead(): Playhead {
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

  return { sourceMs, isScrubbing };
}
