import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { Toggle } from '../../components/Toggle';
import { settingsEdited } from '../../store/editorActions';
import { selectSettings } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { GuideLink } from '../editor/GuideLink';
import { SpeedMapEntry } from '../speedMap/SpeedMapEntry';

export function AdvancedTab() {
  const dispatch = useAppDispatch();
  const normalize = useAppSelector(state => selectSettings(state).normalize);
  return (
    <View style={styles.tab}>
      <FormSection>
        <FormRow
          label="Normalize"
          note="As loud as it can be without distortion."
          accessory={
            <Toggle
              label="Normalize"
              isOn={normalize}
              onChange={isOn => dispatch(settingsEdited({ normalize: isOn }))}
            />
          }
        >
          <AppText variant="heading">Peak −1 dBFS</AppText>
        </FormRow>
      </FormSection>
      <SpeedMapEntry />
      <GuideLink guideId="speedMap" text="How Speed Map works" />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { gap: SPACING.md } });
