import { MemoryFileStorage } from '../../storage/MemoryFileStorage';
import { createWasmRenderer } from '../../wasm/createWasmRenderer';
import { readStageBytes } from '../../wasm/readStageBytes';
import { describeStretchRenderer } from './rendererSuite';

const stageBytes = readStageBytes();

describeStretchRenderer(() => {
  const files = new MemoryFileStorage();
  return {
    renderer: createWasmRenderer(stageBytes, files),
    directory: files.cacheDirectory,
    writeFile: (path, bytes) => files.writeFile(path, bytes),
    readFile: path => files.readFile(path),
    hasFile: path => files.listFilePaths().includes(path),
  };
});
