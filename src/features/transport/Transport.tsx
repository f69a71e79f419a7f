import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useDerivedText } from '../../components/useDerivedText';
import { formatDuration } from '../../core/duration';
import { isLoopAvailable } from '../../core/loop';
import { mapToResultMs } from '../../core/timeMap';
import {
  selectLoopRegion,
  selectOpenProject,
  selectTimeMap,
} from '../../store/editorSelectors';
import { originalToggled } from '../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toggleLoop } from '../../store/loopThunks';
import { seekToResultMs, togglePlayback } from '../../store/playback';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
} from '../../theme';
import type { Playhead } from './usePlayhead';

const PLAY_BUTTON_SIZE = 56;

function Position({ playhead: { sourceMs } }: { playhead: Playhead }) {
  const timeMap = useAppSelector(selectTimeMap);
  const text = useDerivedValue(() =>
    formatDuration(mapToResultMs(timeMap, sourceMs.value)),
  );
  return (
    <AppText
      variant="mono"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      testID="position"
    >
      {useDerivedText(text, formatDuration(0))}
    </AppText>
  );
}

export function Transport({ playhead }: { playhead: Playhead }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(
    state => state.editor.audio.status === 'ready',
  );
  const isPlaying = useAppSelector(
    state => state.editor.playback.status === 'playing',
  );
  const isOriginalPlaying = useAppSelector(
    state => state.editor.isOriginalPlaying,
  );
  const loopStartMs = useAppSelector(state => selectLoopRegion(state)?.startMs);
  const canLoop = useAppSelector(state =>
    isLoopAvailable(selectOpenProject(state).sourceDurationMs),
  );
  const isLoopOn = loopStartMs !== undefined;
  const loopColor = isLoopOn ? 'textPrimary' : 'textSecondary';

  return (
    <View style={styles.transport}>
      <View style={styles.side}>
        <Position playhead={playhead} />
      </View>
      <IconButton
        icon="skip-previous-outline"
        label="Go to start"
        size={24}
        disabled={!isReady}
        onPress={() => dispatch(seekToResultMs(loopStartMs ?? 0))}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        size={28}
        disabled={!isReady}
        onPress={() => dispatch(togglePlayback())}
        style={[styles.playButton, !isReady && styles.disabledPlayButton]}
      />
      <Touchable
        role="switch"
        aria-label="Loop"
        aria-checked={isLoopOn}
        disabled={!canLoop}
        onPress={() => dispatch(toggleLoop())}
        style={styles.loopButton}
      >
        <View style={[styles.indicator, isLoopOn && styles.activeIndicator]}>
          <Icon name="repeat" color={canLoop ? loopColor : 'inactive'} />
        </View>
      </Touchable>
      <View style={[styles.side, styles.rightSide]}>
        <Touchable
          role="switch"
          aria-label="Original"
          aria-checked={isOriginalPlaying}
          onPress={() => dispatch(originalToggled())}
        >
          <View
            style={[
              styles.indicator,
              isOriginalPlaying && styles.activeIndicator,
            ]}
          >
            <AppText
              variant="label"
              color={isOriginalPlaying ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              Original
            </AppText>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  transport: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  rightSide: { alignItems: 'flex-end' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    marginHorizontal: SPACING.sm,
    borderRadius: PLAY_BUTTON_SIZE / 2,
    borderWidth: LINE_WIDTH,
    borderColor: colors.textPrimary,
  },
  disabledPlayButton: { borderColor: colors.inactive },
  loopButton: { alignItems: 'center' },
  indicator: {
    paddingVertical: SPACING.xs,
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderColor: 'transparent',
  },
  activeIndicator: { borderBottomColor: colors.textPrimary },
}));
