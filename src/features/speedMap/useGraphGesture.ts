import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HORIZONTAL_DRAG_OFFSETS } from '../../components/useDragReporter';
import { panViewport } from '../../core/viewport';
import { useAppDispatch } from '../../store/hooks';
import { pointSelected } from '../../store/speedMapDraft';
import type { Playhead } from '../transport/usePlayhead';
import {
  useViewportGesture,
  type ViewportControl,
} from '../waveform/useViewport';
import {
  findTouchedPoint,
  getPointPosition,
  getTimeAtX,
  type Plot,
} from './plot';
import { usePointActions } from './usePointActions';
import { usePointDrag } from './usePointDrag';

const MAX_TAP_DISTANCE = 12;
/** Longer than the pause that often precedes a drag. */
const LONG_PRESS_MS = 600;

/**
 * On a point, a tap selects, a drag moves and a long press deletes. Elsewhere, a tap adds a point,
 * or seeks when it is on the time axis, and a drag moves the playhead or pans a zoomed view.
 */
export function useGraphGesture(
  plot: DerivedValue<Plot>,
  viewportControl: ViewportControl,
  { seek, scrubTo, finishScrub }: Playhead,
  width: number,
) {
  const { viewport } = viewportControl;
  const dispatch = useAppDispatch();
  const { addPointAt, deletePoint } = usePointActions();
  const { gesture: pointDrag, shownPoints } = usePointDrag(plot);

  function selectPoint(id: string) {
    dispatch(pointSelected(id));
  }

  const tap = useTapGesture({
    testID: 'speed-graph-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: touch => {
      const point = findTouchedPoint(plot.value, shownPoints.value, touch);
      if (point) {
        scheduleOnRN(selectPoint, point.id);
      } else if (touch.y > plot.value.y + plot.value.height) {
        seek(getTimeAtX(plot.value, touch.x));
      } else {
        scheduleOnRN(addPointAt, getPointPosition(plot.value, touch));
      }
    },
  });

  const longPress = useLongPressGesture({
    testID: 'speed-graph-long-press',
    minDuration: LONG_PRESS_MS,
    onActivate: touch => {
      const point = findTouchedPoint(plot.value, shownPoints.value, touch);
      if (point) {
        scheduleOnRN(deletePoint, point.id);
      }
    },
  });

  const backgroundDrag = usePanGesture({
    activeOffsetX: HORIZONTAL_DRAG_OFFSETS.activeOffsetX,
    failOffsetY: HORIZONTAL_DRAG_OFFSETS.failOffsetY,
    testID: 'speed-graph-drag',
    maxPointers: 1,
    onUpdate: ({ x, changeX }) => {
      if (viewport.value.span < 1) {
        viewport.value = panViewport(
          viewport.value,
          changeX / plot.value.width,
        );
      } else {
        scrubTo(getTimeAtX(plot.value, x));
      }
    },
    onDeactivate: event => finishScrub(event.canceled),
  });

  const drag = useSimultaneousGestures(
    useExclusiveGestures(pointDrag, backgroundDrag),
    useViewportGesture(viewportControl, width),
  );
  return { gesture: useCompetingGestures(drag, longPress, tap), shownPoints };
}
