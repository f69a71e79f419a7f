import {
  ClipOp,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';
import {
  createBarsPath,
  createFillPaint,
  getTextWidth,
  type Bounds,
} from '../../../components/drawing';
import type { CanvasFontVariant, ColorName, Colors } from '../../../theme';

/** Scenes are drawn at this size and scaled to the screen. */
export const SCENE_WIDTH = 342;
export const SCENE_HEIGHT = 250;

const DASH_LENGTH = 3;

export interface Painter {
  canvas: SkCanvas;
  colors: Colors;
  fonts: Record<CanvasFontVariant, SkFont | null>;
}

export type Point = [x: number, y: number];

export interface TextOptions {
  font?: CanvasFontVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

function createStrokePaint(color: string, width: number): SkPaint {
  'worklet';
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}

export function fillRect(
  { canvas, colors }: Painter,
  bounds: Bounds,
  color: ColorName = 'textPrimary',
): void {
  'worklet';
  canvas.drawRect(bounds, createFillPaint(colors[color]));
}

export function strokeRect(
  { canvas, colors }: Painter,
  bounds: Bounds,
  color: ColorName,
): void {
  'worklet';
  canvas.drawRect(bounds, createStrokePaint(colors[color], 1));
}

export function drawPolyline(
  { canvas, colors }: Painter,
  points: Point[],
  color: ColorName = 'textPrimary',
  width = 1,
): void {
  'worklet';
  const path = Skia.PathBuilder.Make()
    .addPoly(
      points.map(([x, y]) => ({ x, y })),
      false,
    )
    .detach();
  canvas.drawPath(path, createStrokePaint(colors[color], width));
}

export function fillPolygon(
  { canvas, colors }: Painter,
  points: Point[],
): void {
  'worklet';
  const path = Skia.PathBuilder.Make()
    .addPoly(
      points.map(([x, y]) => ({ x, y })),
      true,
    )
    .detach();
  canvas.drawPath(path, createFillPaint(colors.textPrimary));
}

export function drawDashedVertical(
  painter: Painter,
  x: number,
  top: number,
  bottom: number,
): void {
  'worklet';
  for (let y = top; y < bottom; y += 2 * DASH_LENGTH) {
    fillRect(painter, { x, y, width: 1, height: DASH_LENGTH }, 'textSecondary');
  }
}

export function drawCircle(
  { canvas, colors }: Painter,
  [x, y]: Point,
  radius: number,
  fill: ColorName,
): void {
  'worklet';
  canvas.drawCircle(x, y, radius, createFillPaint(colors[fill]));
  canvas.drawCircle(x, y, radius, createStrokePaint(colors.textPrimary, 1.2));
}

/** `y` is the baseline. Text in the axis font defaults to `textSecondary`. */
export function drawText(
  { canvas, colors, fonts }: Painter,
  text: string,
  [x, y]: Point,
  options: TextOptions,
): void {
  'worklet';
  const variant = options.font ?? 'axis';
  const font = fonts[variant];
  if (font) {
    const offset =
      { left: 0, center: 0.5, right: 1 }[options.align ?? 'center'] *
      getTextWidth(font, text);
    const color =
      options.color ?? (variant === 'axis' ? 'textSecondary' : 'textPrimary');
    canvas.drawText(text, x - offset, y, createFillPaint(colors[color]), font);
  }
}

/** The bars up to `playedFraction` are dark and the rest faint. */
export function drawBars(
  { canvas, colors }: Painter,
  peaks: number[],
  bounds: Bounds,
  playedFraction: number,
  unplayedColor: ColorName = 'inactive',
): void {
  'worklet';
  const path = createBarsPath(peaks, bounds);
  canvas.drawPath(path, createFillPaint(colors[unplayedColor]));
  canvas.save();
  canvas.clipRect(
    { ...bounds, width: bounds.width * playedFraction },
    ClipOp.Intersect,
    true,
  );
  canvas.drawPath(path, createFillPaint(colors.textPrimary));
  canvas.restore();
}

/** A translucent fingertip. `opacity` is from 0 to 1. */
export function drawFinger(
  { canvas, colors }: Painter,
  [x, y]: Point,
  opacity: number,
): void {
  'worklet';
  const radius = 24 - 8 * opacity;
  const fill = createFillPaint(colors.textSecondary);
  fill.setAlphaf(0.35 * opacity);
  canvas.drawCircle(x, y, radius, fill);
  const outline = createStrokePaint(colors.textSecondary, 1);
  outline.setAlphaf(opacity);
  canvas.drawCircle(x, y, radius, outline);
}
