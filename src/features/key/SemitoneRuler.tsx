import {
  Canvas,
  Circle,
  createPicture,
  Group,
  Path,
  Picture,
  Rect,
  Skia,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { getAdjustableProps } from '../../components/adjustable';
import { createFillPaint, drawAxisLabel } from '../../components/drawing';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { clamp } from '../../core/clamp';
import {
  describeInterval,
  formatSignedInteger,
  MAX_SEMITONES,
} from '../../core/pitch';
import { useAppDispatch } from '../../store/hooks';
import { changeSemitones, setSemitones } from '../../store/keyThunks';
import { useCanvasFont, useColors } from '../../theme';
import {
  drawRulerTick,
  RULER_BASELINE,
  RULER_HEIGHT,
  RULER_LABEL_BASELINE,
} from '../editor/rulerDrawing';
import { useRulerDrag } from '../editor/useRulerDrag';

const SEMITONES_PER_LABEL = 6;
const END_INSET = 10;
const MARKER_TOP = 15;
const MAX_SLUR_RISE = 26;

/** A fixed scale with a marker, joined to zero by a slur. */
export function SemitoneRuler({ semitones }: { semitones: number }) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const font = useCanvasFont();
  const [width, handleLayout] = useLayoutWidth();
  const centerX = width / 2;
  const tickDistance = (centerX - END_INSET) / MAX_SEMITONES;

  function getSemitonesAt(x: number) {
    'worklet';
    return clamp((x - centerX) / tickDistance, -MAX_SEMITONES, MAX_SEMITONES);
  }

  const { gesture: drag, position } = useRulerDrag({
    testID: 'semitone-ruler-drag',
    value: semitones,
    minimum: -MAX_SEMITONES,
    maximum: MAX_SEMITONES,
    step: 1,
    getDraggedValue: (_startValue, _translationX, x) => {
      'worklet';
      return getSemitonesAt(x);
    },
    onChange: (value, group) => dispatch(setSemitones(value, group)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: END_INSET,
    onActivate: event =>
      dispatch(setSemitones(Math.round(getSemitonesAt(event.x)))),
  });
  const gesture = useCompetingGestures(drag, tap);

  const scale = useMemo(
    () =>
      createPicture(canvas => {
        const tickPaint = createFillPaint(colors.inactive);
        const labelPaint = createFillPaint(colors.textSecondary);
        for (let step = -MAX_SEMITONES; step <= MAX_SEMITONES; step += 1) {
          const x = centerX + step * tickDistance;
          const isLabelled = step % SEMITONES_PER_LABEL === 0;
          drawRulerTick(
            canvas,
            isLabelled ? labelPaint : tickPaint,
            x,
            isLabelled,
          );
          if (isLabelled && font) {
            drawAxisLabel(
              canvas,
              font,
              labelPaint,
              formatSignedInteger(step),
              x,
              RULER_LABEL_BASELINE,
              width,
            );
          }
        }
      }),
    [centerX, tickDistance, width, font, colors],
  );

  const markerTransform = useDerivedValue(() => [
    { translateX: centerX + position.value * tickDistance },
  ]);
  const slur = useDerivedValue(() => {
    const distance = position.value * tickDistance;
    const rise = Math.min(MAX_SLUR_RISE, Math.abs(distance) * 0.7);
    return Skia.PathBuilder.Make()
      .moveTo(centerX, MARKER_TOP)
      .quadTo(
        centerX + distance / 2,
        MARKER_TOP - rise,
        centerX + distance,
        MARKER_TOP,
      )
      .detach();
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={handleLayout}
        {...getAdjustableProps(
          'Semitone ruler',
          describeInterval(semitones),
          direction => dispatch(changeSemitones(direction)),
        )}
      >
        <Canvas style={{ width, height: RULER_HEIGHT }}>
          <Picture picture={scale} />
          <Path
            path={slur}
            style="stroke"
            strokeWidth={1}
            color={colors.textPrimary}
          />
          <Group transform={markerTransform} color={colors.textPrimary}>
            <Rect
              x={-1}
              y={MARKER_TOP}
              width={2}
              height={RULER_BASELINE + 2 - MARKER_TOP}
            />
            <Circle cx={0} cy={MARKER_TOP} r={4} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
