import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
  TRANSITION,
} from '../theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 44;
const TRACK_HEIGHT = 24;
const THUMB_SIZE = 16;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

interface ToggleProps {
  /** For screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignItems: 'flex-end' },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 - LINE_WIDTH,
    borderWidth: LINE_WIDTH,
    borderColor: colors.textPrimary,
    borderRadius: CORNER_RADIUS,
  },
  trackOn: { backgroundColor: colors.textPrimary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.textPrimary,
  },
  thumbOn: { backgroundColor: colors.background },
}));
