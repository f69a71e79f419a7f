import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface JobProgressProps {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  fileName: string;
  statusText: string;
  onCancel(): void;
  /** Drawn between the percentage and the bar. */
  children?: ReactNode;
}

/** The content of a sheet while its job runs. */
export function JobProgress({
  label,
  fraction,
  fileName,
  statusText,
  onCancel,
  children,
}: JobProgressProps) {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.container}>
      <AppText
        variant="display"
        aria-hidden
      >{`${Math.floor(fraction * 100)}%`}</AppText>
      <View style={styles.indicator}>
        {children}
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <View style={!isStacked && styles.detailRow}>
        <AppText
          variant="caption"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {fileName}
        </AppText>
        <AppText variant="label">{statusText}</AppText>
      </View>
      <Button
        label="Cancel"
        variant="outlined"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md, gap: SPACING.md },
  indicator: { gap: SPACING.sm },
  detailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  fileName: { flexShrink: 1 },
  cancelButton: { marginTop: SPACING.sm },
});
