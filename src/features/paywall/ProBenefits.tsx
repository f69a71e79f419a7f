import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { clamp } from '../../core/clamp';
import { MAX_POINT_COUNT } from '../../core/speedMap';
import { SPACING } from '../../theme';
import { CurvePreview, EXAMPLE_POINTS } from '../speedMap/CurvePreview';

const BENEFITS = [
  {
    label: 'Draw',
    title: `Up to ${MAX_POINT_COUNT} points`,
    note: 'Up is faster, down is slower.',
  },
  {
    label: 'Shape',
    title: 'Ramps and holds',
    note: 'Ease into a finale, or hold back.',
  },
  {
    label: 'Fit',
    title: 'Land on the second',
    note: 'One tap fits it to your target.',
  },
];

/** The illustration takes the height that the rest of the screen leaves, within these limits. */
const MIN_ILLUSTRATION_HEIGHT = 56;
const MAX_ILLUSTRATION_HEIGHT = 150;
const OTHER_CONTENT_HEIGHT = 710;
const ILLUSTRATION_POINT_RADIUS = 5.5;
const BAR_COUNT = 104;
/** Each phrase of the illustration's waveform is a bell curve over the width, from 0 to 1. */
const PHRASES = [
  { center: 0.15, spread: 0.12, level: 0.55 },
  { center: 0.48, spread: 0.09, level: 0.4 },
  { center: 0.65, spread: 0.06, level: 0.8 },
  { center: 0.8, spread: 0.1, level: 0.35 },
];
const ILLUSTRATION_PEAKS = Array.from({ length: BAR_COUNT }, (_, index) => {
  const envelope = PHRASES.reduce(
    (sum, { center, spread, level }) =>
      sum + level * Math.exp(-(((index / BAR_COUNT - center) / spread) ** 2)),
    0.04,
  );
  return envelope * (0.8 + 0.2 * Math.sin(index * 2.4));
});

export function ProBenefits({ headline }: { headline: string }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.benefits}>
      <AppText variant="headline" role="heading">
        {headline}
      </AppText>
      <CurvePreview
        points={EXAMPLE_POINTS}
        peaks={ILLUSTRATION_PEAKS}
        height={clamp(
          height - OTHER_CONTENT_HEIGHT,
          MIN_ILLUSTRATION_HEIGHT,
          MAX_ILLUSTRATION_HEIGHT,
        )}
        pointRadius={ILLUSTRATION_POINT_RADIUS}
      />
      <FormSection>
        {BENEFITS.map(({ label, title, note }) => (
          <FormRow key={label} label={label} note={note}>
            <AppText variant="heading">{title}</AppText>
          </FormRow>
        ))}
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
