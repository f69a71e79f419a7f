import { AppError } from '../../../src/core/AppError';
import {
  createRenderSettings,
  type EditSettings,
  type RenderSettings,
} from '../../../src/core/editSettings';
import {
  getExactDurationMs,
  type ProjectEntry,
} from '../../../src/core/project';
import {
  createPercentTempo,
  createTargetTempo,
  isTempoInRange,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
} from '../../../src/core/tempo';
import type { RenderArguments, TempoArgument } from './parseRenderArguments';
import { pinEndPoint } from './speedMapArgument';

const IS_PRO = true;

function createTempoSettings(
  tempo: TempoArgument,
  sourceDurationMs: number,
): Partial<EditSettings> {
  if ('targetMs' in tempo) {
    return createTargetTempo(sourceDurationMs, tempo.targetMs);
  }
  if ('speedRatio' in tempo) {
    return createPercentTempo(tempo.speedRatio * 100);
  }
  return {
    mode: 'speedMap',
    speedPoints: pinEndPoint(tempo.speedPoints, sourceDurationMs),
  };
}

function assertTempoInRange({ tempoPercent, speedPoints }: EditSettings): void {
  for (const percent of [
    tempoPercent,
    ...speedPoints.map(point => point.speedPercent),
  ]) {
    if (!isTempoInRange(percent)) {
      throw new AppError(
        'target_out_of_range',
        `Tempo is ${percent}%, expected ${MIN_TEMPO_PERCENT}% to ${MAX_TEMPO_PERCENT}%`,
      );
    }
  }
}

/** Applies the arguments to a new project's settings, as the Editor would. */
export function createRequestedSettings(
  { project, settings }: ProjectEntry,
  { tempo, semitones, preserveFormants }: RenderArguments,
): RenderSettings {
  const editedSettings = {
    ...settings,
    ...createTempoSettings(tempo, getExactDurationMs(project)),
    semitones,
    preserveFormants,
  };
  assertTempoInRange(editedSettings);
  return createRenderSettings(project, editedSettings, IS_PRO);
}
