import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, LINE_WIDTH, SPACING } from '../../theme';

interface LicenseRowProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseRow({ name, license, text }: LicenseRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.name}>
          <AppText variant="body">{name}</AppText>
          <AppText variant="label">{license}</AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {/* A single text view as tall as a whole licence can exceed the largest layer that iOS draws. */}
      {isExpanded &&
        text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { borderTopWidth: LINE_WIDTH, borderColor: colors.border },
  header: {
    paddingVertical: SPACING.md - SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flex: 1 },
  paragraph: { marginBottom: SPACING.md },
}));
