import {
  convertFramesToMs,
  convertMsToFrames,
  SAMPLE_RATE_HZ,
} from '../../src/core/pcm';
import { listHarmonicsHz } from './signals';

const SPECTRUM_FRAME_COUNT = 8192;

/** Every function here takes mono samples. */
export function sliceByTime(
  samples: Float32Array,
  startMs: number,
  endMs: number,
): Float32Array {
  const startFrame = Math.max(0, convertMsToFrames(startMs));
  return samples.subarray(startFrame, convertMsToFrames(endMs));
}

export function measureEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

/** How far after `expectedMs` the energy within `radiusMs` of it is centred. NaN for silence. */
export function measureOffsetMs(
  samples: Float32Array,
  expectedMs: number,
  radiusMs: number,
): number {
  const span = sliceByTime(
    samples,
    expectedMs - radiusMs,
    expectedMs + radiusMs,
  );
  const moment = span.reduce(
    (sum, sample, frame) => sum + frame * sample * sample,
    0,
  );
  return convertFramesToMs(moment / measureEnergy(span)) - radiusMs;
}

/** The amplitude at one frequency, through a Hann window in the middle of `samples`. */
export function measureAmplitude(
  samples: Float32Array,
  frequencyHz: number,
): number {
  const startFrame = Math.floor((samples.length - SPECTRUM_FRAME_COUNT) / 2);
  let real = 0;
  let imaginary = 0;
  for (let frame = 0; frame < SPECTRUM_FRAME_COUNT; frame++) {
    const weight = 1 - Math.cos((2 * Math.PI * frame) / SPECTRUM_FRAME_COUNT);
    const phase = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE_HZ;
    real += samples[startFrame + frame] * weight * Math.cos(phase);
    imaginary += samples[startFrame + frame] * weight * Math.sin(phase);
  }
  return (2 * Math.hypot(real, imaginary)) / SPECTRUM_FRAME_COUNT;
}

/** The two strongest peaks of the harmonic envelope, interpolated by a parabola, lowest first. */
export function measureFormantsHz(
  samples: Float32Array,
  fundamentalHz: number,
): number[] {
  const harmonicsHz = listHarmonicsHz(fundamentalHz);
  const levels = harmonicsHz.map(hz => Math.log(measureAmplitude(samples, hz)));
  return levels
    .flatMap((level, index) => {
      const [below, above] = [levels[index - 1], levels[index + 1]];
      const offset = (below - above) / (2 * (below - 2 * level + above));
      const hz = harmonicsHz[index] + offset * fundamentalHz;
      return level > below && level > above ? [{ hz, level }] : [];
    })
    .sort((first, second) => second.level - first.level)
    .slice(0, 2)
    .map(peak => peak.hz)
    .sort((first, second) => first - second);
}
