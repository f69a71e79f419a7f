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
import { createIllustrationPeaks } from '../../components/illustrationPeaks';
import { LINE_WIDTH, useCanvasFont, useColors } from '../../theme';

const WIDTH = 282;
const HEIGHT = 180;
const BAR_COUNT = 70;
const SOURCE = { x: 2, y: 20, width: 278, height: 68 };
const RESULT = { x: 2, y: 112, width: 196, height: 68 };
const SOURCE_END_X = SOURCE.x + SOURCE.width;
const RESULT_END_X = RESULT.x + RESULT.width;
const FINAL_BAR_WIDTH = 3;

const PEAKS = createIllustrationPeaks(BAR_COUNT);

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
