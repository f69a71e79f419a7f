import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { createIllustrationPeaks } from '../../components/illustrationPeaks';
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
const ILLUSTRATION_PEAKS = createIllustrationPeaks(104);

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
