import {
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import { clamp } from '../core/clamp';

export const BAR_PITCH = 3;
const BAR_WIDTH = 1.5;
const MIN_BAR_HEIGHT = 1.5;

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getBarCount(width: number): number {
  'worklet';
  return Math.max(1, Math.floor(width / BAR_PITCH));
}

/** Waveform bars, mirrored about the middle of `bounds`. Each of `peaks` is from 0 to 1. Fill it. */
export function createBarsPath(
  peaks: readonly number[],
  bounds: Bounds,
): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const pitch = bounds.width / peaks.length;
  for (let index = 0; index < peaks.length; index += 1) {
    const height = Math.max(MIN_BAR_HEIGHT, peaks[index] * bounds.height);
    builder.addRect({
      x: bounds.x + index * pitch,
      y: bounds.y + (bounds.height - height) / 2,
      width: BAR_WIDTH,
      height,
    });
  }
  return builder.detach();
}

export function createFillPaint(color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function getTextWidth(font: SkFont, text: string): number {
  'worklet';
  return font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, width) => sum + width, 0);
}

/** Centres `text` on `centerX`, shifted where needed to stay between 0 and `canvasWidth`. */
export function drawAxisLabel(
  canvas: SkCanvas,
  font: SkFont,
  paint: SkPaint,
  text: string,
  centerX: number,
  baselineY: number,
  canvasWidth: number,
): void {
  'worklet';
  const width = getTextWidth(font, text);
  canvas.drawText(
    text,
    clamp(centerX - width / 2, 0, canvasWidth - width),
    baselineY,
    paint,
    font,
  );
}
