import { clamp } from './clamp';
import {
  describeDuration,
  hasTenths,
  isUnderOneMinute,
  MS_PER_SECOND,
  MS_PER_TENTH,
  roundToStep,
} from './duration';
import type { EditSettings } from './editSettings';

export const MIN_TEMPO_PERCENT = 50;
export const MAX_TEMPO_PERCENT = 200;

export type FlatTempo = Pick<
  EditSettings,
  'mode' | 'targetDurationMs' | 'tempoPercent'
>;

export interface DurationRange {
  minMs: number;
  maxMs: number;
}

export function getTempoPercent(
  sourceDurationMs: number,
  targetDurationMs: number,
): number {
  return (sourceDurationMs / targetDurationMs) * 100;
}

export function getTargetDurationMs(
  sourceDurationMs: number,
  tempoPercent: number,
): number {
  return (sourceDurationMs * 100) / tempoPercent;
}

export function isTempoInRange(tempoPercent: number): boolean {
  return tempoPercent >= MIN_TEMPO_PERCENT && tempoPercent <= MAX_TEMPO_PERCENT;
}

export function isTargetInRange(
  sourceDurationMs: number,
  targetDurationMs: number,
): boolean {
  return isTempoInRange(getTempoPercent(sourceDurationMs, targetDurationMs));
}

/** The precision to which a target is shown and stepped. */
export function getTargetPrecisionMs(
  sourceDurationMs: number,
  targetDurationMs: number,
): number {
  return isUnderOneMinute(Math.min(sourceDurationMs, targetDurationMs))
    ? MS_PER_TENTH
    : MS_PER_SECOND;
}

/** The valid targets, narrowed to values that the target field shows exactly. */
export function getTargetRange(sourceDurationMs: number): DurationRange {
  const shortestMs = getTargetDurationMs(sourceDurationMs, MAX_TEMPO_PERCENT);
  const longestMs = getTargetDurationMs(sourceDurationMs, MIN_TEMPO_PERCENT);
  const minStepMs = getTargetPrecisionMs(sourceDurationMs, shortestMs);
  const maxStepMs = getTargetPrecisionMs(sourceDurationMs, longestMs);
  const minMs = Math.ceil(shortestMs / minStepMs) * minStepMs;
  const maxMs = Math.floor(longestMs / maxStepMs) * maxStepMs;
  // A source under 50 ms has no valid multiple of a tenth of a second.
  return minMs <= maxMs
    ? { minMs, maxMs }
    : { minMs: shortestMs, maxMs: longestMs };
}

/** A target that the user entered keeps its tenths on a long track too. */
export function shouldShowTenths(
  sourceDurationMs: number,
  durationMs: number,
  isEnteredTarget: boolean,
): boolean {
  return (
    getTargetPrecisionMs(sourceDurationMs, durationMs) === MS_PER_TENTH ||
    (isEnteredTarget && hasTenths(durationMs))
  );
}

export function createTargetTempo(
  sourceDurationMs: number,
  targetDurationMs: number,
): FlatTempo {
  return {
    mode: 'target',
    targetDurationMs,
    tempoPercent: getTempoPercent(sourceDurationMs, targetDurationMs),
  };
}

export function createPercentTempo(tempoPercent: number): FlatTempo {
  return { mode: 'percent', targetDurationMs: null, tempoPercent };
}

/** Adds `changeMs` to the target as it is shown, and stops at the ends of the range. */
export function stepTargetDuration(
  sourceDurationMs: number,
  currentMs: number,
  changeMs: number,
): number {
  const { minMs, maxMs } = getTargetRange(sourceDurationMs);
  const shownMs = roundToStep(
    currentMs,
    getTargetPrecisionMs(sourceDurationMs, currentMs),
  );
  return clamp(shownMs + changeMs, minMs, maxMs);
}

function roundTempoPercent(tempoPercent: number): number {
  'worklet';
  return Math.round(tempoPercent * 10) / 10;
}

export function stepTempoPercent(
  currentPercent: number,
  changePercent: number,
): number {
  return clamp(
    roundTempoPercent(currentPercent + changePercent),
    MIN_TEMPO_PERCENT,
    MAX_TEMPO_PERCENT,
  );
}

/** `120%` or `104.7%`. */
export function formatTempoPercent(tempoPercent: number): string {
  'worklet';
  return `${roundTempoPercent(tempoPercent)}%`;
}

/** `30 seconds shorter`, or null when the duration is unchanged. */
export function describeDurationChange(
  sourceDurationMs: number,
  resultDurationMs: number,
): string | null {
  const changeMs = resultDurationMs - sourceDurationMs;
  const wholeChangeMs = roundToStep(
    Math.abs(changeMs),
    getTargetPrecisionMs(sourceDurationMs, resultDurationMs),
  );
  const shownChangeMs =
    wholeChangeMs || roundToStep(Math.abs(changeMs), MS_PER_TENTH);
  return shownChangeMs === 0
    ? null
    : `${describeDuration(shownChangeMs)} ${changeMs < 0 ? 'shorter' : 'longer'}`;
}
