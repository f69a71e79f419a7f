import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { WaveformPyramid } from '../../core/waveform';
import { useAppSelector } from '../../store/hooks';

/** The open project's peaks, copied to the UI thread once. A worklet that captured them would copy them at every render. */
export function useWaveformPyramid(): SharedValue<WaveformPyramid | null> {
  const pyramid = useAppSelector(state => state.editor.waveform);
  const sharedPyramid = useSharedValue<WaveformPyramid | null>(null);
  useEffect(() => {
    sharedPyramid.value = pyramid;
  }, [pyramid, sharedPyramid]);
  return sharedPyramid;
}
