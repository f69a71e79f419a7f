import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { RULER_HEIGHT } from './rulerDrawing';

interface PrimaryValueProps {
  label: string;
  decrement: ReactNode;
  field: ReactNode;
  increment: ReactNode;
  ruler: ReactNode;
  /** Replaces the ruler and turns the label red. */
  errorMessage: string | null;
}

/** The large value at the top of the Tempo and Key tabs, with its steppers and ruler. */
export function PrimaryValue({
  label,
  decrement,
  field,
  increment,
  ruler,
  errorMessage,
}: PrimaryValueProps) {
  useAnnouncement(errorMessage);
  return (
    <View>
      <AppText
        variant="label"
        color={errorMessage ? 'error' : 'textSecondary'}
        isCentered
      >
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {decrement}
        {field}
        {increment}
      </View>
      <View style={styles.rulerRow}>
        {errorMessage ? (
          <AppText variant="body" color="error" role="alert" isCentered>
            {errorMessage}
          </AppText>
        ) : (
          ruler
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rulerRow: {
    minHeight: RULER_HEIGHT,
    justifyContent: 'center',
  },
});
