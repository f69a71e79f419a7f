import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { formatPreciseDuration } from '../../core/duration';
import type { EditSettings } from '../../core/editSettings';
import type { BitrateKbps } from '../../core/exportRecord';
import { formatKeyShift, formatSignedTenths } from '../../core/pitch';
import { formatTempoPercent, getTempoPercent } from '../../core/tempo';
import { estimateExportBytes } from '../../export/exportRequest';
import {
  selectIsSpeedMapActive,
  selectSettings,
  selectTimeMap,
} from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { formatFileSize } from './exportText';

interface SummaryValue {
  value: string;
  detail?: string;
}

function describeKey({ semitones, keyInputUnit }: EditSettings): SummaryValue {
  return semitones !== 0 && keyInputUnit === 'semitone'
    ? { value: formatSignedTenths(semitones), detail: 'semitones' }
    : { value: formatKeyShift(semitones, keyInputUnit) };
}

function SummaryRow({
  label,
  value,
  detail,
}: SummaryValue & { label: string }) {
  return (
    <FormRow label={label}>
      <AppText variant="heading" style={styles.value}>
        {value}
        {detail && <AppText variant="caption">{`  ${detail}`}</AppText>}
      </AppText>
    </FormRow>
  );
}

export function ExportSummary({ bitrateKbps }: { bitrateKbps: BitrateKbps }) {
  const settings = useAppSelector(selectSettings);
  const { sourceDurationMs, resultDurationMs } = useAppSelector(selectTimeMap);
  const isSpeedMapActive = useAppSelector(selectIsSpeedMapActive);
  const tempoText = formatTempoPercent(
    getTempoPercent(sourceDurationMs, resultDurationMs),
  );
  return (
    <FormSection>
      <SummaryRow
        label="Duration"
        value={formatPreciseDuration(resultDurationMs)}
        detail={isSpeedMapActive ? 'with the Speed Map' : `at ${tempoText}`}
      />
      <SummaryRow label="Key" {...describeKey(settings)} />
      <SummaryRow
        label="Volume"
        value={settings.normalize ? 'Normalized' : 'Original level'}
      />
      <SummaryRow
        label="Size"
        value={`About ${formatFileSize(estimateExportBytes(resultDurationMs, bitrateKbps))}`}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
