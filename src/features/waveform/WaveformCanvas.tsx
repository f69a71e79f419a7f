import {
  Canvas,
  createPicture,
  Group,
  Path,
  Picture,
  Rect,
} from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { LoopRegion } from '../../core/loop';
import type { TimeMap } from '../../core/timeMap';
import { mapTimeToX, type Viewport } from '../../core/viewport';
import { useCanvasFont, useColors } from '../../theme';
import { drawTimeAxis, TIME_AXIS_HEIGHT } from './timeAxis';
import { useWaveformPyramid } from './useWaveformPyramid';
import { createVisibleBars } from './visibleBars';

/** Room above the bars for the playhead's marker. */
export const BARS_TOP = 10;
const BARS_INSET = 5;
const AXIS_GAP = 4;
const PLAYHEAD_MARKER_PATH = 'M -5.5 0 L 5.5 0 L 0 7 Z';
/** The canvas overhangs the waveform, so that the marker is whole at both ends. */
const OVERHANG = 6;

export function getBarsHeight(waveformHeight: number): number {
  return waveformHeight - BARS_TOP - AXIS_GAP - TIME_AXIS_HEIGHT;
}

interface WaveformCanvasProps {
  timeMap: TimeMap;
  viewport: DerivedValue<Viewport>;
  playheadResultMs: DerivedValue<number>;
  loopRegion: DerivedValue<LoopRegion | null>;
  width: number;
  height: number;
}

export function WaveformCanvas({
  timeMap,
  viewport,
  playheadResultMs,
  loopRegion,
  width,
  height,
}: WaveformCanvasProps) {
  const colors = useColors();
  const font = useCanvasFont();
  const pyramid = useWaveformPyramid();
  const durationMs = timeMap.resultDurationMs;
  const barsHeight = getBarsHeight(height);
  const axisTop = height - TIME_AXIS_HEIGHT;

  const bars = useDerivedValue(() =>
    createVisibleBars(pyramid.value, timeMap, viewport.value, {
      x: 0,
      y: BARS_TOP + BARS_INSET,
      width,
      height: barsHeight - 2 * BARS_INSET,
    }),
  );

  const axis = useDerivedValue(() =>
    createPicture(canvas =>
      drawTimeAxis(
        canvas,
        { viewport: viewport.value, durationMs, width, top: axisTop },
        font,
        colors,
      ),
    ),
  );

  const loopBounds = useDerivedValue(() => {
    const { startMs, endMs } = loopRegion.value ?? { startMs: 0, endMs: 0 };
    const x = mapTimeToX(viewport.value, startMs, durationMs, width);
    return {
      x,
      y: BARS_TOP,
      width: mapTimeToX(viewport.value, endMs, durationMs, width) - x,
      height: barsHeight,
    };
  });

  const playheadX = useDerivedValue(() =>
    mapTimeToX(viewport.value, playheadResultMs.value, durationMs, width),
  );
  const playedBounds = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: Math.max(0, playheadX.value),
    height,
  }));
  const playheadTransform = useDerivedValue(() => [
    { translateX: playheadX.value },
  ]);

  return (
    <Canvas
      style={{ width: width + 2 * OVERHANG, height, marginLeft: -OVERHANG }}
    >
      <Group transform={[{ translateX: OVERHANG }]}>
        <Group clip={{ x: 0, y: 0, width, height }}>
          <Rect rect={loopBounds} color={colors.surface} />
          <Path path={bars} color={colors.inactive} />
          <Group clip={playedBounds}>
            <Path path={bars} color={colors.textPrimary} />
          </Group>
        </Group>
        <Picture picture={axis} />
        <Group transform={playheadTransform} color={colors.textPrimary}>
          <Path path={PLAYHEAD_MARKER_PATH} />
          <Rect x={-0.5} y={0} width={1} height={axisTop + 7} />
        </Group>
      </Group>
    </Canvas>
  );
}
