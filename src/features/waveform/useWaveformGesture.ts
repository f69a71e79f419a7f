import {
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { HORIZONTAL_DRAG_OFFSETS } from '../../components/useDragReporter';
import { mapToResultMs, mapToSourceMs, type TimeMap } from '../../core/timeMap';
import { mapTimeToX, mapXToTime, panViewport } from '../../core/viewport';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { Playhead } from '../transport/usePlayhead';
import { useViewportGesture, type ViewportControl } from './useViewport';

/** A tap seeks. A drag moves the playhead, or pans a zoomed view when it starts away from the playhead. */
export function useWaveformGesture(
  { sourceMs, seek, scrubTo, finishScrub }: Playhead,
  viewportControl: ViewportControl,
  timeMap: TimeMap,
  width: number,
) {
  const { viewport } = viewportControl;
  const isPanningView = useSharedValue(false);
  const durationMs = timeMap.resultDurationMs;

  function getSourceMsAt(x: number) {
    'worklet';
    return mapToSourceMs(
      timeMap,
      mapXToTime(viewport.value, x, durationMs, width),
    );
  }

  const tap = useTapGesture({
    testID: 'waveform-tap',
    maxDistance: MIN_TOUCH_SIZE / 4,
    onActivate: event => seek(getSourceMsAt(event.x)),
  });

  const drag = usePanGesture({
    activeOffsetX: HORIZONTAL_DRAG_OFFSETS.activeOffsetX,
    failOffsetY: HORIZONTAL_DRAG_OFFSETS.failOffsetY,
    testID: 'waveform-drag',
    maxPointers: 1,
    onBegin: event => {
      const playheadX = mapTimeToX(
        viewport.value,
        mapToResultMs(timeMap, sourceMs.value),
        durationMs,
        width,
      );
      isPanningView.value =
        viewport.value.span < 1 &&
        Math.abs(event.x - playheadX) > MIN_TOUCH_SIZE / 2;
    },
    onUpdate: event => {
      if (isPanningView.value) {
        viewport.value = panViewport(viewport.value, event.changeX / width);
      } else {
        scrubTo(getSourceMsAt(event.x));
      }
    },
    onDeactivate: event => finishScrub(event.canceled),
  });

  // Android counts a quick pinch as a tap too, so the two compete.
  return useCompetingGestures(
    useSimultaneousGestures(drag, useViewportGesture(viewportControl, width)),
    tap,
  );
}
