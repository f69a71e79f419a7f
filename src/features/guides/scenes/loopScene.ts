import { createIllustrationPeaks } from '../../../components/illustrationPeaks';
import { formatDuration } from '../../../core/duration';
import { CENTER_X, drawPlayhead, drawRepeatSign } from './controls';
import {
  drawBars,
  drawCircle,
  drawPolyline,
  drawText,
  fillPolygon,
  fillRect,
  SCENE_WIDTH,
  type Painter,
  type Point,
} from './painter';
import { drawTap, drawTouch, getEasedProgress, type Scene } from './timeline';

const MS_PER_POINT = 140;
const LOOP_TAP_SECONDS = 2.5;
const PLAY_TAP_SECONDS = 12.5;
const REPEAT_SECONDS = 2.8;
const BOUNDS = { x: 0, y: 16, width: SCENE_WIDTH, height: 118 };
const PLAY_CENTER: Point = [CENTER_X, 174];
const LOOP_CENTER: Point = [CENTER_X + 62, 174];
const PEAKS = createIllustrationPeaks(114);

function drawTransport(
  painter: Painter,
  isPlaying: boolean,
  isLoopOn: boolean,
): void {
  'worklet';
  const [playX, y] = PLAY_CENTER;
  drawCircle(painter, PLAY_CENTER, 26, 'background');
  if (isPlaying) {
    fillRect(painter, { x: playX - 7, y: y - 8, width: 5, height: 16 });
    fillRect(painter, { x: playX + 2, y: y - 8, width: 5, height: 16 });
  } else {
    fillPolygon(painter, [
      [playX - 5, y - 8],
      [playX + 8, y],
      [playX - 5, y + 8],
    ]);
  }
  const [x] = LOOP_CENTER;
  const color = isLoopOn ? 'textPrimary' : 'textSecondary';
  for (const sign of [1, -1]) {
    drawPolyline(
      painter,
      [
        [x - 7 * sign, y - sign],
        [x - 7 * sign, y - 6 * sign],
        [x + 7 * sign, y - 6 * sign],
      ],
      color,
      1.8,
    );
    drawPolyline(
      painter,
      [
        [x + 4 * sign, y - 9 * sign],
        [x + 7 * sign, y - 6 * sign],
        [x + 4 * sign, y - 3 * sign],
      ],
      color,
      1.8,
    );
  }
  fillRect(painter, {
    x: x - 11,
    y: y + 15,
    width: isLoopOn ? 22 : 0,
    height: 1,
  });
}

function drawFrame(painter: Painter, seconds: number): void {
  'worklet';
  const isLoopOn = seconds >= LOOP_TAP_SECONDS;
  const isPlaying = seconds >= PLAY_TAP_SECONDS;
  const startX = 110 + 45 * getEasedProgress(seconds, 9, 10.5);
  const endX = 167 + 90 * getEasedProgress(seconds, 5.5, 8);
  const repeatCount = Math.max(0, seconds - PLAY_TAP_SECONDS) / REPEAT_SECONDS;
  const playheadX = isPlaying
    ? startX + (repeatCount % 1) * (endX - startX)
    : 110;

  fillRect(
    painter,
    { ...BOUNDS, x: startX, width: isLoopOn ? endX - startX : 0 },
    'surface',
  );
  drawBars(painter, PEAKS, BOUNDS, playheadX / SCENE_WIDTH);
  drawPlayhead(painter, playheadX, 6, 138);
  drawTransport(painter, isPlaying, isLoopOn);
  drawText(painter, formatDuration(playheadX * MS_PER_POINT), [0, 178], {
    align: 'left',
    color: 'textPrimary',
  });
  if (isLoopOn) {
    drawRepeatSign(painter, startX, BOUNDS, 1);
    drawRepeatSign(painter, endX, BOUNDS, -1);
    drawText(painter, 'START', [0, 222], { align: 'left' });
    drawText(painter, formatDuration(startX * MS_PER_POINT), [0, 238], {
      align: 'left',
      color: 'textPrimary',
    });
    drawText(painter, 'END', [64, 222], { align: 'left' });
    drawText(painter, formatDuration(endX * MS_PER_POINT), [64, 238], {
      align: 'left',
      color: 'textPrimary',
    });
  }
  if (isPlaying) {
    drawText(
      painter,
      `Pass ${Math.floor(repeatCount) + 1}`,
      [SCENE_WIDTH, 236],
      { font: 'heading', align: 'right' },
    );
  }

  drawTap(painter, seconds, LOOP_CENTER, LOOP_TAP_SECONDS);
  drawTouch(painter, seconds, [endX, 108], 5.3, 8.2);
  drawTouch(painter, seconds, [startX, 108], 8.9, 10.7);
  drawTap(painter, seconds, PLAY_CENTER, PLAY_TAP_SECONDS);
}

export const loopScene: Scene = {
  durationSeconds: 22,
  captions: [
    { startSeconds: 0, text: 'Go to the hard part and tap Loop.' },
    {
      startSeconds: 4.5,
      text: 'Drag the two repeat signs around the passage.',
    },
    {
      startSeconds: 11.5,
      text: 'Press Play. The passage repeats without a gap.',
    },
    {
      startSeconds: 17,
      text: 'Slow the tempo while it plays, then bring it back up.',
    },
  ],
  drawFrame,
  drawIcon(painter) {
    const bounds = { x: 14, y: 0, width: 38, height: 48 };
    drawBars(
      painter,
      createIllustrationPeaks(12),
      { ...bounds, y: 12, height: 30 },
      1,
    );
    drawRepeatSign(painter, 2, bounds, 1);
    drawRepeatSign(painter, 62, bounds, -1);
  },
};
