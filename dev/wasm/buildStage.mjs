// Compiles native/stage to WebAssembly with a clang that itself runs in Node.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, posix } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build', 'wasm');
const LIBRARY_DIRECTORY = 'node_modules/signalsmith-stretch-source/common/cpp';

/** Every .c and .cpp file directly in these directories is compiled. */
const SOURCE_DIRECTORIES = ['native/stage', 'native/analysis', 'dev/wasm'];
const INCLUDED_DIRECTORIES = [
  'libs/signalsmith-stretch',
  'libs/pffft',
  'dsp/r8brain',
  'dsp/r8brain/fft',
].map(directory => `${LIBRARY_DIRECTORY}/audioapi/${directory}`);

const COMMON_FLAGS = [
  '-O2',
  '-msimd128',
  '-DNDEBUG',
  '-Inative',
  `-isystem${LIBRARY_DIRECTORY}`,
];
// pffft has no WebAssembly SIMD path.
const C_FLAGS = ['-DPFFFT_SIMD_DISABLE'];
const CPP_FLAGS = ['-std=c++20', '-fno-exceptions'];
const LINK_FLAGS = ['-mexec-model=reactor', '-Wl,--strip-all'];

function listNativeFiles(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory))
    .filter(name => /\.(c|cpp|h|inc)$/.test(name))
    .sort()
    .map(name => posix.join(directory, name));
}

function readProjectFile(path) {
  return readFileSync(join(ROOT_DIRECTORY, path));
}

/** The nested objects that the compiler uses as its file system. */
function createFileTree(paths) {
  const tree = {};
  for (const path of paths) {
    const directory = posix
      .dirname(path)
      .split('/')
      .reduce((parent, name) => (parent[name] ??= {}), tree);
    directory[posix.basename(path)] = readProjectFile(path);
  }
  return tree;
}

async function compileSources(sourcePaths, tree) {
  const { commands, runLLVM } = await import('@yowasp/clang');
  // Loads the compiler first, because the commands would log its progress to standard output.
  await runLLVM(undefined, {}, { fetchProgress: () => {} });
  const options = { decodeASCII: false };
  const cPaths = sourcePaths.filter(path => path.endsWith('.c'));
  const cppPaths = sourcePaths.filter(path => path.endsWith('.cpp'));
  const objectPaths = cPaths.map(path => `${posix.basename(path, '.c')}.o`);
  const treeWithObjects = await commands.clang(
    [...COMMON_FLAGS, ...C_FLAGS, '-c', ...cPaths],
    tree,
    options,
  );
  const flags = [...COMMON_FLAGS, ...CPP_FLAGS, ...LINK_FLAGS];
  const output = await commands['clang++'](
    [...flags, ...cppPaths, ...objectPaths, '-o', 'stage.wasm'],
    treeWithObjects,
    options,
  );
  return output['stage.wasm'];
}

/** Resolves to the path of the .wasm file, and compiles only when an input has changed. */
export async function buildStage() {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(listNativeFiles);
  const inputPaths = [
    ...sourcePaths,
    ...INCLUDED_DIRECTORIES.flatMap(listNativeFiles),
    'dev/wasm/buildStage.mjs',
    'node_modules/@yowasp/clang/package.json',
  ];
  const hash = createHash('sha256');
  inputPaths.forEach(path => hash.update(path).update(readProjectFile(path)));
  const outputPath = join(
    OUTPUT_DIRECTORY,
    `stage-${hash.digest('hex').slice(0, 16)}.wasm`,
  );
  if (!existsSync(outputPath)) {
    console.error('Compiling the stage to WebAssembly.');
    const bytes = await compileSources(sourcePaths, createFileTree(inputPaths));
    // The rename keeps a concurrent process from reading a partial file.
    const temporaryPath = `${outputPath}.${process.pid}`;
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(temporaryPath, bytes);
    renameSync(temporaryPath, outputPath);
  }
  return outputPath;
}
