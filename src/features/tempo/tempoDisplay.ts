import { formatDuration } from '../../core/duration';
import { getFlatDurationMs, type EditSettings } from '../../core/editSettings';
import type { Project } from '../../core/project';
import {
  describeDurationChange,
  formatTempoPercent,
  getTargetDurationMs,
  getTargetRange,
  getTempoPercent,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
  shouldShowTenths,
} from '../../core/tempo';
import type { InvalidEntry } from '../../store/editorSlice';

export interface TempoDisplay {
  durationMs: number;
  showsTenths: boolean;
  percentText: string;
  errorMessage: string | null;
  note: string | null;
}

function describeRangeError(
  sourceDurationMs: number,
  { field }: InvalidEntry,
  isTooFast: boolean,
): string {
  if (field === 'tempoPercent') {
    return `That is too ${isTooFast ? 'fast' : 'slow'}.\nChoose between ${MIN_TEMPO_PERCENT}% and ${MAX_TEMPO_PERCENT}%.`;
  }
  const { minMs, maxMs } = getTargetRange(sourceDurationMs);
  return `That is too ${isTooFast ? 'short' : 'long'} for this track.\nChoose between ${formatDuration(minMs)} and ${formatDuration(maxMs)}.`;
}

/** What the linked fields show. An out-of-range entry appears in both, in place of the stored tempo. */
export function getTempoDisplay(
  project: Project,
  settings: EditSettings,
  invalidEntry: InvalidEntry | null,
): TempoDisplay {
  const { sourceDurationMs } = project;
  const storedDurationMs = getFlatDurationMs(project, settings);

  if (invalidEntry?.field === 'targetDurationMs') {
    const durationMs = invalidEntry.value;
    return {
      durationMs,
      showsTenths: shouldShowTenths(sourceDurationMs, durationMs, true),
      percentText:
        durationMs > 0
          ? formatTempoPercent(getTempoPercent(sourceDurationMs, durationMs))
          : '–',
      errorMessage: describeRangeError(
        sourceDurationMs,
        invalidEntry,
        durationMs < sourceDurationMs,
      ),
      note: null,
    };
  }

  if (invalidEntry?.field === 'tempoPercent') {
    const percent = invalidEntry.value;
    const durationMs =
      percent >= 1
        ? getTargetDurationMs(sourceDurationMs, percent)
        : storedDurationMs;
    return {
      durationMs,
      showsTenths: shouldShowTenths(sourceDurationMs, durationMs, false),
      percentText: `${percent}%`,
      errorMessage: describeRangeError(
        sourceDurationMs,
        invalidEntry,
        percent > MAX_TEMPO_PERCENT,
      ),
      note: null,
    };
  }

  const change = describeDurationChange(sourceDurationMs, storedDurationMs);
  const keyNote = settings.semitones === 0 ? ', in the same key.' : '.';
  return {
    durationMs: storedDurationMs,
    showsTenths: shouldShowTenths(
      sourceDurationMs,
      storedDurationMs,
      settings.targetDurationMs !== null,
    ),
    percentText: formatTempoPercent(settings.tempoPercent),
    errorMessage: null,
    note: change ? change + keyNote : 'Tap the time to type a length.',
  };
}
