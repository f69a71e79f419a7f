import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { Icon } from '../../components/Icon';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import {
  selectIsSpeedMapActive,
  selectSettings,
} from '../../store/editorSelectors';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableSpeedMap } from '../../store/speedMapThunks';
import { restoreFlatTempo } from '../../store/tempoThunks';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../theme';
import { CurvePreview, EXAMPLE_POINTS } from './CurvePreview';

const PREVIEW_HEIGHT = 48;
const PREVIEW_POINT_RADIUS = 4;

function ProLock() {
  return (
    <View style={styles.lock}>
      <Icon name="lock-outline" size={16} color="textSecondary" />
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Pro
      </AppText>
    </View>
  );
}

function getNote(hasMap: boolean, isPro: boolean): string | null {
  if (!hasMap) {
    return 'Speed up and slow down over the track.';
  }
  return isPro ? null : 'Kept, but off without Pro.';
}

/** The Advanced tab's way into the Speed Map, or into the Paywall without Pro. */
export function SpeedMapEntry() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isActive = useAppSelector(selectIsSpeedMapActive);
  const points = useAppSelector(state => selectSettings(state).speedPoints);
  const hasMap = points.length > 0;
  const note = getNote(hasMap, isPro);

  return (
    <FormSection>
      <Touchable
        aria-label={isPro ? 'Speed Map' : 'Speed Map, needs Pro'}
        accessibilityHint={note ?? undefined}
        onPress={() =>
          isPro
            ? navigation.navigate('SpeedMap')
            : navigation.navigate('Paywall', { opensSpeedMap: true })
        }
      >
        <FormRow
          label="Speed Map"
          note={note}
          accessory={isPro ? <Icon name="chevron-right" /> : <ProLock />}
          footer={
            <View style={styles.preview}>
              <CurvePreview
                points={hasMap ? points : EXAMPLE_POINTS}
                height={PREVIEW_HEIGHT}
                pointRadius={PREVIEW_POINT_RADIUS}
              />
            </View>
          }
        >
          <AppText variant="heading">
            {hasMap ? 'Edit your map' : 'Draw the tempo'}
          </AppText>
        </FormRow>
      </Touchable>
      {hasMap && isPro && (
        <FormRow
          label="Tempo"
          accessory={
            <Toggle
              label="Use the Speed Map"
              isOn={isActive}
              onChange={isOn =>
                dispatch(isOn ? enableSpeedMap() : restoreFlatTempo())
              }
            />
          }
        >
          <AppText variant="heading">Use the map</AppText>
        </FormRow>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  lock: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  preview: { paddingVertical: SPACING.xs },
});
