import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import areEqual from 'fast-deep-equal';
import {
  createDefaultSettings,
  createRenderSettings,
  createTimeMap,
  isSpeedMapActive,
  type EditSettings,
} from '../core/editSettings';
import { getLoopRegion, mapRegionToSource } from '../core/loop';
import type { MusicalKey } from '../core/musicalKey';
import type { PlaybackSettings } from '../core/playhead';
import { getExactDurationMs, type Project } from '../core/project';
import { createCurvedTimeMap } from '../core/timeMap';
import type { InvalidEntry } from './editorSlice';
import type { EditorTab } from './editorViewSlice';
import { selectIsPro } from './entitlementSlice';
import { selectProjectEntry } from './projectsSlice';
import { selectDraftPoints, selectIsDraftOpen } from './speedMapDraft';
import type { RootState } from './types';

export function selectHasOpenProject(state: RootState): boolean {
  return (
    state.editor.projectId !== null &&
    state.editor.projectId in state.projects.entities
  );
}

/** This selector, and those built on it, require selectHasOpenProject. */
export function selectOpenProject(state: RootState): Project {
  return selectProjectEntry(state, state.editor.projectId ?? '').project;
}

export function selectSettings(state: RootState): EditSettings {
  return state.settingsHistory.present;
}

export function selectCanUndo(state: RootState): boolean {
  return state.settingsHistory.past.length > 0;
}

export function selectCanRedo(state: RootState): boolean {
  return state.settingsHistory.future.length > 0;
}

const FIELD_TABS: Record<InvalidEntry['field'], EditorTab> = {
  targetDurationMs: 'tempo',
  tempoPercent: 'tempo',
  semitones: 'key',
  pitchPercent: 'key',
};

/** A field can commit as its tab closes. An entry that is not on screen does not count. */
export function selectInvalidEntry({
  editor,
  editorView,
}: RootState): InvalidEntry | null {
  const entry = editor.invalidEntry;
  return entry && FIELD_TABS[entry.field] === editorView.selectedTab
    ? entry
    : null;
}

export function selectCanExport(state: RootState): boolean {
  return (
    selectInvalidEntry(state) === null && state.editor.audio.status !== 'failed'
  );
}

export function selectIsSpeedMapActive(state: RootState): boolean {
  return isSpeedMapActive(selectSettings(state), selectIsPro(state));
}

/** The user's correction, or else the estimate when it is conclusive. */
export function selectOriginalKey(state: RootState): MusicalKey | null {
  const { keyEstimate } = selectOpenProject(state);
  return (
    selectSettings(state).originalKey ??
    (keyEstimate === 'inconclusive' ? null : keyEstimate)
  );
}

/** Follows the draft while the Speed Map screen is open, and so do the preview, playhead and loop. */
export const selectTimeMap = createSelector(
  [
    selectOpenProject,
    selectSettings,
    selectIsPro,
    (state: RootState) =>
      selectIsDraftOpen(state) ? selectDraftPoints(state) : null,
  ],
  (project, settings, isPro, draftPoints) =>
    draftPoints
      ? createCurvedTimeMap(draftPoints, getExactDurationMs(project))
      : createTimeMap(project, settings, isPro),
  // An edit that leaves the timing as it is must not redraw the waveform.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areEqual } },
);

/** Result time. Null while the loop is off. */
export const selectLoopRegion = createSelector(
  [selectSettings, selectTimeMap],
  (settings, timeMap) =>
    settings.loopOn ? getLoopRegion(settings, timeMap) : null,
);

export const selectPlaybackSettings = createSelector(
  [
    selectOpenProject,
    selectSettings,
    selectTimeMap,
    selectLoopRegion,
    (state: RootState) => state.editor.isOriginalPlaying,
  ],
  (
    project,
    { semitones, preserveFormants, normalize },
    timeMap,
    region,
    isOriginalPlaying,
  ): PlaybackSettings => {
    const loop = region && mapRegionToSource(region, timeMap);
    return isOriginalPlaying
      ? {
          render: createRenderSettings(
            project,
            createDefaultSettings(false),
            false,
          ),
          normalize: false,
          loop,
        }
      : { render: { timeMap, semitones, preserveFormants }, normalize, loop };
  },
);
