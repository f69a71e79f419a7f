import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  CORNER_RADIUS,
  createThemedStyles,
  FLOATING_SHADOW,
  PAGE_MARGIN,
  SPACING,
} from '../theme';
import { AppText } from './AppText';

const NOTICE_DURATION_MS = 5000;

function Notice({ message }: { message?: string }) {
  return (
    <View role="alert" style={useStyles().notice}>
      <AppText variant="body" color="background">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, isVisible }) =>
    isVisible ? <Notice message={text1} /> : null,
};

export function showNotice(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: NOTICE_DURATION_MS,
  });
}

/** Draws the notices. A modal covers the app's instance, so each sheet mounts its own. */
export function Notices() {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      topOffset={useSafeAreaInsets().top + SPACING.sm}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    alignSelf: 'stretch',
    marginHorizontal: PAGE_MARGIN,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
