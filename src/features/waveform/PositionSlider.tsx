import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getAdjustableProps } from '../../components/adjustable';
import { useDerivedText } from '../../components/useDerivedText';
import {
  describeDuration,
  MS_PER_SECOND,
  roundToStep,
} from '../../core/duration';
import { useAppDispatch } from '../../store/hooks';
import { seekToResultMs } from '../../store/playback';

const SEEK_STEP_MS = 5000;

interface PositionSliderProps {
  resultMs: DerivedValue<number>;
  children: ReactNode;
}

/** Presents the waveform to a screen reader as the playback position. */
export function PositionSlider({ resultMs, children }: PositionSliderProps) {
  const dispatch = useAppDispatch();
  const valueText = useDerivedText(
    useDerivedValue(() =>
      describeDuration(roundToStep(resultMs.value, MS_PER_SECOND)),
    ),
    describeDuration(0),
  );
  return (
    <View
      {...getAdjustableProps('Playback position', valueText, direction =>
        dispatch(seekToResultMs(resultMs.value + direction * SEEK_STEP_MS)),
      )}
    >
      {children}
    </View>
  );
}
