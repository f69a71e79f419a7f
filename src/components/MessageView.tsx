import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useBottomPadding } from './Screen';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next steps, stacked at the bottom. */
  children: ReactNode;
}

/** A full-screen state that says what happened and what to do next. */
export function MessageView({
  icon,
  title,
  message,
  children,
}: MessageViewProps) {
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: useBottomPadding() },
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={40} color="textSecondary" />
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText variant="body" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm },
});
