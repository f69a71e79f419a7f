import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAdjustableProps } from '../../components/adjustable';
import { AppText } from '../../components/AppText';
import { useDerivedText } from '../../components/useDerivedText';
import { HORIZONTAL_DRAG_OFFSETS } from '../../components/useDragReporter';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { clamp } from '../../core/clamp';
import { formatClock, MS_PER_SECOND } from '../../core/duration';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  LINE_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme';

const ACCESSIBLE_STEP_SECONDS = 3;
const THUMB_SIZE = 9;

interface ScrubberProps {
  seconds: SharedValue<number>;
  durationSeconds: number;
  onDragStart(): void;
}

export function Scrubber({
  seconds,
  durationSeconds,
  onDragStart,
}: ScrubberProps) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const elapsedText = useDerivedText(
    useDerivedValue(() =>
      formatClock(Math.floor(seconds.value) * MS_PER_SECOND, false),
    ),
    formatClock(0, false),
  );
  const timeText = `${elapsedText} / ${formatClock(durationSeconds * MS_PER_SECOND, false)}`;

  function seekToTouch({ x }: { x: number }) {
    'worklet';
    seconds.value = clamp(x / width, 0, 1) * durationSeconds;
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: HORIZONTAL_DRAG_OFFSETS.activeOffsetX,
      failOffsetY: HORIZONTAL_DRAG_OFFSETS.failOffsetY,
      testID: 'scrubber-drag',
      onActivate: () => scheduleOnRN(onDragStart),
      onUpdate: seekToTouch,
    }),
    useTapGesture({ onActivate: seekToTouch }),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: seconds.value / durationSeconds }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (seconds.value / durationSeconds) * (width - THUMB_SIZE) },
    ],
  }));

  return (
    <View style={styles.scrubber}>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={handleLayout}
          style={styles.target}
          {...getAdjustableProps('Animation position', timeText, direction => {
            seconds.value = clamp(
              seconds.value + direction * ACCESSIBLE_STEP_SECONDS,
              0,
              durationSeconds,
            );
          })}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="mono"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {timeText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrubber: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: LINE_WIDTH, backgroundColor: colors.divider },
  fill: {
    flex: 1,
    transformOrigin: 'left',
    backgroundColor: colors.textPrimary,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    top: (MIN_TOUCH_SIZE - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
}));
