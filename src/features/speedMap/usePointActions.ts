import { showNotice } from '../../components/Notices';
import { MAX_POINT_COUNT, type PointPosition } from '../../core/speedMap';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDraftPoints } from '../../store/speedMapDraft';
import {
  addDraftPoint,
  addDraftPointOnCurve,
  deleteDraftPoint,
} from '../../store/speedMapThunks';
import { playHapticTick } from '../../store/systemThunks';

const FULL_MAP_NOTICE = `A map has up to ${MAX_POINT_COUNT} points. Delete one to add another.`;
const NO_ROOM_NOTICE = 'There is already a point at that time.';
const END_POINT_NOTICE =
  'The first and last points stay. You can move them up or down.';

/** Adds and deletes points, and tells the user why when that is not possible. */
export function usePointActions() {
  const dispatch = useAppDispatch();
  const addFailureNotice = useAppSelector(state =>
    selectDraftPoints(state).length === MAX_POINT_COUNT
      ? FULL_MAP_NOTICE
      : NO_ROOM_NOTICE,
  );

  function reportResult(isApplied: boolean, failureNotice: string) {
    if (isApplied) {
      dispatch(playHapticTick());
    } else {
      showNotice(failureNotice);
    }
  }

  return {
    addPointAt: (position: PointPosition) =>
      reportResult(dispatch(addDraftPoint(position)), addFailureNotice),
    addPointOnCurve: () =>
      reportResult(dispatch(addDraftPointOnCurve()), addFailureNotice),
    deletePoint: (id: string) =>
      reportResult(dispatch(deleteDraftPoint(id)), END_POINT_NOTICE),
  };
}
