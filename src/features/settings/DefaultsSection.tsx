import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toggle } from '../../components/Toggle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  defaultBitrateChanged,
  defaultNormalizeChanged,
} from '../../store/preferencesSlice';
import { BITRATE_SEGMENTS } from '../export/ExportForm';

export function DefaultsSection() {
  const dispatch = useAppDispatch();
  const { defaultBitrateKbps, defaultNormalize } = useAppSelector(
    state => state.preferences,
  );
  return (
    <FormSection>
      <FormRow label="Bitrate" note="The default for exports, in kbps.">
        <SegmentedControl
          label="Default bitrate"
          segments={BITRATE_SEGMENTS}
          value={defaultBitrateKbps}
          onChange={bitrateKbps => dispatch(defaultBitrateChanged(bitrateKbps))}
        />
      </FormRow>
      <FormRow
        label="Normalize"
        accessory={
          <Toggle
            label="Normalize new projects"
            isOn={defaultNormalize}
            onChange={isOn => dispatch(defaultNormalizeChanged(isOn))}
          />
        }
      >
        <AppText variant="heading">New projects</AppText>
      </FormRow>
    </FormSection>
  );
}
