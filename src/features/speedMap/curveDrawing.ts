import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { createFillPaint } from '../../components/drawing';
import type { SpeedMap } from '../../core/speedMap';
import type { Colors } from '../../theme';
import { getCanvasPosition, isVisibleX, type Plot } from './plot';

const CURVE_WIDTH = 1.5;
const MIN_POINT_RADIUS = 2.5;

export function drawCurve(
  canvas: SkCanvas,
  plot: Plot,
  points: SpeedMap,
  colors: Colors,
): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  let previous = getCanvasPosition(plot, points[0]);
  builder.moveTo(previous.x, previous.y);
  for (let index = 1; index < points.length; index += 1) {
    const next = getCanvasPosition(plot, points[index]);
    if (points[index - 1].curve === 'hold') {
      builder.lineTo(next.x, previous.y);
    }
    builder.lineTo(next.x, next.y);
    previous = next;
  }
  const paint = createFillPaint(colors.textPrimary);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(CURVE_WIDTH);
  paint.setStrokeJoin(StrokeJoin.Round);

  canvas.save();
  canvas.clipRect(
    {
      x: plot.x - CURVE_WIDTH,
      y: plot.y - CURVE_WIDTH,
      width: plot.width + 2 * CURVE_WIDTH,
      height: plot.height + 2 * CURVE_WIDTH,
    },
    ClipOp.Intersect,
    false,
  );
  canvas.drawPath(builder.detach(), paint);
  canvas.restore();
}

/** Rings, which shrink from `maxRadius` when the visible points would otherwise cover the curve. */
export function drawPoints(
  canvas: SkCanvas,
  plot: Plot,
  points: SpeedMap,
  maxRadius: number,
  colors: Colors,
): void {
  'worklet';
  const positions = points
    .map(point => getCanvasPosition(plot, point))
    .filter(({ x }) => isVisibleX(plot, x));
  const radius = Math.min(
    maxRadius,
    Math.max(MIN_POINT_RADIUS, plot.width / positions.length / 2),
  );
  const ringPaint = createFillPaint(colors.textPrimary);
  const centerPaint = createFillPaint(colors.background);
  for (const { x, y } of positions) {
    canvas.drawCircle(x, y, radius, ringPaint);
    canvas.drawCircle(x, y, radius - CURVE_WIDTH, centerPaint);
  }
}
