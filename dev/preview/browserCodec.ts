import {
  ADTS,
  BufferSource,
  EncodedPacketSink,
  FLAC,
  Input,
  MP3,
  MP4,
  QTFF,
  WAVE,
} from 'mediabunny';
import { AppError } from '../../src/core/AppError';
import { SAMPLE_RATE_HZ } from '../../src/core/pcm';
import {
  assertDurationAllowed,
  type AudioCodec,
} from '../device/standInTranscoder';
import { encodeWav, type AudioClip } from '../media/wav';
import { encodeAac } from './encodeAac';

const MAX_CHANNELS = 8;

function rethrowAsUnsupported(error: unknown): never {
  throw error instanceof AppError
    ? error
    : new AppError('unsupported_format', String(error));
}

async function probeMedia(bytes: Uint8Array) {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, QTFF, WAVE, FLAC, MP3, ADTS],
    formatOptions: {
      isobmff: {
        resolveKeyId() {
          throw new AppError('protected_file', 'The audio track is encrypted');
        },
      },
    },
  });
  const track = await input.getPrimaryAudioTrack();
  if (!track) {
    throw new AppError('no_audio_track', 'The file has no audio track');
  }
  if ((await track.getNumberOfChannels()) > MAX_CHANNELS) {
    throw new Error(`The audio track has over ${MAX_CHANNELS} channels`);
  }
  const durationSeconds = await track.computeDuration();
  // Reading an encrypted packet calls resolveKeyId. A protected file can start unencrypted.
  await new EncodedPacketSink(track).getPacket(durationSeconds);
  return {
    isVideo: (await input.getPrimaryVideoTrack()) !== null,
    sampleRate: await track.getSampleRate(),
    durationMs: 1000 * durationSeconds,
  };
}

async function decodeAtRate(
  bytes: Uint8Array,
  sampleRate: number,
): Promise<AudioClip> {
  const buffer = await new OfflineAudioContext(1, 1, sampleRate)
    .decodeAudioData(bytes.slice().buffer)
    .catch(rethrowAsUnsupported);
  const channels = buffer.numberOfChannels;
  const samples = new Float32Array(buffer.length * channels);
  for (let channel = 0; channel < channels; channel++) {
    const plane = buffer.getChannelData(channel);
    for (let frame = 0; frame < plane.length; frame++) {
      samples[frame * channels + channel] = plane[frame];
    }
  }
  return { samples, channels, sampleRate };
}

/** The browser's decoders, and FFmpeg's AAC encoder as WebAssembly. */
export const browserCodec: AudioCodec = {
  async extractAudio(bytes, maxDurationMs) {
    const media = await probeMedia(bytes).catch(rethrowAsUnsupported);
    assertDurationAllowed(media.durationMs, maxDurationMs);
    if (!media.isVideo) {
      return { audioBytes: bytes, sourceKind: 'audio' };
    }
    const clip = await decodeAtRate(bytes, media.sampleRate);
    return { audioBytes: encodeWav(clip), sourceKind: 'video' };
  },
  async decode(bytes) {
    const { sampleRate } = await probeMedia(bytes).catch(rethrowAsUnsupported);
    return { ...(await decodeAtRate(bytes, SAMPLE_RATE_HZ)), sampleRate };
  },
  encode: encodeAac,
};
