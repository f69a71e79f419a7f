import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { MediaLocation } from '../../device/MediaPicker';
import {
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
  useColors,
} from '../../theme';

const SOURCES: {
  location: MediaLocation;
  icon: IconName;
  title: string;
  description: string;
}[] = [
  {
    location: 'files',
    icon: 'file-music-outline',
    title: 'Files',
    description: 'A song or a video',
  },
  {
    location: 'gallery',
    icon: 'movie-outline',
    title: 'Photos/Videos',
    description: 'Use the sound from a video',
  },
];

interface ImportSourcesProps {
  /** The picker that is open, or still downloading the chosen file. */
  pendingLocation: MediaLocation | null;
  onChoose(location: MediaLocation): void;
}

export function ImportSources({
  pendingLocation,
  onChoose,
}: ImportSourcesProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      {SOURCES.map(({ location, icon, title, description }) => {
        const isPending = location === pendingLocation;
        const color =
          pendingLocation === null || isPending ? undefined : 'inactive';
        return (
          <Touchable
            key={location}
            aria-label={title}
            accessibilityHint={description}
            aria-busy={isPending}
            disabled={pendingLocation !== null}
            onPress={() => onChoose(location)}
            style={styles.row}
          >
            <Icon name={icon} size={26} color={color} />
            <View style={styles.text}>
              <AppText variant="heading" color={color}>
                {title}
              </AppText>
              <AppText variant="caption" color={color}>
                {isPending ? 'Waiting for your file…' : description}
              </AppText>
            </View>
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.textPrimary} />
            ) : (
              <Icon name="chevron-right" size={20} color={color} />
            )}
          </Touchable>
        );
      })}
      <AppText variant="caption" style={styles.formats}>
        MP3, M4A, AAC, WAV, AIFF, FLAC, MP4 or MOV, up to 20 minutes.
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg - SPACING.xs,
    borderBottomWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  formats: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
}));
