import { SAMPLE_RATE_HZ } from '../../src/core/pcm';
import { createMediaFile, type MediaFile } from '../device/standInMediaPicker';
import { encodeWav, type AudioClip } from '../media/wav';
import { wrapInVideo } from './wavCodec';

export interface TrackOptions {
  durationMs: number;
  /** The file name without its extension, and therefore the project's title. */
  title?: string;
  isVideo?: boolean;
  /** Mono by default, which renders in half the time. */
  channels?: number;
  /** A whole number. */
  frequencyHz?: number;
  peak?: number;
}

export const DEFAULT_TRACK_TITLE = 'Test track';

/** A sine tone. */
export function generateTone({
  durationMs,
  channels = 1,
  frequencyHz = 440,
  peak = 0.5,
}: TrackOptions): AudioClip {
  const oneSecond = new Float32Array(SAMPLE_RATE_HZ * channels).map(
    (_, index) => {
      const seconds = Math.floor(index / channels) / SAMPLE_RATE_HZ;
      return peak * Math.sin(2 * Math.PI * frequencyHz * seconds);
    },
  );
  const frameCount = Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
  const samples = new Float32Array(frameCount * channels);
  for (let offset = 0; offset < samples.length; offset += oneSecond.length) {
    samples.set(oneSecond.subarray(0, samples.length - offset), offset);
  }
  return { samples, channels, sampleRate: SAMPLE_RATE_HZ };
}

/** A file for the stand-in picker's queueFile. */
export function generateTrack(options: TrackOptions): MediaFile {
  const { title = DEFAULT_TRACK_TITLE, isVideo = false } = options;
  const wavBytes = encodeWav(generateTone(options));
  return isVideo
    ? createMediaFile(`${title}.mp4`, wrapInVideo(wavBytes))
    : createMediaFile(`${title}.wav`, wavBytes);
}
