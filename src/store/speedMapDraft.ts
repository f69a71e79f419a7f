import {
  combineReducers,
  createAction,
  createReducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import undoable, { newHistory, type StateWithHistory } from 'redux-undo';
import type { SpeedMap } from '../core/speedMap';
import type { RootState } from './types';

export const draftOpened = createAction<{
  points: SpeedMap;
  fitTargetMs: number;
}>('speedMapDraft/opened');
export const draftClosed = createAction('speedMapDraft/closed');

/** Consecutive edits with the same `group` are one undo step. */
export const draftEdited = createAction(
  'speedMapDraft/edited',
  (points: SpeedMap, group?: string) => ({ payload: points, meta: { group } }),
);
export const draftEditUndone = createAction('speedMapDraft/editUndone');
export const draftEditRedone = createAction('speedMapDraft/editRedone');

export const pointSelected = createAction<string>(
  'speedMapDraft/pointSelected',
);
/** The duration may be out of range; it stays in its field with a message. */
export const fitTargetEntered = createAction<number>(
  'speedMapDraft/fitTargetEntered',
);

const reducePoints = undoable(
  createReducer<SpeedMap>([], builder =>
    builder.addCase(draftEdited, (_, action) => action.payload),
  ),
  {
    undoType: draftEditUndone.type,
    redoType: draftEditRedone.type,
    groupBy: action => (draftEdited.match(action) ? action.meta.group : null),
  },
);

function reduceHistory(
  history: StateWithHistory<SpeedMap> | undefined,
  action: UnknownAction,
): StateWithHistory<SpeedMap> {
  return draftOpened.match(action)
    ? newHistory([], action.payload.points, [])
    : reducePoints(history, action);
}

const reduceView = createReducer(
  { isOpen: false, selectedPointId: '', fitTargetMs: 0 },
  builder =>
    builder
      .addCase(draftOpened, (_, { payload }) => ({
        isOpen: true,
        selectedPointId: payload.points[0].id,
        fitTargetMs: payload.fitTargetMs,
      }))
      .addCase(draftClosed, view => {
        view.isOpen = false;
      })
      .addCase(pointSelected, (view, action) => {
        view.selectedPointId = action.payload;
      })
      .addCase(fitTargetEntered, (view, action) => {
        view.fitTargetMs = action.payload;
      }),
);

/** The map on the Speed Map screen. It reaches the project's settings only through commitDraft. */
export const reduceSpeedMapDraft = combineReducers({
  history: reduceHistory,
  view: reduceView,
});

export function selectIsDraftOpen(state: RootState): boolean {
  return state.speedMapDraft.view.isOpen;
}

export function selectDraftPoints(state: RootState): SpeedMap {
  return state.speedMapDraft.history.present;
}

/** The history has no limit, so an empty past means that the draft is as it was opened. */
export function selectHasDraftEdits(state: RootState): boolean {
  return state.speedMapDraft.history.past.length > 0;
}

export function selectCanRedoDraftEdit(state: RootState): boolean {
  return state.speedMapDraft.history.future.length > 0;
}

export function selectFitTargetMs(state: RootState): number {
  return state.speedMapDraft.view.fitTargetMs;
}

/** The first point is selected when an undo has removed the selected one. */
export function selectSelectedPointIndex(state: RootState): number {
  const { selectedPointId } = state.speedMapDraft.view;
  return Math.max(
    0,
    selectDraftPoints(state).findIndex(({ id }) => id === selectedPointId),
  );
}
