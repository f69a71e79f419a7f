import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  createThemedStyles,
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
} from '../../theme';
import { THUMBNAIL_HEIGHT } from './ProjectThumbnail';

const TITLE_WIDTHS = ['48%', '62%', '36%'] as const;

/** The outline of the list, so that nothing moves when the projects arrive. */
export function LibraryLoading() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening your projects"
      style={styles.container}
    >
      <AppText variant="label" style={styles.label}>
        Opening your projects
      </AppText>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.block, styles.title, { width }]} />
          <View style={[styles.block, styles.thumbnail]} />
          <View style={[styles.block, styles.detail]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingHorizontal: PAGE_MARGIN },
  label: { paddingBottom: SPACING.md - SPACING.xs },
  row: {
    paddingVertical: SPACING.md + SPACING.xs,
    gap: SPACING.sm,
    borderTopWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  block: { backgroundColor: colors.surface },
  title: { height: SPACING.md + 2 },
  thumbnail: { height: THUMBNAIL_HEIGHT },
  detail: { width: '28%', height: SPACING.sm },
}));
