import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { AppText } from '../components/AppText';
import { DoubleRule } from '../components/DoubleRule';
import { FormSection } from '../components/FormSection';
import { DefaultsSection } from '../features/settings/DefaultsSection';
import { LinkRow } from '../features/settings/LinkRow';
import { ProSection } from '../features/settings/ProSection';
import { PageScreen } from '../navigation/PageScreen';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <PageScreen title="Settings">
      <View style={styles.sections}>
        <DefaultsSection />
        <ProSection />
        <FormSection>
          <LinkRow
            label="Privacy"
            text="No data is collected"
            note="No account, no analytics, no uploads. Your audio leaves this phone only when you share it. The store handles purchases."
            onPress={() =>
              navigation.navigate('Legal', { documentId: 'privacy' })
            }
          />
          <LinkRow
            label="Terms"
            text="Terms of use"
            onPress={() =>
              navigation.navigate('Legal', { documentId: 'terms' })
            }
          />
          <LinkRow
            label="Licences"
            text="Open source"
            onPress={() => navigation.navigate('Licenses')}
          />
        </FormSection>
      </View>
      <DoubleRule />
      <AppText
        variant="label"
        style={styles.version}
      >{`Giusto ${version}`}</AppText>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  sections: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  version: { marginTop: SPACING.md },
});
