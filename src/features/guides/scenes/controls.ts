import { createFillPaint, type Bounds } from '../../../components/drawing';
import { drawRulerTick, RULER_LABEL_BASELINE } from '../../editor/rulerDrawing';
import {
  drawText,
  fillPolygon,
  fillRect,
  SCENE_WIDTH,
  strokeRect,
  type Painter,
  type Point,
} from './painter';

export const CENTER_X = SCENE_WIDTH / 2;
export const RULER_TOP = 192;
export const DECREMENT_CENTER: Point = [28, 164];
const INCREMENT_CENTER: Point = [SCENE_WIDTH - 28, 164];

export function drawPlayhead(
  painter: Painter,
  x: number,
  top: number,
  bottom: number,
): void {
  'worklet';
  fillRect(painter, { x: x - 0.5, y: top, width: 1, height: bottom - top });
  fillPolygon(painter, [
    [x - 5, top],
    [x + 5, top],
    [x, top + 6],
  ]);
}

/** `direction` is 1 for a sign that opens to the right and −1 for one that opens to the left. */
export function drawRepeatSign(
  painter: Painter,
  x: number,
  { y, height }: Bounds,
  direction: 1 | -1,
): void {
  'worklet';
  fillRect(painter, { x: x - 1.5, y, width: 3, height });
  fillRect(painter, { x: x + 4 * direction - 0.5, y, width: 1, height });
  for (const dotY of [y + 8, y + 16]) {
    painter.canvas.drawCircle(
      x + 10 * direction,
      dotY,
      2,
      createFillPaint(painter.colors.textPrimary),
    );
  }
}

function drawStepper(painter: Painter, text: string, [x, y]: Point): void {
  'worklet';
  strokeRect(
    painter,
    { x: x - 26, y: y - 21, width: 52, height: 42 },
    'divider',
  );
  drawText(painter, text, [x, y + 4], { color: 'textPrimary' });
}

/** The top of the Tempo and Key tabs. `stepText` is the steppers' text without its sign. */
export function drawPrimaryValue(
  painter: Painter,
  label: string,
  value: string,
  stepText: string,
): void {
  'worklet';
  fillRect(painter, { x: 0, y: 112, width: SCENE_WIDTH, height: 1 }, 'border');
  drawText(painter, label.toUpperCase(), [CENTER_X, 132], {});
  drawText(painter, value, [CENTER_X, 180], { font: 'display' });
  drawStepper(painter, `−${stepText}`, DECREMENT_CENTER);
  drawStepper(painter, `+${stepText}`, INCREMENT_CENTER);
}

export function drawTick(
  painter: Painter,
  x: number,
  label: string | null,
): void {
  'worklet';
  painter.canvas.save();
  painter.canvas.translate(0, RULER_TOP);
  drawRulerTick(
    painter.canvas,
    createFillPaint(painter.colors.inactive),
    x,
    label !== null,
  );
  drawText(painter, label ?? '', [x, RULER_LABEL_BASELINE], {});
  painter.canvas.restore();
}

export function drawButton(
  painter: Painter,
  text: string,
  bounds: Bounds,
  isFilled: boolean,
): void {
  'worklet';
  if (isFilled) {
    fillRect(painter, bounds);
  } else {
    strokeRect(painter, bounds, 'divider');
  }
  drawText(
    painter,
    text,
    [bounds.x + bounds.width / 2, bounds.y + bounds.height / 2 + 6],
    { font: 'heading', color: isFilled ? 'background' : 'textPrimary' },
  );
}
