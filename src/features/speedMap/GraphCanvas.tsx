import {
  Canvas,
  createPicture,
  Picture,
  Rect,
} from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { SpeedMap } from '../../core/speedMap';
import { selectPlaybackSettings } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { useCanvasFont, useColors } from '../../theme';
import { useWaveformPyramid } from '../waveform/useWaveformPyramid';
import { drawCurve, drawPoints } from './curveDrawing';
import { drawAxes, drawSelectedPoint, drawTrack } from './graphDrawing';
import { getTimeX, isVisibleX, type CanvasSize, type Plot } from './plot';

const POINT_RADIUS = 6.5;

interface GraphCanvasProps {
  size: CanvasSize;
  plot: DerivedValue<Plot>;
  points: DerivedValue<SpeedMap>;
  selectedPointId: string;
  playheadSourceMs: DerivedValue<number>;
}

export function GraphCanvas({
  size,
  plot,
  points,
  selectedPointId,
  playheadSourceMs,
}: GraphCanvasProps) {
  const colors = useColors();
  const font = useCanvasFont();
  const pyramid = useWaveformPyramid();
  const loop = useAppSelector(state => selectPlaybackSettings(state).loop);

  const background = useDerivedValue(() =>
    createPicture(canvas => {
      drawTrack(canvas, plot.value, pyramid.value, loop, colors);
      drawAxes(canvas, plot.value, font, colors);
    }),
  );

  const playheadBounds = useDerivedValue(() => {
    const x = getTimeX(plot.value, playheadSourceMs.value);
    const { y, height } = plot.value;
    return { x: x - 0.5, y, width: isVisibleX(plot.value, x) ? 1 : 0, height };
  });

  const curve = useDerivedValue(() =>
    createPicture(canvas => {
      drawCurve(canvas, plot.value, points.value, colors);
      drawPoints(canvas, plot.value, points.value, POINT_RADIUS, colors);
      const point = points.value.find(({ id }) => id === selectedPointId);
      if (point) {
        drawSelectedPoint(canvas, plot.value, point, font, colors);
      }
    }),
  );

  return (
    <Canvas style={size}>
      <Picture picture={background} />
      <Rect rect={playheadBounds} color={colors.textSecondary} />
      <Picture picture={curve} />
    </Canvas>
  );
}
