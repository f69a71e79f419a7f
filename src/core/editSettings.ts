import type { MusicalKey } from './musicalKey';
import { getExactDurationMs, type Project } from './project';
import {
  createCurvedTimeMap,
  createFlatTimeMap,
  type SpeedPoint,
  type TimeMap,
} from './timeMap';

export type TempoMode = 'target' | 'percent' | 'speedMap';
export type KeyInputUnit = 'semitone' | 'percent';

export interface EditSettings {
  mode: TempoMode;
  /** Set when the flat tempo was entered as a duration; it then overrides `tempoPercent`. */
  targetDurationMs: number | null;
  /** The flat tempo. A Speed Map never overwrites it. */
  tempoPercent: number;
  /** Empty until a Speed Map is drawn; kept while the map is off. */
  speedPoints: SpeedPoint[];
  semitones: number;
  keyInputUnit: KeyInputUnit;
  preserveFormants: boolean;
  /** The user's correction of the project's key estimate. */
  originalKey: MusicalKey | null;
  normalize: boolean;
  /** Source time. */
  loopStartMs: number | null;
  loopEndMs: number | null;
  loopOn: boolean;
}

/** Everything that determines the stage's output for a source. */
export interface RenderSettings {
  timeMap: TimeMap;
  semitones: number;
  preserveFormants: boolean;
}

export function createDefaultSettings(normalize: boolean): EditSettings {
  return {
    mode: 'percent',
    targetDurationMs: null,
    tempoPercent: 100,
    speedPoints: [],
    semitones: 0,
    keyInputUnit: 'semitone',
    preserveFormants: false,
    originalKey: null,
    normalize,
    loopStartMs: null,
    loopEndMs: null,
    loopOn: false,
  };
}

export function isSpeedMapActive(
  settings: EditSettings,
  isPro: boolean,
): boolean {
  return settings.mode === 'speedMap' && isPro;
}

export function getFlatDurationMs(
  project: Project,
  settings: EditSettings,
): number {
  return (
    settings.targetDurationMs ??
    (getExactDurationMs(project) * 100) / settings.tempoPercent
  );
}

export function createTimeMap(
  project: Project,
  settings: EditSettings,
  isPro: boolean,
): TimeMap {
  const sourceDurationMs = getExactDurationMs(project);
  return isSpeedMapActive(settings, isPro)
    ? createCurvedTimeMap(settings.speedPoints, sourceDurationMs)
    : createFlatTimeMap(sourceDurationMs, getFlatDurationMs(project, settings));
}

export function createRenderSettings(
  project: Project,
  settings: EditSettings,
  isPro: boolean,
): RenderSettings {
  return {
    timeMap: createTimeMap(project, settings, isPro),
    semitones: settings.semitones,
    preserveFormants: settings.preserveFormants,
  };
}
