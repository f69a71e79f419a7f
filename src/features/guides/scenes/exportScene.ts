import { createIllustrationPeaks } from '../../../components/illustrationPeaks';
import { BITRATES_KBPS } from '../../../core/exportRecord';
import { CENTER_X, drawButton } from './controls';
import {
  drawBars,
  drawText,
  fillRect,
  SCENE_WIDTH,
  type Painter,
} from './painter';
import { drawTap, getEasedProgress, getProgress, type Scene } from './timeline';

const FILE_NAME = 'Showcase';
const BITRATE_TAP_SECONDS = 5;
const EXPORT_TAP_SECONDS = 8;
const READY_SECONDS = 13.5;
const SHARE_TAP_SECONDS = 17;
const VALUE_X = 104;
const BITRATE_DISTANCE = 50;
const LOWER_BUTTON = { x: 0.5, y: 200, width: SCENE_WIDTH - 1, height: 44 };
const UPPER_BUTTON = { ...LOWER_BUTTON, y: 148 };
const PEAKS = createIllustrationPeaks(114);

function drawForm(painter: Painter, seconds: number): void {
  'worklet';
  const typedName = FILE_NAME.slice(
    0,
    Math.round(FILE_NAME.length * getProgress(seconds, 0.8, 2.8)),
  );
  const selectedIndex =
    1 +
    getEasedProgress(seconds, BITRATE_TAP_SECONDS, BITRATE_TAP_SECONDS + 0.3);

  drawText(painter, 'Export', [0, 20], { font: 'heading', align: 'left' });
  fillRect(painter, { x: 88, y: 42, width: 1, height: 136 }, 'divider');
  ['FILE NAME', 'BITRATE', 'DURATION'].forEach((label, index) =>
    drawText(painter, label, [78, 68 + 46 * index], { align: 'right' }),
  );
  drawText(painter, typedName, [VALUE_X, 70], {
    font: 'heading',
    align: 'left',
  });
  drawText(painter, '.m4a', [SCENE_WIDTH, 68], { align: 'right' });
  fillRect(painter, {
    x: VALUE_X,
    y: 78,
    width: SCENE_WIDTH - VALUE_X,
    height: 1,
  });
  BITRATES_KBPS.forEach((bitrate, index) => {
    const color =
      index === Math.round(selectedIndex) ? 'textPrimary' : 'textSecondary';
    drawText(
      painter,
      String(bitrate),
      [VALUE_X + BITRATE_DISTANCE * index, 116],
      { font: 'heading', align: 'left', color },
    );
  });
  fillRect(painter, {
    x: VALUE_X + BITRATE_DISTANCE * selectedIndex,
    y: 122,
    width: 29,
    height: 1,
  });
  drawText(painter, '2:30', [VALUE_X, 162], { font: 'heading', align: 'left' });
  drawButton(painter, 'Export', LOWER_BUTTON, true);
}

function drawProgress(painter: Painter, fraction: number): void {
  'worklet';
  drawText(painter, 'Exporting', [0, 20], { font: 'heading', align: 'left' });
  drawText(painter, `${Math.floor(fraction * 100)}%`, [0, 82], {
    font: 'display',
    align: 'left',
  });
  drawBars(
    painter,
    PEAKS,
    { x: 0, y: 104, width: SCENE_WIDTH, height: 60 },
    fraction,
    'divider',
  );
  fillRect(painter, { x: 0, y: 174, width: SCENE_WIDTH, height: 2 }, 'divider');
  fillRect(painter, { x: 0, y: 174, width: SCENE_WIDTH * fraction, height: 2 });
  drawButton(painter, 'Cancel', LOWER_BUTTON, false);
}

function drawResult(painter: Painter): void {
  'worklet';
  drawText(painter, 'Ready', [0, 20], { font: 'heading', align: 'left' });
  drawText(painter, '2:30', [0, 82], { font: 'display', align: 'left' });
  drawText(painter, `${FILE_NAME}.m4a`, [0, 110], {
    font: 'heading',
    align: 'left',
  });
  drawText(painter, 'AAC · 256 KBPS · 4.8 MB', [0, 130], { align: 'left' });
  drawButton(painter, 'Share', UPPER_BUTTON, true);
  drawButton(painter, 'Save to Files', LOWER_BUTTON, false);
}

function drawFrame(painter: Painter, seconds: number): void {
  'worklet';
  if (seconds < EXPORT_TAP_SECONDS) {
    drawForm(painter, seconds);
  } else if (seconds < READY_SECONDS) {
    drawProgress(
      painter,
      getProgress(seconds, EXPORT_TAP_SECONDS, READY_SECONDS - 0.4),
    );
  } else {
    drawResult(painter);
  }
  drawTap(
    painter,
    seconds,
    [VALUE_X + 2 * BITRATE_DISTANCE + 14, 110],
    BITRATE_TAP_SECONDS,
  );
  drawTap(
    painter,
    seconds,
    [CENTER_X + 60, LOWER_BUTTON.y + 22],
    EXPORT_TAP_SECONDS - 0.3,
  );
  drawTap(
    painter,
    seconds,
    [CENTER_X + 60, UPPER_BUTTON.y + 22],
    SHARE_TAP_SECONDS,
  );
}

export const exportScene: Scene = {
  durationSeconds: 19,
  captions: [
    { startSeconds: 0, text: 'Give the file a name.' },
    {
      startSeconds: 3.5,
      text: 'Choose a bitrate. A higher one keeps more detail in a larger file.',
    },
    {
      startSeconds: 7.2,
      text: 'Tap Export. Your tempo and key are written into the sound.',
    },
    {
      startSeconds: READY_SECONDS,
      text: 'Share the file or save it. It is exactly as long as you asked.',
    },
  ],
  drawFrame,
  drawIcon(painter) {
    drawBars(
      painter,
      createIllustrationPeaks(18),
      { x: 0, y: 2, width: 62, height: 34 },
      0.6,
    );
    fillRect(painter, { x: 0, y: 44, width: 38, height: 2 });
  },
};
