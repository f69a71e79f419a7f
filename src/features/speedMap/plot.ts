import type { Bounds } from '../../components/drawing';
import { clamp } from '../../core/clamp';
import { roundToStep } from '../../core/duration';
import {
  clampSpeed,
  type PointPosition,
  type SpeedMap,
} from '../../core/speedMap';
import { MAX_TEMPO_PERCENT, MIN_TEMPO_PERCENT } from '../../core/tempo';
import type { SpeedPoint } from '../../core/timeMap';
import { mapTimeToX, mapXToTime, type Viewport } from '../../core/viewport';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '../../theme/metrics';

export const GRID_STEP_PERCENT = 25;

/** A dragged speed within this distance of a grid line lands on it. */
const GRID_SNAP_PERCENT = 1.5;
const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;
/** Room around the plot for the axes, and for touching a point on its edge. */
const PLOT_INSETS = { left: 34, right: PAGE_MARGIN + 4, top: 18, bottom: 34 };

/** Maps source time and speed to a rectangle of a canvas. */
export interface Plot extends Bounds {
  viewport: Viewport;
  durationMs: number;
  minPercent: number;
  maxPercent: number;
}

export interface CanvasPosition {
  x: number;
  y: number;
}

export interface CanvasSize {
  width: number;
  height: number;
}

/** The plot of the editable graph, whose canvas reaches the screen's right edge. */
export function createGraphPlot(
  { width, height }: CanvasSize,
  durationMs: number,
  viewport: Viewport,
): Plot {
  'worklet';
  return {
    x: PLOT_INSETS.left,
    y: PLOT_INSETS.top,
    width: width - PLOT_INSETS.left - PLOT_INSETS.right,
    height: height - PLOT_INSETS.top - PLOT_INSETS.bottom,
    viewport,
    durationMs,
    minPercent: MIN_TEMPO_PERCENT,
    maxPercent: MAX_TEMPO_PERCENT,
  };
}

export function getTimeX(plot: Plot, sourceTimeMs: number): number {
  'worklet';
  return (
    plot.x +
    mapTimeToX(plot.viewport, sourceTimeMs, plot.durationMs, plot.width)
  );
}

export function getSpeedY(plot: Plot, speedPercent: number): number {
  'worklet';
  const fraction =
    (plot.maxPercent - speedPercent) / (plot.maxPercent - plot.minPercent);
  return plot.y + fraction * plot.height;
}

export function getCanvasPosition(
  plot: Plot,
  point: PointPosition,
): CanvasPosition {
  'worklet';
  return {
    x: getTimeX(plot, point.sourceTimeMs),
    y: getSpeedY(plot, point.speedPercent),
  };
}

/** False for a time outside a zoomed view. The margin absorbs the rounding of the last point's time. */
export function isVisibleX(plot: Plot, x: number): boolean {
  'worklet';
  return x >= plot.x - 1 && x <= plot.x + plot.width + 1;
}

/** The visible time at `x`, which is clamped to the plot. */
export function getTimeAtX(plot: Plot, x: number): number {
  'worklet';
  const plotX = clamp(x - plot.x, 0, plot.width);
  return mapXToTime(plot.viewport, plotX, plot.durationMs, plot.width);
}

/** The speed is a whole percentage, and snaps to the grid lines. */
export function getPointPosition(
  plot: Plot,
  { x, y }: CanvasPosition,
): PointPosition {
  'worklet';
  const percent = clampSpeed(
    plot.maxPercent -
      ((y - plot.y) / plot.height) * (plot.maxPercent - plot.minPercent),
  );
  const gridPercent = roundToStep(percent, GRID_STEP_PERCENT);
  return {
    sourceTimeMs: getTimeAtX(plot, x),
    speedPercent:
      Math.abs(percent - gridPercent) <= GRID_SNAP_PERCENT
        ? gridPercent
        : Math.round(percent),
  };
}

/** The nearest visible point whose touch target contains `touch`. */
export function findTouchedPoint(
  plot: Plot,
  points: SpeedMap,
  touch: CanvasPosition,
): SpeedPoint | null {
  'worklet';
  let nearestPoint = null;
  let nearestDistance = TOUCH_RADIUS;
  for (const point of points) {
    const { x, y } = getCanvasPosition(plot, point);
    const distance = Math.hypot(x - touch.x, y - touch.y);
    if (isVisibleX(plot, x) && distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
