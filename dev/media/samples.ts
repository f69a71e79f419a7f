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
