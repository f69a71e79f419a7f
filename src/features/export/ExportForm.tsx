import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormRow, FormSection } from '../../components/FormSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SheetActions } from '../../components/SheetMessage';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { BITRATES_KBPS, type BitrateKbps } from '../../core/exportRecord';
import { EXPORT_EXTENSION, sanitizeBaseName } from '../../core/fileName';
import { truncateTitle } from '../../core/title';
import { SPACING } from '../../theme';
import { EarlierExports } from './EarlierExports';
import { ExportSummary } from './ExportSummary';

export const BITRATE_SEGMENTS = BITRATES_KBPS.map(value => ({
  value,
  text: String(value),
  label: `${value} kbps`,
}));

interface ExportFormProps {
  baseName: string;
  /** Used when the field is left empty. */
  defaultName: string;
  bitrateKbps: BitrateKbps;
  onChangeName(baseName: string): void;
  onChangeBitrate(bitrateKbps: BitrateKbps): void;
  onExport(): void;
  onOpenGuide(): void;
}

export function ExportForm({
  baseName,
  defaultName,
  bitrateKbps,
  onChangeName,
  onChangeBitrate,
  onExport,
  onOpenGuide,
}: ExportFormProps) {
  const typedName = baseName.trim();
  const safeName = sanitizeBaseName(typedName);
  const isAltered = typedName !== '' && safeName !== typedName.normalize();
  return (
    <>
      <View style={styles.sections}>
        <FormSection>
          <FormRow
            label="File name"
            footer={
              isAltered && (
                <AppText variant="caption">{`Saved as ${safeName}${EXPORT_EXTENSION}`}</AppText>
              )
            }
          >
            <TextField
              label="File name"
              value={baseName}
              placeholder={defaultName}
              suffix={EXPORT_EXTENSION}
              onChangeText={text => onChangeName(truncateTitle(text))}
            />
          </FormRow>
          <FormRow label="Bitrate">
            <SegmentedControl
              label="Bitrate"
              segments={BITRATE_SEGMENTS}
              value={bitrateKbps}
              onChange={onChangeBitrate}
            />
            <AppText variant="caption">kbps</AppText>
          </FormRow>
        </FormSection>
        <ExportSummary bitrateKbps={bitrateKbps} />
      </View>
      <SheetActions>
        <Button label="Export" aria-label="Start export" onPress={onExport} />
      </SheetActions>
      <TextButton
        role="link"
        label="Export guide"
        color="textSecondary"
        onPress={onOpenGuide}
      />
      <EarlierExports />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.md } });
