import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HORIZONTAL_DRAG_OFFSETS } from '../../components/useDragReporter';
import { mapToResultMs, mapToSourceMs, type TimeMap } from '../../core/timeMap';
import {
  mapTimeToX,
  mapXToTime,
  panViewport,
  type Viewport,
} from '../../core/viewport';
import { useAppDispatch } from '../../store/hooks';
import { seekToResultMs } from '../../store/playback';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { Playhead } from '../transport/usePlayhead';

/** A tap seeks. A drag moves the playhead, or pans a zoomed view when it starts away from the playhead. */
export function useSeekGesture(
  { sourceMs, isScrubbing }: Playhead,
  viewport: SharedValue<Viewport>,
  timeMap: TimeMap,
  width: number,
) {
  const dispatch = useAppDispatch();
  const isPanningView = useSharedValue(false);
  const durationMs = timeMap.resultDurationMs;

  function seek(resultMs: number) {
    dispatch(seekToResultMs(resultMs));
    isScrubbing.value = false;
  }

  const tap = useTapGesture({
    testID: 'waveform-tap',
    maxDistance: MIN_TOUCH_SIZE / 4,
    onActivate: event => {
      scheduleOnRN(
        seek,
        mapXToTime(viewport.value, event.x, durationMs, width),
      );
    },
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
        isScrubbing.value = true;
        sourceMs.value = mapToSourceMs(
          timeMap,
          mapXToTime(viewport.value, event.x, durationMs, width),
        );
      }
    },
    onDeactivate: () => {
      if (isScrubbing.value) {
        scheduleOnRN(seek, mapToResultMs(timeMap, sourceMs.value));
      }
    },
  });

  return useCompetingGestures(drag, tap);
}
