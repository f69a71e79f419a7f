import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAdjustableProps } from '../../components/adjustable';
import { AppText } from '../../components/AppText';
import type { Bounds } from '../../components/drawing';
import {
  HORIZONTAL_DRAG_OFFSETS,
  useDragReporter,
} from '../../components/useDragReporter';
import { clamp } from '../../core/clamp';
import { describeDuration, formatPreciseDuration } from '../../core/duration';
import {
  getEdgeMs,
  LOOP_NUDGE_MS,
  moveEdge,
  type LoopEdge,
  type LoopRegion,
} from '../../core/loop';
import { mapTimeToX, mapXToTime, type Viewport } from '../../core/viewport';
import { useAppDispatch } from '../../store/hooks';
import { moveLoopEdge, nudgeLoopEdge } from '../../store/loopThunks';
import { CORNER_RADIUS, createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';

const TIME_LABEL_WIDTH = 62;
/** In a narrower region the two signs would overlap, so only their thick lines show. */
const MIN_SIGN_REGION_WIDTH = 34;

interface LoopHandleProps {
  edge: LoopEdge;
  region: LoopRegion;
  draggedRegion: SharedValue<LoopRegion | null>;
  isDraggingHandle: SharedValue<boolean>;
  viewport: DerivedValue<Viewport>;
  durationMs: number;
  /** The waveform's bars, within the parent view. */
  bounds: Bounds;
  onSelect(edge: LoopEdge): void;
}

/** A repeat sign that drags one edge of the loop. */
export function LoopHandle({
  edge,
  region,
  draggedRegion,
  isDraggingHandle,
  viewport,
  durationMs,
  bounds,
  onSelect,
}: LoopHandleProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isTouched, setIsTouched] = useState(false);
  const dragStartX = useSharedValue(0);
  const { reportMove, reportEnd } = useDragReporter<number>((timeMs, group) =>
    dispatch(moveLoopEdge(edge, timeMs, group)),
  );
  const isStart = edge === 'start';

  const shownRegion = useDerivedValue(() => draggedRegion.value ?? region);
  const edgeX = useDerivedValue(() =>
    mapTimeToX(
      viewport.value,
      getEdgeMs(shownRegion.value, edge),
      durationMs,
      bounds.width,
    ),
  );
  const regionWidth = useDerivedValue(
    () =>
      ((shownRegion.value.endMs - shownRegion.value.startMs) /
        (durationMs * viewport.value.span)) *
      bounds.width,
  );
  // The touch target is centred on the edge, and moves outward when it would overlap the other handle's.
  const innerWidth = useDerivedValue(
    () => Math.min(MIN_TOUCH_SIZE, regionWidth.value) / 2,
  );

  const drag = usePanGesture({
    activeOffsetX: HORIZONTAL_DRAG_OFFSETS.activeOffsetX,
    failOffsetY: HORIZONTAL_DRAG_OFFSETS.failOffsetY,
    testID: `loop-${edge}-drag`,
    maxPointers: 1,
    onBegin: () => {
      dragStartX.value = edgeX.value;
      scheduleOnRN(onSelect, edge);
      scheduleOnRN(setIsTouched, true);
    },
    onUpdate: event => {
      isDraggingHandle.value = true;
      const x = clamp(dragStartX.value + event.translationX, 0, bounds.width);
      const nextRegion = moveEdge(
        shownRegion.value,
        edge,
        mapXToTime(viewport.value, x, durationMs, bounds.width),
        durationMs,
      );
      draggedRegion.value = nextRegion;
      reportMove(getEdgeMs(nextRegion, edge));
    },
    onDeactivate: () => {
      isDraggingHandle.value = false;
      reportEnd(getEdgeMs(draggedRegion.value ?? region, edge));
    },
    onFinalize: () => {
      scheduleOnRN(setIsTouched, false);
    },
  });

  const targetStyle = useAnimatedStyle(() => {
    const isVisible = edgeX.value > -1 && edgeX.value < bounds.width + 1;
    const left =
      bounds.x +
      edgeX.value -
      (isStart ? MIN_TOUCH_SIZE - innerWidth.value : innerWidth.value);
    return {
      transform: [{ translateX: isVisible ? left : -2 * MIN_TOUCH_SIZE }],
    };
  });
  const signStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: isStart ? 1 : -1 },
      { translateX: MIN_TOUCH_SIZE - innerWidth.value - 1.5 },
    ],
  }));
  const signDetailStyle = useAnimatedStyle(() => ({
    opacity: regionWidth.value < MIN_SIGN_REGION_WIDTH ? 0 : 1,
  }));
  const timeLabelStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          bounds.x +
          clamp(
            edgeX.value - TIME_LABEL_WIDTH / 2,
            0,
            bounds.width - TIME_LABEL_WIDTH,
          ),
      },
    ],
  }));

  const timeMs = getEdgeMs(region, edge);
  return (
    <>
      <GestureDetector gesture={drag}>
        <Animated.View
          {...getAdjustableProps(
            `Loop ${edge}`,
            describeDuration(timeMs),
            direction =>
              dispatch(nudgeLoopEdge(edge, direction * LOOP_NUDGE_MS)),
          )}
          style={[
            styles.target,
            { top: bounds.y, height: bounds.height },
            targetStyle,
          ]}
        >
          <Animated.View style={[styles.sign, signStyle]}>
            <View style={styles.thickLine} />
            <Animated.View style={[styles.signDetail, signDetailStyle]}>
              <View style={styles.thinLine} />
              <View style={styles.dots}>
                <View style={styles.dot} />
                <View style={styles.dot} />
              </View>
            </Animated.View>
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      {isTouched && (
        <Animated.View style={[styles.timeLabel, timeLabelStyle]}>
          <AppText
            variant="mono"
            color="background"
            isCentered
            allowFontScaling={false}
          >
            {formatPreciseDuration(timeMs)}
          </AppText>
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { position: 'absolute', left: 0, width: MIN_TOUCH_SIZE },
  sign: { flex: 1, flexDirection: 'row', gap: 2, pointerEvents: 'none' },
  signDetail: { flexDirection: 'row', gap: 4 },
  thickLine: { width: 3, backgroundColor: colors.textPrimary },
  thinLine: { width: 1, backgroundColor: colors.textPrimary },
  dots: { paddingTop: 6, gap: 4 },
  dot: {
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.textPrimary,
  },
  timeLabel: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: TIME_LABEL_WIDTH,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
}));
