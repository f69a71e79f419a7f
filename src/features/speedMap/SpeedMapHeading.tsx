import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { describeDuration, formatDuration } from '../../core/duration';
import { MAX_POINT_COUNT } from '../../core/speedMap';
import { selectTimeMap } from '../../store/editorSelectors';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { selectDraftPoints } from '../../store/speedMapDraft';
import { COMPACT_MAX_FONT_SCALE, PAGE_MARGIN, SPACING } from '../../theme';

export function SpeedMapHeading() {
  const isPro = useAppSelector(selectIsPro);
  const pointCount = useAppSelector(state => selectDraftPoints(state).length);
  const { resultDurationMs } = useAppSelector(selectTimeMap);
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.title}>
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Speed Map
          </AppText>
          <AppText
            variant="label"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {`${pointCount} of ${MAX_POINT_COUNT} points`}
          </AppText>
        </View>
        <View
          accessible
          role="status"
          aria-label={`Result, ${describeDuration(resultDurationMs)}`}
          aria-live="polite"
          style={styles.result}
        >
          <AppText
            variant="label"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Result
          </AppText>
          <AppText variant="headline">
            {formatDuration(resultDurationMs)}
          </AppText>
        </View>
      </View>
      {!isPro && (
        <AppText variant="caption" role="alert">
          Pro has ended. Done keeps this map, and it plays again when you renew.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    gap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  title: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.xs },
  result: { alignItems: 'flex-end' },
});
