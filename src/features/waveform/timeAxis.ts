import type { SkCanvas, SkFont } from '@shopify/react-native-skia';
import { createFillPaint, drawAxisLabel } from '../../components/drawing';
import { formatClock, MS_PER_SECOND } from '../../core/duration';
import { mapTimeToX, mapXToTime, type Viewport } from '../../core/viewport';
import type { Colors } from '../../theme';

export const TIME_AXIS_HEIGHT = 26;

/** Each pair is a label interval in milliseconds and the number of ticks that divide it. */
const LABEL_INTERVALS = [
  [100, 2],
  [200, 2],
  [500, 5],
  [1000, 5],
  [2000, 4],
  [5000, 5],
  [10_000, 5],
  [15_000, 3],
  [30_000, 6],
  [60_000, 6],
  [120_000, 4],
  [300_000, 5],
  [600_000, 5],
];
const MIN_LABEL_DISTANCE = 54;
const MAJOR_TICK_HEIGHT = 7;
const MINOR_TICK_HEIGHT = 3;
const LABEL_BASELINE = 21;

export interface TimeAxis {
  viewport: Viewport;
  durationMs: number;
  width: number;
  top: number;
}

export function drawTimeAxis(
  canvas: SkCanvas,
  { viewport, durationMs, width, top }: TimeAxis,
  font: SkFont | null,
  colors: Colors,
): void {
  'worklet';
  const msPerPoint = (viewport.span * durationMs) / width;
  const [labelIntervalMs, ticksPerLabel] =
    LABEL_INTERVALS.find(
      ([intervalMs]) => intervalMs / msPerPoint >= MIN_LABEL_DISTANCE,
    ) ?? LABEL_INTERVALS[LABEL_INTERVALS.length - 1];
  const tickIntervalMs = labelIntervalMs / ticksPerLabel;
  const firstIndex = Math.ceil(
    mapXToTime(viewport, 0, durationMs, width) / tickIntervalMs,
  );
  const lastIndex = Math.floor(
    Math.round(mapXToTime(viewport, width, durationMs, width)) / tickIntervalMs,
  );
  const tickPaint = createFillPaint(colors.inactive);
  const labelPaint = createFillPaint(colors.textSecondary);

  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const timeMs = index * tickIntervalMs;
    const x = Math.min(
      mapTimeToX(viewport, timeMs, durationMs, width),
      width - 1,
    );
    const isLabelled = index % ticksPerLabel === 0;
    canvas.drawRect(
      {
        x,
        y: top,
        width: 1,
        height: isLabelled ? MAJOR_TICK_HEIGHT : MINOR_TICK_HEIGHT,
      },
      tickPaint,
    );
    if (isLabelled && font) {
      drawAxisLabel(
        canvas,
        font,
        labelPaint,
        formatClock(timeMs, labelIntervalMs < MS_PER_SECOND),
        x,
        top + LABEL_BASELINE,
        width,
      );
    }
  }
}
