import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { formatPreciseDuration } from '../../core/duration';
import type { ExportRecord } from '../../core/exportRecord';
import { formatRelativeDate } from '../../core/relativeDate';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, LINE_WIDTH, SPACING } from '../../theme';
import { formatFileSize } from './exportText';
import { useSendExport } from './useSendExport';

/** Aligns the last icon, which is narrower than its touch target, with the page margin. */
const ICON_INSET = 13;

function ExportRow({ record }: { record: ExportRecord }) {
  const styles = useStyles();
  const send = useSendExport(record);
  const { fileName, durationMs, bitrateKbps, byteCount, createdAt } = record;
  const details = [
    formatPreciseDuration(durationMs),
    `${bitrateKbps} kbps`,
    formatFileSize(byteCount ?? 0),
    formatRelativeDate(createdAt, Date.now()),
  ];
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="body" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption">{details.join(' · ')}</AppText>
      </View>
      <IconButton
        icon="export-variant"
        label={`Share ${fileName}`}
        onPress={() => send('shareFile')}
      />
      <IconButton
        icon="tray-arrow-down"
        label={`Save ${fileName} to Files`}
        onPress={() => send('saveToFiles')}
        style={styles.lastButton}
      />
    </View>
  );
}

export function EarlierExports() {
  const styles = useStyles();
  const records = useAppSelector(state => state.export.records);
  if (records.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText variant="label" role="heading" style={styles.heading}>
        Earlier exports
      </AppText>
      {records.map(record => (
        <ExportRow key={record.id} record={record} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { paddingVertical: SPACING.sm },
  row: {
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  lastButton: { marginRight: -ICON_INSET },
}));
