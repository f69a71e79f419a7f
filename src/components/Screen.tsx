import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PAGE_MARGIN,
  SPACING,
} from '../theme';
import { TextButton } from './TextButton';

/** Keeps content clear of the top and side insets. Content reaches the bottom edge: see useBottomPadding. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        useStyles().screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

/** The distance that the lowest control keeps from the bottom edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.sm;
}

interface TopBarProps {
  leading: ReactNode;
  /** Controls at the right edge. */
  children?: ReactNode;
}

export function TopBar({ leading, children }: TopBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.topBar}>
      {leading}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function BackButton({
  destination,
  onPress,
}: {
  destination: string;
  onPress(): void;
}) {
  return (
    <TextButton
      label={`‹ ${destination}`}
      aria-label={`Back to ${destination}`}
      align="left"
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
