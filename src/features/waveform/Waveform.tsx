import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { LOOP_EDGES, type LoopEdge } from '../../core/loop';
import { mapToResultMs } from '../../core/timeMap';
import { createViewport } from '../../core/viewport';
import { selectLoopRegion, selectTimeMap } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN } from '../../theme';
import { LoopHandle } from '../loop/LoopHandle';
import type { Playhead } from '../transport/usePlayhead';
import { PositionSlider } from './PositionSlider';
import type { ViewportControl } from './useViewport';
import { useWaveformGesture } from './useWaveformGesture';
import { BARS_TOP, getBarsHeight, WaveformCanvas } from './WaveformCanvas';

interface WaveformProps {
  playhead: Playhead;
  viewportControl: ViewportControl;
  height: number;
  onSelectLoopEdge(edge: LoopEdge): void;
}

export function Waveform({
  playhead,
  viewportControl,
  height,
  onSelectLoopEdge,
}: WaveformProps) {
  const timeMap = useAppSelector(selectTimeMap);
  const region = useAppSelector(selectLoopRegion);
  const [width, handleLayout] = useLayoutWidth();
  const { viewport } = viewportControl;
  const { sourceMs } = playhead;
  const playheadResultMs = useDerivedValue(() =>
    mapToResultMs(timeMap, sourceMs.value),
  );

  // A dragged handle is ahead of the store, so its region takes precedence until the store has it.
  const draggedRegion = useSharedValue(region);
  const isDraggingHandle = useSharedValue(false);
  useEffect(() => {
    if (!isDraggingHandle.value) {
      draggedRegion.value = region;
    }
  }, [region, draggedRegion, isDraggingHandle]);

  // Turns the page when the playhead leaves a zoomed view. A loop keeps the view where the user put it.
  useAnimatedReaction(
    () => playheadResultMs.value / timeMap.resultDurationMs,
    (fraction, previousFraction) => {
      const { start, span } = viewport.value;
      const wasVisible =
        previousFraction !== null &&
        previousFraction >= start &&
        previousFraction <= start + span;
      if (
        !region &&
        wasVisible &&
        (fraction < start || fraction > start + span)
      ) {
        viewport.value = createViewport(fraction, span);
      }
    },
  );

  const gesture = useWaveformGesture(playhead, viewportControl, timeMap, width);

  return (
    <View style={styles.container}>
      <PositionSlider resultMs={playheadResultMs}>
        <GestureDetector gesture={gesture}>
          <View onLayout={handleLayout}>
            <WaveformCanvas
              timeMap={timeMap}
              viewport={viewport}
              playheadResultMs={playheadResultMs}
              loopRegion={draggedRegion}
              width={width}
              height={height}
            />
          </View>
        </GestureDetector>
      </PositionSlider>
      {region &&
        LOOP_EDGES.map(edge => (
          <LoopHandle
            key={edge}
            edge={edge}
            region={region}
            draggedRegion={draggedRegion}
            isDraggingHandle={isDraggingHandle}
            viewport={viewport}
            durationMs={timeMap.resultDurationMs}
            bounds={{
              x: PAGE_MARGIN,
              y: BARS_TOP,
              width,
              height: getBarsHeight(height),
            }}
            onSelect={onSelectLoopEdge}
          />
        ))}
    </View>
  );
}

// The margins are inside the container, so that a handle at either end can be touched there.
const styles = StyleSheet.create({
  container: { paddingHorizontal: PAGE_MARGIN, overflow: 'hidden' },
});
