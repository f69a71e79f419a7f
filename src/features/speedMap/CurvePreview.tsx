import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBarsPath, createFillPaint } from '../../components/drawing';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import type { SpeedMap } from '../../core/speedMap';
import { FULL_VIEWPORT } from '../../core/viewport';
import { useColors } from '../../theme';
import { drawCurve, drawPoints } from './curveDrawing';
import { getSpeedY, type Plot } from './plot';

/** Shown where the user has not drawn a map. */
export const EXAMPLE_POINTS: SpeedMap = [
  { id: '1', sourceTimeMs: 0, speedPercent: 100, curve: 'linear' },
  { id: '2', sourceTimeMs: 23, speedPercent: 100, curve: 'linear' },
  { id: '3', sourceTimeMs: 50, speedPercent: 150, curve: 'linear' },
  { id: '4', sourceTimeMs: 74, speedPercent: 150, curve: 'linear' },
  { id: '5', sourceTimeMs: 100, speedPercent: 78, curve: 'linear' },
];

/** The speed range always includes 100% and this much on each side, so a slight curve looks slight. */
const MIN_RANGE_PERCENT = 20;
const DASH_LENGTH = 3;

interface CurvePreviewProps {
  points: SpeedMap;
  height: number;
  pointRadius: number;
  /** Bar heights from 0 to 1, drawn about 100% in place of the dashed line. */
  peaks?: readonly number[];
}

/** A still, decorative picture of a map. */
export function CurvePreview({
  points,
  height,
  pointRadius,
  peaks,
}: CurvePreviewProps) {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();

  const picture = useMemo(() => {
    const speeds = points.map(point => point.speedPercent);
    const lowerRangePercent = peaks ? 2 * MIN_RANGE_PERCENT : MIN_RANGE_PERCENT;
    const plot: Plot = {
      x: pointRadius,
      y: pointRadius,
      width: width - 2 * pointRadius,
      height: height - 2 * pointRadius,
      viewport: FULL_VIEWPORT,
      durationMs: points[points.length - 1].sourceTimeMs,
      minPercent: Math.min(100 - lowerRangePercent, ...speeds),
      maxPercent: Math.max(100 + MIN_RANGE_PERCENT, ...speeds),
    };
    const baselineY = getSpeedY(plot, 100);
    return createPicture(canvas => {
      const paint = createFillPaint(peaks ? colors.divider : colors.inactive);
      if (peaks) {
        const reach = height - baselineY;
        const bounds = { x: 0, y: baselineY - reach, width, height: 2 * reach };
        canvas.drawPath(createBarsPath(peaks, bounds), paint);
      } else {
        for (let x = plot.x; x < plot.x + plot.width; x += 2 * DASH_LENGTH) {
          const y = baselineY - 0.5;
          canvas.drawRect({ x, y, width: DASH_LENGTH, height: 1 }, paint);
        }
      }
      drawCurve(canvas, plot, points, colors);
      drawPoints(canvas, plot, points, pointRadius, colors);
    });
  }, [points, peaks, width, height, pointRadius, colors]);

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.container, { height }]}
    >
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
