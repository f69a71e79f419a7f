import { AppError } from '../../src/core/AppError';
import { BYTES_PER_SAMPLE } from '../../src/core/pcm';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const FLOAT_FORMAT_TAG = 3;

export interface AudioClip {
  /** Interleaved; 1 is full scale. */
  samples: Float32Array;
  channels: number;
  sampleRate: number;
}

/** The header of a WAV file whose 32-bit float samples take `dataByteCount` bytes. */
export function createWavHeader(
  { channels, sampleRate }: Omit<AudioClip, 'samples'>,
  dataByteCount: number,
): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  const header = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string) =>
    bytes.set(new TextEncoder().encode(text), offset);
  writeText(0, 'RIFF');
  header.setUint32(4, HEADER_BYTES + dataByteCount - 8, true);
  writeText(8, 'WAVEfmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, FLOAT_FORMAT_TAG, true);
  header.setUint16(22, channels, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * channels * BYTES_PER_SAMPLE, true);
  header.setUint16(32, channels * BYTES_PER_SAMPLE, true);
  header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(36, 'data');
  header.setUint32(40, dataByteCount, true);
  return bytes;
}

/** A WAV file of 32-bit float samples. */
export function encodeWav(clip: AudioClip): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + clip.samples.byteLength);
  bytes.set(createWavHeader(clip, clip.samples.byteLength));
  new Float32Array(bytes.buffer, HEADER_BYTES).set(clip.samples);
  return bytes;
}

/** Reads only the layout that encodeWav writes. The samples are a view of `bytes`. */
export function decodeWav(bytes: Uint8Array): AudioClip {
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const isFloatWav =
    bytes.length >= HEADER_BYTES &&
    String.fromCharCode(...bytes.subarray(0, 4)) === 'RIFF' &&
    header.getUint16(20, true) === FLOAT_FORMAT_TAG;
  if (!isFloatWav) {
    throw new AppError('unsupported_format', 'bytes is not a float WAV file');
  }
  return {
    samples: new Float32Array(
      bytes.buffer,
      bytes.byteOffset + HEADER_BYTES,
      (bytes.length - HEADER_BYTES) / BYTES_PER_SAMPLE,
    ),
    channels: header.getUint16(22, true),
    sampleRate: header.getUint32(24, true),
  };
}
