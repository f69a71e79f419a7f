import { createIllustrationPeaks } from '../../../components/illustrationPeaks';
import { formatDuration } from '../../../core/duration';
import {
  createCurvedTimeMap,
  mapToSourceMs,
  type SpeedPoint,
} from '../../../core/timeMap';
import { drawPlayhead } from './controls';
import {
  drawBars,
  drawCircle,
  drawPolyline,
  drawText,
  fillRect,
  SCENE_WIDTH,
  type Painter,
  type Point,
} from './painter';
import {
  drawTap,
  drawTouch,
  getEasedProgress,
  getProgress,
  type Scene,
} from './timeline';

const SOURCE_DURATION_MS = 180_000;
const GRAPH = { x: 28, y: 52, width: SCENE_WIDTH - 36, height: 186 };
const GRID_PERCENTS = [50, 100, 150, 200];
const FIRST_TAP_SECONDS = 3;
const SECOND_TAP_SECONDS = 4.5;
const PEAKS = createIllustrationPeaks(100);

function getGraphPoint(sourceTimeMs: number, speedPercent: number): Point {
  'worklet';
  return [
    GRAPH.x + (GRAPH.width * sourceTimeMs) / SOURCE_DURATION_MS,
    GRAPH.y + (GRAPH.height * (200 - speedPercent)) / 150,
  ];
}

function createPoint(sourceTimeMs: number, speedPercent: number): SpeedPoint {
  'worklet';
  return { id: '', sourceTimeMs, speedPercent, curve: 'linear' };
}

function drawFrame(painter: Painter, seconds: number): void {
  'worklet';
  const middle = createPoint(45_000, 100);
  const raised = createPoint(
    115_000,
    100 + 80 * getEasedProgress(seconds, 7, 10),
  );
  const last = createPoint(
    SOURCE_DURATION_MS,
    100 - 35 * getEasedProgress(seconds, 12.5, 14.5),
  );
  const points = [
    createPoint(0, 100),
    ...(seconds >= FIRST_TAP_SECONDS ? [middle] : []),
    ...(seconds >= SECOND_TAP_SECONDS ? [raised] : []),
    last,
  ];
  const timeMap = createCurvedTimeMap(points, SOURCE_DURATION_MS);
  const playedFraction = getProgress(seconds, 16.5, 23.5);
  const playheadMs = mapToSourceMs(
    timeMap,
    playedFraction * timeMap.resultDurationMs,
  );
  const graphPoints = points.map(point =>
    getGraphPoint(point.sourceTimeMs, point.speedPercent),
  );

  drawText(painter, `${points.length} OF 64 POINTS`, [0, 34], {
    align: 'left',
  });
  drawText(painter, 'RESULT', [SCENE_WIDTH - 96, 34], { align: 'right' });
  drawText(
    painter,
    formatDuration(timeMap.resultDurationMs),
    [SCENE_WIDTH, 36],
    { font: 'display', align: 'right' },
  );
  GRID_PERCENTS.forEach(percent => {
    const [, y] = getGraphPoint(0, percent);
    fillRect(painter, { ...GRAPH, y, height: 1 }, 'border');
    drawText(painter, String(percent), [GRAPH.x - 9, y + 4], {
      align: 'right',
    });
  });
  drawBars(
    painter,
    PEAKS,
    { ...GRAPH, y: getGraphPoint(0, 100)[1] - 44, height: 88 },
    0,
    'divider',
  );
  if (playedFraction > 0 && playedFraction < 1) {
    drawPlayhead(
      painter,
      getGraphPoint(playheadMs, 100)[0],
      GRAPH.y - 6,
      GRAPH.y + GRAPH.height,
    );
  }
  drawPolyline(painter, graphPoints, 'textPrimary', 1.5);
  graphPoints.forEach(point => drawCircle(painter, point, 5, 'background'));

  drawTap(
    painter,
    seconds,
    getGraphPoint(middle.sourceTimeMs, 100),
    FIRST_TAP_SECONDS,
  );
  drawTap(
    painter,
    seconds,
    getGraphPoint(raised.sourceTimeMs, 100),
    SECOND_TAP_SECONDS,
  );
  drawTouch(
    painter,
    seconds,
    getGraphPoint(raised.sourceTimeMs, raised.speedPercent),
    6.8,
    10.2,
  );
  drawTouch(
    painter,
    seconds,
    getGraphPoint(last.sourceTimeMs, last.speedPercent),
    12.3,
    14.7,
  );
}

export const speedMapScene: Scene = {
  durationSeconds: 24,
  captions: [
    {
      startSeconds: 0,
      text: 'The line is the tempo, from start to finish. Tap to add points.',
    },
    {
      startSeconds: 6,
      text: 'Drag a point up to go faster. The result gets shorter.',
    },
    {
      startSeconds: 11.5,
      text: 'Drag down to go slower, here for a broad ending.',
    },
    {
      startSeconds: 16,
      text: 'The music follows your line: steady, then quicker, then easing off.',
    },
  ],
  drawFrame,
  drawIcon(painter) {
    fillRect(painter, { x: 0, y: 32, width: 64, height: 1 }, 'divider');
    drawPolyline(
      painter,
      [
        [0, 32],
        [14, 32],
        [32, 6],
        [46, 6],
        [63, 44],
      ],
      'textPrimary',
      1.2,
    );
    drawCircle(painter, [32, 6], 2.5, 'textPrimary');
  },
};
