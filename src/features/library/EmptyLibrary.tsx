import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useBottomPadding } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../navigation/routes';
import { PAGE_MARGIN, SPACING, useIsLargeText } from '../../theme';
import { FitIllustration } from './FitIllustration';

const MAX_TEXT_WIDTH = 300;

export function EmptyLibrary({ onImport }: { onImport(): void }) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <ScrollView contentContainerStyle={styles.introduction}>
        {!isLargeText && <FitIllustration />}
        <AppText
          variant="title"
          role="heading"
          isCentered
          style={styles.heading}
        >
          Import a song to start
        </AppText>
        <AppText
          variant="body"
          color="textSecondary"
          isCentered
          style={styles.text}
        >
          Fit it to the time you have, or move it into your key. It all happens
          on this phone.
        </AppText>
      </ScrollView>
      <View
        style={[
          styles.actions,
          { paddingBottom: useBottomPadding() - SPACING.sm },
        ]}
      >
        <Button label="Import" icon="plus" onPress={onImport} />
        <TextButton
          role="link"
          label="Read the guides"
          onPress={() => navigation.navigate('Guides')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  heading: { marginTop: SPACING.xl + SPACING.sm },
  text: { maxWidth: MAX_TEXT_WIDTH, marginBottom: SPACING.xl },
  actions: { paddingHorizontal: PAGE_MARGIN, gap: SPACING.xs },
});
