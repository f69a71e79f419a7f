import { SAMPLE_RATE_HZ } from '../../src/core/pcm';

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const magnitude = samples[index] < 0 ? -samples[index] : samples[index];
    peak = magnitude > peak ? magnitude : peak;
  }
  return peak;
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  const result = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    result[index] = samples[index] * gain;
  }
  return result;
}

/** The frequency of a sine, from the rising zero crossings in its middle half. */
export function measureFrequencyHz(samples: Float32Array): number {
  const crossings = [];
  const endFrame = 0.75 * samples.length;
  for (let frame = Math.ceil(samples.length / 4); frame < endFrame; frame++) {
    const [previous, current] = [samples[frame - 1], samples[frame]];
    if (previous < 0 && current >= 0) {
      crossings.push(frame - current / (current - previous));
    }
  }
  const frameCount = crossings[crossings.length - 1] - crossings[0];
  return (SAMPLE_RATE_HZ * (crossings.length - 1)) / frameCount;
}
