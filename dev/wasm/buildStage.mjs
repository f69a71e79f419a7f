// Builds native/stage and native/analysis as WebAssembly, cached by the hash of every input.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
} from 'node:fs';
import { join, posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build', 'wasm');
const LIBRARY_DIRECTORY =
  'node_modules/signalsmith-stretch-source/common/cpp/audioapi';
const COMPILE_SCRIPT_PATH = 'dev/wasm/compileStage.mjs';

/** The compiler sees only the files directly in these directories. */
const INPUT_DIRECTORIES = [
  'native/common',
  'native/stage',
  'native/analysis',
  'dev/wasm',
  'dev/wasm/include',
  `${LIBRARY_DIRECTORY}/libs/signalsmith-stretch`,
  `${LIBRARY_DIRECTORY}/libs/pffft`,
  `${LIBRARY_DIRECTORY}/dsp/r8brain`,
  `${LIBRARY_DIRECTORY}/dsp/r8brain/fft`,
];

function listNativeFiles(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory))
    .filter(name => /\.(c|cpp|h|inc)$/.test(name))
    .sort()
    .map(name => posix.join(directory, name));
}

function hashFiles(paths) {
  const hash = createHash('sha256');
  for (const path of paths) {
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function compileStage(inputPaths, outputPath) {
  console.error('Compiling the stage to WebAssembly. This runs once.');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  // For one run of clang, V8's optimizing compiler costs more time than it saves.
  await promisify(execFile)(
    process.execPath,
    ['--liftoff-only', COMPILE_SCRIPT_PATH, temporaryPath, ...inputPaths],
    { cwd: ROOT_DIRECTORY },
  );
  renameSync(temporaryPath, outputPath);
}

/** Resolves to the path of the .wasm file, and compiles only when an input has changed. */
export async function buildStage() {
  const inputPaths = INPUT_DIRECTORIES.flatMap(listNativeFiles);
  const hash = hashFiles([
    ...inputPaths,
    COMPILE_SCRIPT_PATH,
    'node_modules/@yowasp/clang/package.json',
  ]);
  const outputPath = join(OUTPUT_DIRECTORY, `stage-${hash}.wasm`);
  if (!existsSync(outputPath)) {
    await compileStage(inputPaths, outputPath);
  }
  return outputPath;
}
