import type { Bounds } from '../../../components/drawing';
import {
  convertSemitonesToPercent,
  describeInterval,
  formatPitchPercent,
  formatSignedInteger,
  formatSignedTenths,
  getPitchRatio,
  MAX_SEMITONES,
} from '../../../core/pitch';
import type { ColorName } from '../../../theme';
import {
  CENTER_X,
  DECREMENT_CENTER,
  drawPrimaryValue,
  drawTick,
  RULER_TOP,
} from './controls';
import {
  drawCircle,
  drawPolyline,
  drawText,
  fillRect,
  SCENE_WIDTH,
  type Painter,
  type Point,
} from './painter';
import { drawTap, drawTouch, getEasedProgress, type Scene } from './timeline';

const TAP_TIMES_SECONDS = [5.5, 7.5];
const DRAGGED_SEMITONES = 5;
const TICK_DISTANCE = 13.2;
const ORIGINAL_CYCLE_COUNT = 12;
const WAVE_CYCLES_PER_SECOND = 0.6;

function drawWave(
  painter: Painter,
  bounds: Bounds,
  cycleCount: number,
  phaseCycles: number,
  color: ColorName,
): void {
  'worklet';
  const points: Point[] = [];
  for (let x = 0; x <= bounds.width; x += 1) {
    const angle = 2 * Math.PI * ((cycleCount * x) / bounds.width + phaseCycles);
    points.push([
      bounds.x + x,
      bounds.y + (bounds.height * (1 - Math.sin(angle))) / 2,
    ]);
  }
  drawPolyline(painter, points, color, 1.2);
}

function drawFrame(painter: Painter, seconds: number): void {
  'worklet';
  const tappedSemitones = TAP_TIMES_SECONDS.reduce(
    (sum, tapSeconds) =>
      sum + getEasedProgress(seconds, tapSeconds, tapSeconds + 0.4),
    0,
  );
  const position =
    -tappedSemitones - DRAGGED_SEMITONES * getEasedProgress(seconds, 10.5, 14);
  const semitones = Math.round(position);
  const phaseCycles = seconds * WAVE_CYCLES_PER_SECOND;
  const markerX = CENTER_X + position * TICK_DISTANCE;

  drawText(painter, 'ORIGINAL', [0, 10], { align: 'left' });
  drawText(painter, '3:00', [SCENE_WIDTH, 10], { align: 'right' });
  drawWave(
    painter,
    { x: 0, y: 17, width: SCENE_WIDTH, height: 26 },
    ORIGINAL_CYCLE_COUNT,
    phaseCycles,
    'inactive',
  );
  drawText(
    painter,
    `PITCH ${formatPitchPercent(convertSemitonesToPercent(semitones))}`,
    [0, 66],
    { align: 'left', color: 'textPrimary' },
  );
  drawText(painter, '3:00', [SCENE_WIDTH, 66], {
    align: 'right',
    color: 'textPrimary',
  });
  drawWave(
    painter,
    { x: 0, y: 73, width: SCENE_WIDTH, height: 26 },
    ORIGINAL_CYCLE_COUNT * getPitchRatio(position),
    phaseCycles,
    'textPrimary',
  );

  drawPrimaryValue(
    painter,
    `Semitones · ${describeInterval(semitones)}`,
    formatSignedTenths(semitones),
    '1',
  );
  for (let tick = -MAX_SEMITONES; tick <= MAX_SEMITONES; tick += 1) {
    drawTick(
      painter,
      CENTER_X + tick * TICK_DISTANCE,
      tick % 6 === 0 ? formatSignedInteger(tick) : null,
    );
  }
  fillRect(painter, {
    x: markerX - 1,
    y: RULER_TOP + 15,
    width: 2,
    height: 21,
  });
  drawCircle(painter, [markerX, RULER_TOP + 15], 3.5, 'textPrimary');

  TAP_TIMES_SECONDS.forEach(tapSeconds =>
    drawTap(painter, seconds, DECREMENT_CENTER, tapSeconds),
  );
  drawTouch(painter, seconds, [markerX, RULER_TOP + 24], 10.3, 14.2);
}

export const keyScene: Scene = {
  durationSeconds: 20,
  captions: [
    { startSeconds: 0, text: 'This song sits too high for your voice.' },
    {
      startSeconds: 4,
      text: 'Each tap on −1 lowers every note by a half step.',
    },
    {
      startSeconds: 9.5,
      text: 'Drag the ruler to go further. A wider wave is a lower sound.',
    },
    {
      startSeconds: 15,
      text: 'The song is now a fifth lower, and it still lasts 3:00.',
    },
  ],
  drawFrame,
  drawIcon(painter) {
    drawWave(
      painter,
      { x: 0, y: 1, width: 64, height: 21 },
      4,
      0.5,
      'textPrimary',
    );
    drawWave(
      painter,
      { x: 0, y: 24, width: 64, height: 23 },
      2.5,
      0,
      'inactive',
    );
  },
};
