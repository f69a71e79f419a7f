import { ClipOp, type SkCanvas, type SkFont } from '@shopify/react-native-skia';
import { createFillPaint, getTextWidth } from '../../components/drawing';
import { clamp } from '../../core/clamp';
import { formatDuration } from '../../core/duration';
import type { LoopRegion } from '../../core/loop';
import { formatTempoPercent } from '../../core/tempo';
import { createFlatTimeMap, type SpeedPoint } from '../../core/timeMap';
import type { WaveformPyramid } from '../../core/waveform';
import type { Colors } from '../../theme';
import { drawTimeAxis } from '../waveform/timeAxis';
import { createVisibleBars } from '../waveform/visibleBars';
import {
  getCanvasPosition,
  getSpeedY,
  getTimeX,
  GRID_STEP_PERCENT,
  isVisibleX,
  type Plot,
} from './plot';

/** The bars are centred on 100%, and the loudest reaches this far above and below it. */
const BAR_REACH_PERCENT = 36;
const SPEED_LABEL_GAP = 13;
/** From the middle of a line of axis text to its baseline. */
const BASELINE_OFFSET = 3.5;
const DIRECTION_LABEL_INSET = { x: 6, y: 13 };
const TIME_AXIS_GAP = 5;
const SELECTED_POINT_RADIUS = 9;
/** Far enough from its point to be seen beside a finger. */
const CALLOUT_DISTANCE = 30;
const CALLOUT_PADDING = { x: 6, y: 9 };

/** The loop region, in source time, and the waveform. */
export function drawTrack(
  canvas: SkCanvas,
  plot: Plot,
  pyramid: WaveformPyramid | null,
  loop: LoopRegion | null,
  colors: Colors,
): void {
  'worklet';
  const { x, y, width, height, viewport, durationMs } = plot;
  canvas.save();
  canvas.clipRect({ x, y, width, height }, ClipOp.Intersect, false);
  if (loop) {
    const startX = getTimeX(plot, loop.startMs);
    canvas.drawRect(
      { x: startX, y, width: getTimeX(plot, loop.endMs) - startX, height },
      createFillPaint(colors.surface),
    );
  }
  const top = getSpeedY(plot, 100 + BAR_REACH_PERCENT);
  const bottom = getSpeedY(plot, 100 - BAR_REACH_PERCENT);
  canvas.drawPath(
    createVisibleBars(
      pyramid,
      createFlatTimeMap(durationMs, durationMs),
      viewport,
      { x, y: top, width, height: bottom - top },
    ),
    createFillPaint(colors.divider),
  );
  canvas.restore();
}

export function drawAxes(
  canvas: SkCanvas,
  plot: Plot,
  font: SkFont | null,
  colors: Colors,
): void {
  'worklet';
  const { x, y, width, height, viewport, durationMs } = plot;
  const labelPaint = createFillPaint(colors.textSecondary);
  for (
    let percent = plot.minPercent;
    percent <= plot.maxPercent;
    percent += GRID_STEP_PERCENT
  ) {
    const lineY = getSpeedY(plot, percent);
    canvas.drawRect(
      { x, y: lineY - 0.5, width, height: 1 },
      createFillPaint(percent === 100 ? colors.inactive : colors.border),
    );
    if (font) {
      const text = String(percent);
      const textX = x - SPEED_LABEL_GAP - getTextWidth(font, text);
      canvas.drawText(text, textX, lineY + BASELINE_OFFSET, labelPaint, font);
    }
  }
  if (font) {
    const textX = x + DIRECTION_LABEL_INSET.x;
    const topY = y + DIRECTION_LABEL_INSET.y + BASELINE_OFFSET;
    const bottomY = y + height - DIRECTION_LABEL_INSET.y + BASELINE_OFFSET;
    canvas.drawText('↑ FASTER', textX, topY, labelPaint, font);
    canvas.drawText('↓ SLOWER', textX, bottomY, labelPaint, font);
  }
  canvas.save();
  canvas.translate(x, 0);
  const top = y + height + TIME_AXIS_GAP;
  drawTimeAxis(canvas, { viewport, durationMs, width, top }, font, colors);
  canvas.restore();
}

/** A filled dot, with its speed and time above it, or below it near the top. */
export function drawSelectedPoint(
  canvas: SkCanvas,
  plot: Plot,
  point: SpeedPoint,
  font: SkFont | null,
  colors: Colors,
): void {
  'worklet';
  const { x, y } = getCanvasPosition(plot, point);
  if (!isVisibleX(plot, x)) {
    return;
  }
  const paint = createFillPaint(colors.textPrimary);
  canvas.drawCircle(x, y, SELECTED_POINT_RADIUS, paint);
  if (!font) {
    return;
  }
  const text = `${formatTempoPercent(point.speedPercent)} · ${formatDuration(point.sourceTimeMs)}`;
  const width = getTextWidth(font, text) + 2 * CALLOUT_PADDING.x;
  const left = clamp(x - width / 2, plot.x, plot.x + plot.width - width);
  const fitsAbove = y - CALLOUT_DISTANCE >= CALLOUT_PADDING.y;
  const centerY = y + (fitsAbove ? -CALLOUT_DISTANCE : CALLOUT_DISTANCE);
  const height = 2 * CALLOUT_PADDING.y;
  canvas.drawRect({ x: left, y: centerY - height / 2, width, height }, paint);
  canvas.drawText(
    text,
    left + CALLOUT_PADDING.x,
    centerY + BASELINE_OFFSET,
    createFillPaint(colors.background),
    font,
  );
}
