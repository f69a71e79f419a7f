import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  type EncodedPacket,
} from 'mediabunny';
import type { Checkpoint } from '../device/standInTranscoder';
import type { AudioClip } from '../media/wav';

const FRAMES_PER_BLOCK = 32_768;

registerAacEncoder();

interface AacStream {
  packets: EncodedPacket[];
  metadata?: EncodedAudioChunkMetadata;
}

/** The first packet is the encoder's priming, which has a negative timestamp. */
async function encodePackets(
  { samples, channels, sampleRate }: AudioClip,
  bitrateKbps: number,
  checkpoint: Checkpoint,
): Promise<AacStream> {
  const stream: AacStream = { packets: [] };
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: 1000 * bitrateKbps,
    onEncodedPacket(packet, metadata) {
      stream.packets.push(packet);
      stream.metadata ??= metadata;
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  await output.start();
  try {
    const samplesPerBlock = FRAMES_PER_BLOCK * channels;
    for (let offset = 0; offset < samples.length; offset += samplesPerBlock) {
      await checkpoint(offset / samples.length);
      const block = new AudioSample({
        data: samples.slice(offset, offset + samplesPerBlock),
        format: 'f32',
        numberOfChannels: channels,
        sampleRate,
        timestamp: offset / channels / sampleRate,
      });
      await source.add(block);
      block.close();
    }
    await output.finalize();
    return stream;
  } catch (error) {
    await output.cancel();
    throw error;
  }
}

/**
 * Writes an MP4 whose declared duration is that of `clip`: the encoder's padding is cut from the
 * last packet. `addOtherTracks` can add tracks, and returns the function that fills them.
 */
export async function encodeAac(
  clip: AudioClip,
  bitrateKbps: number,
  checkpoint: Checkpoint,
  addOtherTracks?: (output: Output) => () => Promise<void>,
): Promise<Uint8Array> {
  const { packets, metadata } = await encodePackets(
    clip,
    bitrateKbps,
    checkpoint,
  );
  const endSeconds = clip.samples.length / clip.channels / clip.sampleRate;
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedAudioPacketSource('aac');
  const fillOtherTracks = addOtherTracks?.(output);
  output.addAudioTrack(source);
  await output.start();
  await fillOtherTracks?.();
  for (const packet of packets.filter(
    ({ timestamp }) => timestamp < endSeconds,
  )) {
    const duration = Math.min(packet.duration, endSeconds - packet.timestamp);
    await source.add(packet.clone({ duration }), metadata);
  }
  await output.finalize();
  return new Uint8Array(target.buffer!);
}
