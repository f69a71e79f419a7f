import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, TRANSITION } from '../theme';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const fillScale = useAnimatedStyle(() => ({
    transform: [
      { scaleX: withTiming(fraction, { duration: TRANSITION.duration }) },
    ],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillScale]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 2, backgroundColor: colors.divider },
  fill: {
    flex: 1,
    transformOrigin: 'left',
    backgroundColor: colors.textPrimary,
  },
}));
