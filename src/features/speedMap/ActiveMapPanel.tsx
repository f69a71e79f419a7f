import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { formatDuration } from '../../core/duration';
import type { SpeedMap } from '../../core/speedMap';
import { formatTempoPercent } from '../../core/tempo';
import { useAppNavigation } from '../../navigation/routes';
import { selectSettings, selectTimeMap } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restoreFlatTempo } from '../../store/tempoThunks';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../theme';
import { CurvePreview } from './CurvePreview';

const PREVIEW_HEIGHT = 80;
const PREVIEW_POINT_RADIUS = 4.5;

/** `80% to 150%`, or one percentage for a flat map. */
function formatSpeedRange(points: SpeedMap): string {
  const speeds = points.map(point => point.speedPercent);
  const minText = formatTempoPercent(Math.min(...speeds));
  const maxText = formatTempoPercent(Math.max(...speeds));
  return minText === maxText ? minText : `${minText} to ${maxText}`;
}

/** Replaces the flat tempo's controls while a map is active. */
export function ActiveMapPanel() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const points = useAppSelector(state => selectSettings(state).speedPoints);
  const { resultDurationMs } = useAppSelector(selectTimeMap);
  return (
    <View>
      <AppText
        variant="label"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {`Speed Map · ${formatSpeedRange(points)}`}
      </AppText>
      <AppText variant="display" isCentered style={styles.duration}>
        {formatDuration(resultDurationMs)}
      </AppText>
      <CurvePreview
        points={points}
        height={PREVIEW_HEIGHT}
        pointRadius={PREVIEW_POINT_RADIUS}
      />
      <View style={styles.actions}>
        <TextButton
          label="Use a steady tempo"
          align="left"
          onPress={() => dispatch(restoreFlatTempo())}
        />
        <Button
          label="Edit"
          aria-label="Edit the Speed Map"
          variant="outlined"
          onPress={() => navigation.navigate('SpeedMap')}
          style={styles.edit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { marginTop: SPACING.xs, marginBottom: SPACING.md },
  actions: {
    marginTop: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  edit: { minWidth: 112 },
});
