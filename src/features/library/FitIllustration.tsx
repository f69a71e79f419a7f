import {
  Canvas,
  DashPathEffect,
  Line,
  Path,
  Rect,
  Text,
  vec,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { createBarsPath } from '../../components/drawing';
import { LINE_WIDTH, useCanvasFont, useColors } from '../../theme';

const WIDTH = 282;
const HEIGHT = 180;
const BAR_COUNT = 70;
const SOURCE = { x: 2, y: 20, width: 278, height: 68 };
const RESULT = { x: 2, y: 112, width: 196, height: 68 };
const SOURCE_END_X = SOURCE.x + SOURCE.width;
const RESULT_END_X = RESULT.x + RESULT.width;
const FINAL_BAR_WIDTH = 3;

/** The centre, half-width and height of each musical phrase, as fractions. */
const PHRASES = [
  [0.11, 0.14, 0.62],
  [0.46, 0.1, 0.45],
  [0.65, 0.09, 0.8],
  [0.85, 0.09, 0.42],
];

function getBarHeight(index: number): number {
  const position = index / BAR_COUNT;
  const envelope = PHRASES.reduce(
    (sum, [center, spread, height]) =>
      sum + height * Math.exp(-(((position - center) / spread) ** 2)),
    0,
  );
  return envelope * (0.86 + 0.14 * Math.sin(index * 2.4));
}

const PEAKS = Array.from({ length: BAR_COUNT }, (_, index) =>
  getBarHeight(index),
);

/** A track above the same track fitted to a shorter time. */
export function FitIllustration() {
  const { textPrimary, textSecondary, inactive } = useColors();
  const font = useCanvasFont();
  const [sourceBars, resultBars] = useMemo(
    () => [createBarsPath(PEAKS, SOURCE), createBarsPath(PEAKS, RESULT)],
    [],
  );
  return (
    <View aria-hidden>
      <Canvas style={{ width: WIDTH, height: HEIGHT }}>
        <Path path={sourceBars} color={inactive} />
        <Path path={resultBars} color={textPrimary} />
        <Rect
          x={0}
          y={SOURCE.y}
          width={LINE_WIDTH}
          height={HEIGHT - SOURCE.y}
          color={textPrimary}
        />
        <Rect
          {...SOURCE}
          x={SOURCE_END_X}
          width={LINE_WIDTH}
          color={inactive}
        />
        <Line
          p1={vec(SOURCE_END_X, SOURCE.y + SOURCE.height)}
          p2={vec(RESULT_END_X + 2 * FINAL_BAR_WIDTH, RESULT.y)}
          color={inactive}
          strokeWidth={LINE_WIDTH}
        >
          <DashPathEffect intervals={[2, 3]} />
        </Line>
        <Rect
          {...RESULT}
          x={RESULT_END_X}
          width={LINE_WIDTH}
          color={textPrimary}
        />
        <Rect
          {...RESULT}
          x={RESULT_END_X + FINAL_BAR_WIDTH}
          width={FINAL_BAR_WIDTH}
          color={textPrimary}
        />
        <Text
          font={font}
          text="3:00"
          x={SOURCE_END_X - 24}
          y={SOURCE.y - 7}
          color={textSecondary}
        />
        <Text
          font={font}
          text="2:30"
          x={RESULT_END_X + 16}
          y={RESULT.y + RESULT.height / 2 + 3}
          color={textPrimary}
        />
      </Canvas>
    </View>
  );
}
