import {
  convertFramesToMs,
  convertMsToFrames,
  type PcmFile,
} from '../../../src/core/pcm';
import { createFlatTimeMap } from '../../../src/core/timeMap';
import type { AudioOutput } from '../../../src/device/AudioOutput';
import type { AudioSession } from '../../../src/device/AudioSession';
import type {
  StretchRenderer,
  StretchStream,
} from '../../../src/device/StretchRenderer';
import { createPlayer } from '../../../src/player/createPlayer';
import type {
  PlaybackSettings,
  PlaybackState,
} from '../../../src/player/Player';
import type { PulledOutput } from './PulledOutput';
import { measurePeak } from '../../media/samples';

/** 23 ms: the frames that a phone's driver takes at once. */
export const DRIVER_FRAME_COUNT = 1024;

export interface PlayerDevices {
  renderer: StretchRenderer;
  output: PulledOutput;
  audioSession: AudioSession;
  /** Stores PCM where `renderer` can read it, and returns its path. */
  writePcm(bytes: Uint8Array): string;
}

export interface Edit extends Partial<
  Pick<PlaybackSettings, 'normalize' | 'loop'>
> {
  speed?: number;
  semitones?: number;
}

export function createSettings(
  durationMs: number,
  { speed = 1, semitones = 0, normalize = false, loop = null }: Edit = {},
): PlaybackSettings {
  const timeMap = createFlatTimeMap(durationMs, durationMs / speed);
  return {
    render: { timeMap, semitones, preserveFormants: false },
    normalize,
    loop,
  };
}

/** A player on an output that advances only between completed operations, so no test depends on timing. */
export function createPlayerHarness({
  renderer,
  output,
  audioSession,
  writePcm,
}: PlayerDevices) {
  const pendingOperations = new Set<Promise<unknown>>();
  const openStreams = new Set<StretchStream>();
  const states: PlaybackState[] = [];
  /** Where each queue started on the output clock. */
  const queueStartFrames: number[] = [];
  let readGate = Promise.resolve();
  let durationMs = 0;

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    const settled: Promise<unknown> = Promise.allSettled([operation]).then(() =>
      pendingOperations.delete(settled),
    );
    pendingOperations.add(settled);
    return operation;
  }

  const observedRenderer: StretchRenderer = {
    ...renderer,
    openStream(request) {
      const stream = renderer.openStream(request);
      openStreams.add(stream);
      return {
        readBlock: frameCount =>
          trackOperation(stream.readBlock(frameCount)).finally(() => readGate),
        close() {
          openStreams.delete(stream);
          stream.close();
        },
      };
    },
  };

  const { audioOutput } = output;
  const observedOutput: AudioOutput = {
    resume: () => trackOperation(audioOutput.resume()),
    suspend: () => trackOperation(audioOutput.suspend()),
    close: () => trackOperation(audioOutput.close()),
    getCurrentFrame: () => audioOutput.getCurrentFrame(),
    startQueue(request) {
      queueStartFrames.push(request.startFrame);
      return audioOutput.startQueue(request);
    },
  };

  const player = createPlayer({
    renderer: observedRenderer,
    audioOutput: observedOutput,
    audioSession,
  });
  player.onStateChange(state => states.push(state));

  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(pendingOperations);
      await output.flushEvents();
    } while (pendingOperations.size > 0);
  }

  /** Returns the left channel, rounded up to whole pulls. The player cannot run during a pull. */
  async function recordOutput(
    recordingMs: number,
    pullFrameCount = DRIVER_FRAME_COUNT,
  ): Promise<Float32Array> {
    const pullCount = Math.ceil(
      convertMsToFrames(recordingMs) / pullFrameCount,
    );
    const samples = new Float32Array(pullCount * pullFrameCount);
    await waitUntilIdle();
    for (let index = 0; index < pullCount; index += 1) {
      samples.set(
        output.pullFrames(pullFrameCount).left,
        index * pullFrameCount,
      );
      await waitUntilIdle();
    }
    return samples;
  }

  return {
    player,
    states,
    queueStartFrames,
    waitUntilIdle,
    recordOutput,
    getOpenStreamCount: () => openStreams.size,
    getLastState: () => states[states.length - 1],
    applyEdit: (edit: Edit) =>
      player.updateSettings(createSettings(durationMs, edit)),

    /** `samples` are mono. */
    loadTrack(samples: Float32Array, edit?: Edit): PcmFile {
      const path = writePcm(new Uint8Array(samples.buffer));
      const source = { path, channels: 1, frameCount: samples.length };
      durationMs = convertFramesToMs(samples.length);
      player.load(
        { source, title: 'Test track', sourcePeak: measurePeak(samples) },
        createSettings(durationMs, edit),
      );
      return source;
    },

    /** Plays, and advances the output to the first frame of the sound. */
    async startPlaying(): Promise<void> {
      player.play();
      await waitUntilIdle();
      output.pullFrames(
        queueStartFrames[queueStartFrames.length - 1] -
          audioOutput.getCurrentFrame(),
      );
    },

    /** Simulates a slow renderer: no read completes until the returned function is called. */
    blockReads(): () => void {
      let unblockReads = () => {};
      readGate = new Promise(resolve => {
        unblockReads = resolve;
      });
      return unblockReads;
    },
  };
}

export type PlayerHarness = ReturnType<typeof createPlayerHarness>;
