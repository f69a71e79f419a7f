import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { StepButton } from '../../components/StepButton';
import { Touchable } from '../../components/Touchable';
import { clamp } from '../../core/clamp';
import { describeDuration, formatPreciseDuration } from '../../core/duration';
import {
  getEdgeMs,
  LOOP_EDGES,
  LOOP_NUDGE_MS,
  type LoopEdge,
  type LoopRegion,
} from '../../core/loop';
import { createViewport, FULL_VIEWPORT } from '../../core/viewport';
import { selectTimeMap } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { nudgeLoopEdge, setLoopEdgeToPlayhead } from '../../store/loopThunks';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  LINE_WIDTH,
} from '../../theme';
import type { ViewportControl } from '../waveform/useViewport';

/** Zooming to the loop shows this many loop durations. */
const ZOOMED_SPAN_FACTOR = 2;
const EDGE_BUTTON_WIDTH = 60;

interface LoopControlsProps {
  region: LoopRegion;
  selectedEdge: LoopEdge;
  viewportControl: ViewportControl;
  onSelectEdge(edge: LoopEdge): void;
}

export function LoopControls({
  region,
  selectedEdge,
  viewportControl,
  onSelectEdge,
}: LoopControlsProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const durationMs = useAppSelector(
    state => selectTimeMap(state).resultDurationMs,
  );
  const { isZoomed, minSpan, animateTo } = viewportControl;

  function zoomToLoop() {
    const span = clamp(
      (ZOOMED_SPAN_FACTOR * (region.endMs - region.startMs)) / durationMs,
      minSpan,
      1,
    );
    animateTo(
      createViewport(
        (region.startMs + region.endMs) / 2 / durationMs - span / 2,
        span,
      ),
    );
  }

  return (
    <View style={styles.controls}>
      <View role="radiogroup" aria-label="Loop handle" style={styles.group}>
        {LOOP_EDGES.map(edge => {
          const isSelected = edge === selectedEdge;
          const timeMs = getEdgeMs(region, edge);
          return (
            <Touchable
              key={edge}
              role="radio"
              aria-checked={isSelected}
              aria-label={`Loop ${edge}, ${describeDuration(timeMs)}`}
              onPress={() => onSelectEdge(edge)}
              style={styles.edgeButton}
            >
              <AppText
                variant="label"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {edge}
              </AppText>
              <AppText
                variant="mono"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={[styles.time, isSelected && styles.selectedTime]}
              >
                {formatPreciseDuration(timeMs)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.group}>
        <StepButton
          variant="mono"
          text="−0.1"
          label={`Move loop ${selectedEdge} earlier`}
          onStep={group =>
            dispatch(nudgeLoopEdge(selectedEdge, -LOOP_NUDGE_MS, group))
          }
        />
        <StepButton
          variant="mono"
          text="+0.1"
          label={`Move loop ${selectedEdge} later`}
          onStep={group =>
            dispatch(nudgeLoopEdge(selectedEdge, LOOP_NUDGE_MS, group))
          }
        />
        <Touchable
          aria-label={`Set loop ${selectedEdge} to playhead`}
          onPress={() => dispatch(setLoopEdgeToPlayhead(selectedEdge))}
        >
          <AppText
            variant="label"
            color="textPrimary"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {'Set\nhere'}
          </AppText>
        </Touchable>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Show whole track' : 'Zoom to loop'}
          onPress={isZoomed ? () => animateTo(FULL_VIEWPORT) : zoomToLoop}
          style={styles.zoomButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row' },
  edgeButton: {
    minWidth: EDGE_BUTTON_WIDTH,
    paddingRight: 8,
    alignItems: 'flex-start',
  },
  time: { borderBottomWidth: LINE_WIDTH, borderColor: 'transparent' },
  selectedTime: { borderColor: colors.textPrimary },
  zoomButton: { alignItems: 'flex-end' },
}));
