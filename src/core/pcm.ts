/** Sample rate of the PCM cache, the preview and every export. */
export const SAMPLE_RATE_HZ = 44100;
export const BYTES_PER_SAMPLE = 4;

/** Frames that one waveform peak covers: 10 ms. */
export const FRAMES_PER_WAVEFORM_PEAK = 441;

/** Absorbs floating-point error, so that an exact frame count is not rounded down. */
const FRAME_EPSILON = 1e-4;

/** A headerless file of interleaved 32-bit float samples at SAMPLE_RATE_HZ. */
export interface PcmFile {
  path: string;
  /** 1 to 8, in FFmpeg's order for mono, stereo, 3.0, 4.0, 5.0, 5.1, 6.1 and 7.1. */
  channels: number;
  frameCount: number;
}

export function convertFramesToMs(frameCount: number): number {
  'worklet';
  return (frameCount * 1000) / SAMPLE_RATE_HZ;
}

/** Rounds down, so that an export never exceeds its target duration. */
export function convertMsToFrames(durationMs: number): number {
  'worklet';
  return Math.floor((durationMs * SAMPLE_RATE_HZ) / 1000 + FRAME_EPSILON);
}

export function getPcmByteCount(frameCount: number, channels: number): number {
  return frameCount * channels * BYTES_PER_SAMPLE;
}
