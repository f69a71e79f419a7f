import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
} from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_DIALOG_WIDTH = 400;

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  /** Also called for Android's back button. */
  onCancel(): void;
  /** Focus an input here: Android opens no keyboard before the dialog's window is shown. */
  onShow?(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  onShow,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      transparent
      // On iOS, a Sheet that closes while its Dialog is fading out stays presented and blocks all input.
      animationType={isVisible ? 'fade' : 'none'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.dialog}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message && (
              <AppText variant="body" color="textSecondary">
                {message}
              </AppText>
            )}
            {children}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                disabled={isConfirmDisabled}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="outlined"
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
  actions: { marginTop: SPACING.md, gap: SPACING.sm },
}));
