import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SheetActions } from '../../components/SheetMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { TextButton } from '../../components/TextButton';
import { formatPreciseDuration } from '../../core/duration';
import type { ExportRecord } from '../../core/exportRecord';
import { exportReset } from '../../store/exportSlice';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme';
import { formatFileSize } from './exportText';
import { useSendExport } from './useSendExport';

export function ExportResult({ record }: { record: ExportRecord }) {
  const dispatch = useAppDispatch();
  const send = useSendExport(record);
  useAnnouncement(`${record.fileName} is ready.`);
  return (
    <>
      <View accessible style={styles.details}>
        <AppText variant="display">
          {formatPreciseDuration(record.durationMs)}
        </AppText>
        <AppText variant="heading" style={styles.fileName}>
          {record.fileName}
        </AppText>
        <AppText variant="label">{`AAC · ${record.bitrateKbps} kbps · ${formatFileSize(record.byteCount ?? 0)}`}</AppText>
      </View>
      <SheetActions>
        <Button
          label="Share"
          icon="export-variant"
          onPress={() => send('shareFile')}
        />
        <Button
          label="Save to Files"
          variant="outlined"
          onPress={() => send('saveToFiles')}
        />
      </SheetActions>
      <TextButton
        label="Change name or bitrate"
        color="textSecondary"
        onPress={() => dispatch(exportReset())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.xs,
  },
  fileName: { marginTop: SPACING.xs },
});
