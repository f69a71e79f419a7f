import { audioApiAddon } from './installAudioApi';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AudioManager } from 'react-native-audio-api';
import { createAudioApiOutput } from '../../../src/platform/audioApiOutput';
import { createAudioApiSession } from '../../../src/platform/audioApiSession';
import { createNativeStretchRenderer } from '../../../src/platform/nativeStretchRenderer';
import { createPlayerHarness } from '../../audio/testing/playerHarness';
import type { PulledOutput } from '../../audio/testing/PulledOutput';
import { loadNativeModules } from '../loadNativeModules';

/** Events arrive in order, so one that the app ignores marks the end of those before it. */
function flushAudioApiEvents(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AudioManager.addSystemEventListener('duck', () => {
      subscription.remove();
      setImmediate(resolve);
    });
    audioApiAddon.emitDuck();
  });
}

export function createPulledAudioApiOutput(): PulledOutput {
  return {
    audioOutput: createAudioApiOutput(),
    flushEvents: flushAudioApiEvents,
    pullFrames(frameCount) {
      const left = new Float32Array(frameCount);
      const right = new Float32Array(frameCount);
      audioApiAddon.renderFrames(left.buffer, right.buffer);
      return { left, right };
    },
  };
}

/** The phone's player and adapters, on the real renderer and react-native-audio-api. */
export function createHostPlayerHarness() {
  const directory = mkdtempSync(path.join(tmpdir(), 'giusto-player-'));
  const renderer = createNativeStretchRenderer(
    loadNativeModules().stretchRenderer,
  );
  const harness = createPlayerHarness({
    renderer,
    output: createPulledAudioApiOutput(),
    audioSession: createAudioApiSession(),
    writePcm(bytes) {
      const pcmPath = path.join(directory, 'track.pcm');
      writeFileSync(pcmPath, bytes);
      return pcmPath;
    },
  });

  async function dispose(): Promise<void> {
    harness.player.unload();
    await harness.waitUntilIdle();
    rmSync(directory, { recursive: true });
  }

  return { ...harness, renderer, directory, dispose };
}
