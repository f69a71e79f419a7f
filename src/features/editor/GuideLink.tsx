import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { GuideId } from '../../core/guide';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';

export function GuideLink({
  guideId,
  text,
}: {
  guideId: GuideId;
  text: string;
}) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      aria-label={text}
      onPress={() => navigation.navigate('Guide', { guideId })}
      style={styles.link}
    >
      <Icon name="play-outline" size={16} color="textSecondary" />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
