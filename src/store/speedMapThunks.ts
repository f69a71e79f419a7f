import { nanoid } from '@reduxjs/toolkit';
import areEqual from 'fast-deep-equal';
import { getFlatDurationMs } from '../core/editSettings';
import { getExactDurationMs } from '../core/project';
import {
  addPoint,
  canAddPoint,
  createFlatSpeedMap,
  deletePoint,
  fitToTarget,
  getLongestSegmentMiddleMs,
  getSpeedAtTime,
  movePoint,
  setPointCurve,
  type PointPosition,
  type SpeedMap,
} from '../core/speedMap';
import {
  getTempoPercent,
  isTargetInRange,
  stepTargetDuration,
} from '../core/tempo';
import type { SpeedCurve } from '../core/timeMap';
import { settingsEdited } from './editorActions';
import {
  selectOpenProject,
  selectSettings,
  selectTimeMap,
} from './editorSelectors';
import {
  draftClosed,
  draftEdited,
  draftOpened,
  pointSelected,
  selectDraftPoints,
  selectFitTargetMs,
} from './speedMapDraft';
import type { AppThunk } from './types';

/** Starts from the project's map, or flat at its tempo. Returns the function that discards the draft. */
export function openDraft(): AppThunk<() => void> {
  return (dispatch, getState) => {
    const project = selectOpenProject(getState());
    const settings = selectSettings(getState());
    const durationMs = getExactDurationMs(project);
    const flatSpeedPercent = getTempoPercent(
      durationMs,
      getFlatDurationMs(project, settings),
    );
    const { resultDurationMs } = selectTimeMap(getState());
    dispatch(
      draftOpened({
        points:
          settings.speedPoints.length > 0
            ? settings.speedPoints
            : createFlatSpeedMap(durationMs, flatSpeedPercent),
        // A step of zero rounds the duration to what the target field shows.
        fitTargetMs:
          settings.targetDurationMs ??
          stepTargetDuration(durationMs, resultDurationMs, 0),
      }),
    );
    return () => {
      dispatch(draftClosed());
    };
  };
}

/** One Editor undo step. Without Pro, the map is stored and stays disabled. */
export function commitDraft(): AppThunk {
  return (dispatch, getState) => {
    const speedPoints = selectDraftPoints(getState());
    dispatch(settingsEdited({ mode: 'speedMap', speedPoints }));
  };
}

/** Turns a kept map on again. */
export function enableSpeedMap(): AppThunk {
  return dispatch => {
    dispatch(settingsEdited({ mode: 'speedMap' }));
  };
}

/** Returns whether the points changed. An edit that changes nothing adds no undo step. */
function editDraft(
  getNextPoints: (points: SpeedMap) => SpeedMap,
  group?: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const points = selectDraftPoints(getState());
    const nextPoints = getNextPoints(points);
    const hasChanged = !areEqual(points, nextPoints);
    if (hasChanged) {
      dispatch(draftEdited(nextPoints, group));
    }
    return hasChanged;
  };
}

/** Selects the new point. Returns whether it was added. */
export function addDraftPoint(position: PointPosition): AppThunk<boolean> {
  return dispatch => {
    const id = nanoid();
    const isAdded = dispatch(
      editDraft(points => addPoint(points, id, position)),
    );
    if (isAdded) {
      dispatch(pointSelected(id));
    }
    return isAdded;
  };
}

/** Adds a point on the curve at the playhead, or else in the middle of the longest segment. */
export function addDraftPointOnCurve(): AppThunk<boolean> {
  return (dispatch, getState, { player }) => {
    const points = selectDraftPoints(getState());
    const playheadMs = player.getSourceMs();
    const sourceTimeMs = canAddPoint(points, playheadMs)
      ? playheadMs
      : getLongestSegmentMiddleMs(points);
    const speedPercent = getSpeedAtTime(points, sourceTimeMs);
    return dispatch(addDraftPoint({ sourceTimeMs, speedPercent }));
  };
}

export function moveDraftPoint(
  id: string,
  position: Partial<PointPosition>,
  group?: string,
): AppThunk<boolean> {
  return editDraft(points => movePoint(points, id, position), group);
}

export function setDraftPointCurve(
  id: string,
  curve: SpeedCurve,
): AppThunk<boolean> {
  return editDraft(points => setPointCurve(points, id, curve));
}

/** Selects the point before it. Returns whether it was deleted. */
export function deleteDraftPoint(id: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const previousPoints = selectDraftPoints(getState());
    const isDeleted = dispatch(editDraft(points => deletePoint(points, id)));
    if (isDeleted) {
      const index = previousPoints.findIndex(point => point.id === id);
      dispatch(pointSelected(previousPoints[index - 1].id));
    }
    return isDeleted;
  };
}

/** Does nothing while the target is out of range. */
export function fitDraftToTarget(): AppThunk {
  return (dispatch, getState) => {
    const durationMs = getExactDurationMs(selectOpenProject(getState()));
    const targetMs = selectFitTargetMs(getState());
    if (isTargetInRange(durationMs, targetMs)) {
      dispatch(editDraft(points => fitToTarget(points, durationMs, targetMs)));
    }
  };
}
