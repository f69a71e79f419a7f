import type { RenderSettings } from './editSettings';
import { convertMsToFrames, SAMPLE_RATE_HZ } from './pcm';
import { getPitchRatio } from './pitch';
import { mapToResultMs, type TimeMap } from './timeMap';

/** A time map that moves no point by this much counts as unchanged. */
const BYPASS_TOLERANCE_MS = 1;
/** Largest error of linear interpolation between two table entries. */
const TABLE_TOLERANCE_MS = 0.25;
/**
 * One pass keeps attacks and chords intact from half to twice the speed. The margin absorbs a
 * target duration that was rounded to the millisecond.
 */
const MAXIMUM_PASS_SPEED = 2.002;
const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;

/** Resampler, stretcher and resampler in series. Resampling shifts the pitch. */
export interface StretchPass {
  /** Input frames consumed for each output frame, before the stretcher. 1 omits the resampler. */
  leadingResampleRatio: number;
  /** The same, after the stretcher. */
  trailingResampleRatio: number;
  /** Scales the spectral envelope inside the stretcher. 1 leaves it unchanged. */
  formantFactor: number;
  /** The stretcher moves inputFrames[i] to outputFrames[i], and interpolates linearly between. */
  inputFrames: Float64Array;
  outputFrames: Float64Array;
}

/** Everything that native/stage needs to render. Without passes, it copies the source. */
export interface StretchPlan {
  passes: StretchPass[];
  resultFrameCount: number;
}

interface TimeTable {
  sourceTimesMs: number[];
  resultTimesMs: number[];
}

/** Bisects each segment until it is linear within TABLE_TOLERANCE_MS. */
function sampleTimeMap(timeMap: TimeMap): TimeTable {
  const sourceTimesMs = [0];
  const resultTimesMs = [0];

  function appendSpan(
    segmentMap: TimeMap,
    endSourceMs: number,
    endResultMs: number,
  ): void {
    const lastIndex = sourceTimesMs.length - 1;
    const middleSourceMs = (sourceTimesMs[lastIndex] + endSourceMs) / 2;
    const middleResultMs = mapToResultMs(segmentMap, middleSourceMs);
    const interpolatedMs = (resultTimesMs[lastIndex] + endResultMs) / 2;
    if (Math.abs(middleResultMs - interpolatedMs) > TABLE_TOLERANCE_MS) {
      appendSpan(segmentMap, middleSourceMs, middleResultMs);
      appendSpan(segmentMap, endSourceMs, endResultMs);
    } else {
      sourceTimesMs.push(endSourceMs);
      resultTimesMs.push(endResultMs);
    }
  }

  timeMap.segments
    .filter(segment => segment.sourceEndMs > segment.sourceStartMs)
    .forEach(segment => {
      // A map of one segment spares each of the many lookups a search.
      const segmentMap = { ...timeMap, segments: [segment] };
      const { sourceEndMs } = segment;
      appendSpan(
        segmentMap,
        sourceEndMs,
        mapToResultMs(segmentMap, sourceEndMs),
      );
    });
  return { sourceTimesMs, resultTimesMs };
}

function isUnchanged({ sourceTimesMs, resultTimesMs }: TimeTable): boolean {
  return sourceTimesMs.every(
    (sourceMs, index) =>
      Math.abs(resultTimesMs[index] - sourceMs) < BYPASS_TOLERANCE_MS,
  );
}

function fitsOnePass(timeMap: TimeMap, pitchRatio: number): boolean {
  return timeMap.segments
    .flatMap(segment => [segment.startSpeed, segment.endSpeed])
    .every(
      speed =>
        Math.max(speed / pitchRatio, pitchRatio / speed) <= MAXIMUM_PASS_SPEED,
    );
}

/** The times between two passes that each apply the square root of the local speed. */
function getIntermediateTimesMs(table: TimeTable): number[] {
  const { sourceTimesMs, resultTimesMs } = table;
  const timesMs = [0];
  for (let index = 1; index < sourceTimesMs.length; index += 1) {
    const sourceSpanMs = sourceTimesMs[index] - sourceTimesMs[index - 1];
    const resultSpanMs = resultTimesMs[index] - resultTimesMs[index - 1];
    timesMs.push(timesMs[index - 1] + Math.sqrt(sourceSpanMs * resultSpanMs));
  }
  return timesMs;
}

function createPass(
  inputTimesMs: number[],
  outputTimesMs: number[],
  pitchRatio: number,
  preserveFormants: boolean,
): StretchPass {
  // The stretcher works on the side with fewer frames, which is faster and resolves chords better.
  const leadingResampleRatio = Math.max(pitchRatio, 1);
  const trailingResampleRatio = pitchRatio / leadingResampleRatio;
  return {
    leadingResampleRatio,
    trailingResampleRatio,
    formantFactor: preserveFormants ? 1 / pitchRatio : 1,
    inputFrames: new Float64Array(inputTimesMs).map(
      timeMs => (timeMs * FRAMES_PER_MS) / leadingResampleRatio,
    ),
    outputFrames: new Float64Array(outputTimesMs).map(
      timeMs => timeMs * FRAMES_PER_MS * trailingResampleRatio,
    ),
  };
}

function createPasses(settings: RenderSettings): StretchPass[] {
  const { timeMap, semitones, preserveFormants } = settings;
  const table = sampleTimeMap(timeMap);
  const { sourceTimesMs, resultTimesMs } = table;
  if (semitones === 0 && isUnchanged(table)) {
    return [];
  }
  const pitchRatio = getPitchRatio(semitones);
  if (fitsOnePass(timeMap, pitchRatio)) {
    return [
      createPass(sourceTimesMs, resultTimesMs, pitchRatio, preserveFormants),
    ];
  }
  const intermediateTimesMs = getIntermediateTimesMs(table);
  const passRatio = Math.sqrt(pitchRatio);
  return [
    createPass(sourceTimesMs, intermediateTimesMs, passRatio, preserveFormants),
    createPass(intermediateTimesMs, resultTimesMs, passRatio, preserveFormants),
  ];
}

export function createStretchPlan(settings: RenderSettings): StretchPlan {
  return {
    passes: createPasses(settings),
    resultFrameCount: convertMsToFrames(settings.timeMap.resultDurationMs),
  };
}
