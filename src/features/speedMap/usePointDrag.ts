import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import {
  GestureStateManager,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragReporter } from '../../components/useDragReporter';
import { movePoint, type PointPosition } from '../../core/speedMap';
import type { SpeedPoint } from '../../core/timeMap';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pointSelected, selectDraftPoints } from '../../store/speedMapDraft';
import { moveDraftPoint } from '../../store/speedMapThunks';
import { playHapticTick } from '../../store/systemThunks';
import {
  findTouchedPoint,
  getCanvasPosition,
  getPointPosition,
  GRID_STEP_PERCENT,
  type CanvasPosition,
  type Plot,
} from './plot';

/** Less than a scroll view's threshold, so that a vertical drag moves the point and not the page. */
const DRAG_THRESHOLD = 5;

type PointMove = PointPosition & { id: string };

interface Grab {
  point: SpeedPoint;
  touch: CanvasPosition;
  lastMove: PointMove;
}

/** Moves a point on the UI thread. `shownPoints` runs ahead of the store during the drag. */
export function usePointDrag(plot: DerivedValue<Plot>) {
  const dispatch = useAppDispatch();
  const points = useAppSelector(selectDraftPoints);
  const shownPoints = useSharedValue(points);
  const grab = useSharedValue<Grab | null>(null);
  const isDragging = useSharedValue(false);
  const { reportMove, reportEnd } = useDragReporter<PointMove>((move, group) =>
    dispatch(moveDraftPoint(move.id, move, group)),
  );

  useEffect(() => {
    if (!isDragging.value) {
      shownPoints.value = points;
    }
  }, [points, shownPoints, isDragging]);

  function selectPoint(id: string) {
    // A focused field would keep showing its typed text during the drag.
    Keyboard.dismiss();
    dispatch(pointSelected(id));
  }

  function playTick() {
    dispatch(playHapticTick());
  }

  const gesture = usePanGesture({
    testID: 'speed-point-drag',
    minDistance: DRAG_THRESHOLD,
    maxPointers: 1,
    onBegin: ({ handlerTag, x, y }) => {
      const point = findTouchedPoint(plot.value, shownPoints.value, { x, y });
      grab.value = point && { point, touch: { x, y }, lastMove: point };
      if (!point) {
        // Leaves the touch to the playhead and the scroll view.
        GestureStateManager.fail(handlerTag);
      }
    },
    onActivate: () => {
      if (grab.value) {
        isDragging.value = true;
        scheduleOnRN(selectPoint, grab.value.point.id);
      }
    },
    onUpdate: ({ x, y }) => {
      if (!grab.value) {
        return;
      }
      const { point, touch, lastMove } = grab.value;
      const origin = getCanvasPosition(plot.value, point);
      const move = {
        id: point.id,
        ...getPointPosition(plot.value, {
          x: origin.x + x - touch.x,
          y: origin.y + y - touch.y,
        }),
      };
      if (
        move.speedPercent !== lastMove.speedPercent &&
        move.speedPercent % GRID_STEP_PERCENT === 0
      ) {
        scheduleOnRN(playTick);
      }
      grab.value = { point, touch, lastMove: move };
      shownPoints.value = movePoint(shownPoints.value, move.id, move);
      reportMove(move);
    },
    onDeactivate: () => {
      isDragging.value = false;
      if (grab.value) {
        reportEnd(grab.value.lastMove);
      }
    },
  });

  return { gesture, shownPoints };
}
