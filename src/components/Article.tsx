import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

export interface ArticleSection {
  heading: string;
  text: string;
}

export function Article({ sections }: { sections: readonly ArticleSection[] }) {
  return (
    <View style={styles.article}>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="heading" role="heading">
            {heading}
          </AppText>
          <AppText variant="body" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg, paddingVertical: SPACING.md },
  section: { gap: SPACING.xs },
});
