import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useDerivedText } from '../../components/useDerivedText';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import {
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
  TEXT_STYLES,
  useCanvasFont,
  useColors,
} from '../../theme';
import { SCENE_HEIGHT, SCENE_WIDTH } from './scenes/painter';
import { getCaption, type Scene } from './scenes/timeline';
import { Scrubber } from './Scrubber';
import { useSceneClock } from './useSceneClock';

export function ScenePlayer({
  scene: { captions, durationSeconds, drawFrame },
}: {
  scene: Scene;
}) {
  const styles = useStyles();
  const colors = useColors();
  const axisFont = useCanvasFont('axis');
  const headingFont = useCanvasFont('heading');
  const displayFont = useCanvasFont('display');
  const [width, handleLayout] = useLayoutWidth();
  const scale = width / SCENE_WIDTH;
  const { seconds, isPlaying, play, pause } = useSceneClock(durationSeconds);
  const caption = useDerivedText(
    useDerivedValue(() => getCaption(captions, seconds.value)),
    captions[0].text,
  );

  const frame = useDerivedValue(() =>
    createPicture(canvas => {
      canvas.scale(scale, scale);
      drawFrame(
        {
          canvas,
          colors,
          fonts: { axis: axisFont, heading: headingFont, display: displayFont },
        },
        seconds.value,
      );
    }),
  );

  return (
    <View style={styles.player}>
      <View onLayout={handleLayout} style={styles.scene}>
        <Canvas style={{ width, height: SCENE_HEIGHT * scale }}>
          <Picture picture={frame} />
        </Canvas>
      </View>
      <View style={styles.caption}>
        <AppText variant="body" isCentered>
          {caption}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause animation' : 'Play animation'}
          size={24}
          onPress={isPlaying ? pause : play}
        />
        <Scrubber
          seconds={seconds}
          durationSeconds={durationSeconds}
          onDragStart={pause}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The frame tells the drawn controls from real ones.
  player: {
    marginBottom: SPACING.sm,
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
  },
  scene: { margin: SPACING.md },
  // Two lines are reserved, so that the controls stay still when the caption changes.
  caption: {
    minHeight: 2 * TEXT_STYLES.body.lineHeight + 2 * SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', paddingRight: SPACING.md },
}));
