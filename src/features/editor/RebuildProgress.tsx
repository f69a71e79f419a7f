import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../theme';

const LABEL = 'Preparing audio';

/** Takes the transport's position while a purged PCM cache is rebuilt. */
export function RebuildProgress({ fraction }: { fraction: number }) {
  return (
    <View style={styles.container}>
      <AppText variant="label">{`${LABEL} · ${Math.floor(fraction * 100)}%`}</AppText>
      <ProgressBar label={LABEL} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 56, justifyContent: 'center', gap: SPACING.sm },
});
