import { AppError } from '../../src/core/AppError';
import {
  assertDurationAllowed,
  type AudioCodec,
} from '../device/standInTranscoder';
import { decodeWav, encodeWav } from '../media/wav';

/** A test video is these bytes followed by its audio track, if it has one, as a WAV file. */
const VIDEO_HEADER = new TextEncoder().encode('TESTVIDEO');

export function wrapInVideo(wavBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(VIDEO_HEADER.length + wavBytes.length);
  bytes.set(VIDEO_HEADER);
  bytes.set(wavBytes, VIDEO_HEADER.length);
  return bytes;
}

/** Reads float WAV at SAMPLE_RATE_HZ, and writes it in place of AAC so that tests can read an export. */
export const wavCodec: AudioCodec = {
  async extractAudio(bytes, maxDurationMs) {
    const isVideo = VIDEO_HEADER.every((byte, index) => bytes[index] === byte);
    const audioBytes = bytes.slice(isVideo ? VIDEO_HEADER.length : 0);
    if (isVideo && audioBytes.length === 0) {
      throw new AppError('no_audio_track', 'The video has no audio track');
    }
    const { samples, channels, sampleRate } = decodeWav(audioBytes);
    const durationMs = (1000 * samples.length) / channels / sampleRate;
    assertDurationAllowed(durationMs, maxDurationMs);
    return { audioBytes, sourceKind: isVideo ? 'video' : 'audio' };
  },
  decode: async bytes => decodeWav(bytes),
  encode: async clip => encodeWav(clip),
};
