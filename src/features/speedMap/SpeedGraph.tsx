import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { getAdjustableProps } from '../../components/adjustable';
import { AppText } from '../../components/AppText';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { describeDuration } from '../../core/duration';
import { formatTempoPercent, stepTempoPercent } from '../../core/tempo';
import { FULL_VIEWPORT } from '../../core/viewport';
import { selectOpenProject } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectDraftPoints,
  selectHasDraftEdits,
  selectSelectedPointIndex,
} from '../../store/speedMapDraft';
import { moveDraftPoint } from '../../store/speedMapThunks';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
} from '../../theme';
import type { Playhead } from '../transport/usePlayhead';
import type { ViewportControl } from '../waveform/useViewport';
import { GraphCanvas } from './GraphCanvas';
import { createGraphPlot, getSpeedY } from './plot';
import { useGraphGesture } from './useGraphGesture';

const ACCESSIBLE_STEP_PERCENT = 5;
/** The hint is centred on the first of these speeds, or on the second when the curve is fast. */
const HINT_SPEED_PERCENTS = { upper: 168, lower: 100 };
const FAST_CURVE_PERCENT = 130;
const HINT_BOX_HEIGHT = 60;

interface SpeedGraphProps {
  playhead: Playhead;
  viewportControl: ViewportControl;
  height: number;
}

/** To a screen reader, the graph is the selected point, with an adjustable speed. */
export function SpeedGraph({
  playhead,
  viewportControl,
  height,
}: SpeedGraphProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { sourceDurationMs } = useAppSelector(selectOpenProject);
  const points = useAppSelector(selectDraftPoints);
  const selectedIndex = useAppSelector(selectSelectedPointIndex);
  const hasEdits = useAppSelector(selectHasDraftEdits);
  const [width, handleLayout] = useLayoutWidth();
  const { viewport } = viewportControl;
  const plot = useDerivedValue(() =>
    createGraphPlot({ width, height }, sourceDurationMs, viewport.value),
  );
  const { gesture, shownPoints } = useGraphGesture(
    plot,
    viewportControl,
    playhead,
    width,
  );

  const { id, sourceTimeMs, speedPercent } = points[selectedIndex];
  const isUntouchedMap =
    !hasEdits &&
    points.length === 2 &&
    points[0].speedPercent === points[1].speedPercent;
  const hintY = getSpeedY(
    createGraphPlot({ width, height }, sourceDurationMs, FULL_VIEWPORT),
    HINT_SPEED_PERCENTS[speedPercent > FAST_CURVE_PERCENT ? 'lower' : 'upper'],
  );

  function adjustSpeed(direction: 1 | -1) {
    const changePercent = direction * ACCESSIBLE_STEP_PERCENT;
    dispatch(
      moveDraftPoint(id, {
        speedPercent: stepTempoPercent(speedPercent, changePercent),
      }),
    );
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={handleLayout}
          style={{ height }}
          {...getAdjustableProps(
            `Point ${selectedIndex + 1} of ${points.length}, at ${describeDuration(sourceTimeMs)}`,
            formatTempoPercent(speedPercent),
            adjustSpeed,
          )}
        >
          <GraphCanvas
            size={{ width, height }}
            plot={plot}
            points={shownPoints}
            selectedPointId={id}
            playheadSourceMs={playhead.sourceMs}
          />
        </View>
      </GestureDetector>
      {isUntouchedMap && (
        <View
          aria-hidden
          style={[styles.hint, { top: hintY - HINT_BOX_HEIGHT / 2 }]}
        >
          <AppText
            variant="caption"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.hintText}
          >
            {'Tap to add a point, then drag it.\nHold a point to delete it.'}
          </AppText>
        </View>
      )}
    </View>
  );
}

// The graph includes the right margin, so that the last point has a whole touch target.
const useStyles = createThemedStyles(colors => ({
  container: { marginLeft: PAGE_MARGIN },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HINT_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hintText: {
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
