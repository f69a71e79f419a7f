import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
  useColors,
} from '../../theme';
import type { Guide } from './guides';

const NO_FONTS = { axis: null, heading: null, display: null };

interface GuideRowProps {
  guide: Guide;
  isSeen: boolean;
  onPress(): void;
}

export function GuideRow({
  guide: { title, summary, scene },
  isSeen,
  onPress,
}: GuideRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const icon = useMemo(
    () =>
      createPicture(canvas =>
        scene.drawIcon({ canvas, colors, fonts: NO_FONTS }),
      ),
    [scene, colors],
  );
  return (
    <Touchable
      aria-label={`${title} guide${isSeen ? ', seen' : ''}`}
      accessibilityHint={summary}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Canvas style={styles.icon}>
          <Picture picture={icon} />
        </Canvas>
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
      <Icon name={isSeen ? 'check' : 'play-outline'} size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingVertical: SPACING.xl - SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderTopWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  icon: { width: 64, height: 48, pointerEvents: 'none' },
  text: { flex: 1, marginLeft: SPACING.sm },
}));
