import { MemoryFileStorage } from '../../storage/MemoryFileStorage';
import { createWasmRenderer } from '../../wasm/createWasmRenderer';
import { readStageBytes } from '../../wasm/readStageBytes';
import { FakeAudioSession } from '../FakeAudioSession';
import { createPlayerHarness } from './playerHarness';
import { createPulledFakeOutput } from './PulledOutput';

const stageBytes = readStageBytes();

/** The player on the stage as WebAssembly, with the fake output and session. */
export function createWasmPlayerHarness() {
  const files = new MemoryFileStorage();
  const output = createPulledFakeOutput();
  const audioSession = new FakeAudioSession();
  const harness = createPlayerHarness({
    renderer: createWasmRenderer(stageBytes, files),
    output,
    audioSession,
    writePcm(bytes) {
      const path = `${files.cacheDirectory}/track.pcm`;
      files.writeFile(path, bytes);
      return path;
    },
  });
  return { ...harness, files, audioOutput: output.audioOutput, audioSession };
}
