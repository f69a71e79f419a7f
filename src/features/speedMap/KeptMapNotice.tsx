import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../navigation/routes';
import { selectSettings } from '../../store/editorSelectors';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableSpeedMap } from '../../store/speedMapThunks';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';

/** Above the flat tempo's controls: says that a map is kept but off, and offers the way to turn it on. */
export function KeptMapNotice() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const { mode, speedPoints } = useAppSelector(selectSettings);
  // Without Pro, a user who has since chosen a steady tempo is not reminded of the map.
  if (isPro ? speedPoints.length === 0 : mode !== 'speedMap') {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textPrimary" style={styles.text}>
        {isPro
          ? 'Your Speed Map is off.'
          : 'Your Speed Map is kept, but off without Pro. The tempo is steady.'}
      </AppText>
      {isPro ? (
        <TextButton
          label="Turn on"
          aria-label="Turn on the Speed Map"
          align="right"
          onPress={() => dispatch(enableSpeedMap())}
        />
      ) : (
        <TextButton
          label="Renew"
          aria-label="Renew Pro"
          align="right"
          onPress={() =>
            navigation.navigate('Paywall', { opensSpeedMap: false })
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
