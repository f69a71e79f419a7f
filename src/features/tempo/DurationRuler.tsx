import {
  Canvas,
  createPicture,
  Picture,
  Rect,
} from '@shopify/react-native-skia';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { getAdjustableProps } from '../../components/adjustable';
import { createFillPaint, drawAxisLabel } from '../../components/drawing';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import {
  describeDuration,
  formatClock,
  MS_PER_SECOND,
} from '../../core/duration';
import { getTargetPrecisionMs, getTargetRange } from '../../core/tempo';
import { useAppDispatch } from '../../store/hooks';
import {
  changeTargetDuration,
  setTargetDuration,
} from '../../store/tempoThunks';
import { useCanvasFont, useColors } from '../../theme';
import {
  RULER_BASELINE,
  RULER_HEIGHT,
  RULER_LABEL_BASELINE,
  drawRulerTick,
} from '../editor/rulerDrawing';
import { useRulerDrag } from '../editor/useRulerDrag';

const TICK_DISTANCE = 7;
const TICKS_PER_LABEL = 10;
/** A label nearer than this to an end would be cut off. */
const LABEL_MARGIN = 14;
const MARKER_HEIGHT = 28;

interface DurationRulerProps {
  sourceDurationMs: number;
  targetDurationMs: number;
}

/** A scale that slides under a fixed marker. */
export function DurationRuler({
  sourceDurationMs,
  targetDurationMs,
}: DurationRulerProps) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const font = useCanvasFont();
  const [width, handleLayout] = useLayoutWidth();
  const { minMs, maxMs } = getTargetRange(sourceDurationMs);
  const stepMs = getTargetPrecisionMs(sourceDurationMs, sourceDurationMs);

  const { gesture, position } = useRulerDrag({
    testID: 'duration-ruler-drag',
    value: targetDurationMs,
    minimum: minMs,
    maximum: maxMs,
    step: stepMs,
    getDraggedValue: (startValue, translationX) => {
      'worklet';
      return startValue - (translationX / TICK_DISTANCE) * stepMs;
    },
    onChange: (durationMs, group) =>
      dispatch(setTargetDuration(durationMs, group)),
  });

  const scale = useDerivedValue(() =>
    createPicture(canvas => {
      const centerIndex = position.value / stepMs;
      const halfCount = width / 2 / TICK_DISTANCE;
      const tickPaint = createFillPaint(colors.inactive);
      const labelPaint = createFillPaint(colors.textSecondary);
      const lastIndex = Math.min(maxMs / stepMs, centerIndex + halfCount);
      for (
        let index = Math.ceil(
          Math.max(minMs / stepMs, centerIndex - halfCount),
        );
        index <= lastIndex;
        index += 1
      ) {
        const x = width / 2 + (index - centerIndex) * TICK_DISTANCE;
        const isLabelled = index % TICKS_PER_LABEL === 0;
        drawRulerTick(
          canvas,
          isLabelled ? labelPaint : tickPaint,
          x,
          isLabelled,
        );
        if (
          isLabelled &&
          font &&
          x > LABEL_MARGIN &&
          x < width - LABEL_MARGIN
        ) {
          drawAxisLabel(
            canvas,
            font,
            labelPaint,
            formatClock(index * stepMs, false),
            x,
            RULER_LABEL_BASELINE,
            width,
          );
        }
      }
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={handleLayout}
        {...getAdjustableProps(
          'Duration ruler',
          describeDuration(targetDurationMs),
          direction =>
            dispatch(changeTargetDuration(direction * MS_PER_SECOND)),
        )}
      >
        <Canvas style={{ width, height: RULER_HEIGHT }}>
          <Picture picture={scale} />
          <Rect
            x={width / 2 - 1}
            y={RULER_BASELINE + 2 - MARKER_HEIGHT}
            width={2}
            height={MARKER_HEIGHT}
            color={colors.textPrimary}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
