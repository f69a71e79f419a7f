import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

export const RULER_HEIGHT = 56;
/** Ticks stand on this line. */
export const RULER_BASELINE = 34;
export const RULER_LABEL_BASELINE = 51;

const MAJOR_TICK_HEIGHT = 15;
const MINOR_TICK_HEIGHT = 8;

export function drawRulerTick(
  canvas: SkCanvas,
  paint: SkPaint,
  x: number,
  isMajor: boolean,
): void {
  'worklet';
  const height = isMajor ? MAJOR_TICK_HEIGHT : MINOR_TICK_HEIGHT;
  canvas.drawRect(
    { x: x - 0.5, y: RULER_BASELINE - height, width: 1, height },
    paint,
  );
}
