// Usage: node compileStage.mjs OUTPUT_PATH INPUT_PATH...
// Compiles with a clang that itself runs in Node. Input paths are relative to the project root,
// which is the working directory. Every .c and .cpp file outside node_modules is compiled.
import { readFileSync, writeFileSync } from 'node:fs';
import { posix } from 'node:path';
import { commands, runLLVM } from '@yowasp/clang';

const COMMON_FLAGS = [
  '-O2',
  '-msimd128',
  '-DNDEBUG',
  '-Inative',
  '-isystemdev/wasm/include',
  '-isystemnode_modules/signalsmith-stretch-source/common/cpp',
];
const CPP_FLAGS = ['-std=c++20', '-fno-exceptions'];
const LINK_FLAGS = ['-mexec-model=reactor', '-Wl,--strip-all'];
const RUN_OPTIONS = { decodeASCII: false };

/** The nested objects that the compiler uses as its file system. */
function createFileTree(paths) {
  const tree = {};
  for (const path of paths) {
    const directory = posix
      .dirname(path)
      .split('/')
      .reduce((parent, name) => (parent[name] ??= {}), tree);
    directory[posix.basename(path)] = readFileSync(path);
  }
  return tree;
}

/**
 * One translation unit for each language, because parsing the standard library takes seconds.
 * File-local names must therefore differ between the source files.
 */
function createTranslationUnit(paths, extension) {
  return paths
    .filter(path => path.endsWith(extension))
    .filter(path => !path.startsWith('node_modules/'))
    .map(path => `#include "${path}"\n`)
    .join('');
}

const [outputPath, ...inputPaths] = process.argv.slice(2);
const sourceTree = {
  ...createFileTree(inputPaths),
  'unit.c': createTranslationUnit(inputPaths, '.c'),
  'unit.cpp': createTranslationUnit(inputPaths, '.cpp'),
};

// Loads the compiler first, because the commands would log its progress.
await runLLVM(undefined, {}, { fetchProgress: () => {} });
const objectTree = await commands.clang(
  [...COMMON_FLAGS, '-c', 'unit.c'],
  sourceTree,
  RUN_OPTIONS,
);
const outputTree = await commands['clang++'](
  [...COMMON_FLAGS, ...CPP_FLAGS, ...LINK_FLAGS, 'unit.cpp', 'unit.o'],
  objectTree,
  RUN_OPTIONS,
);
writeFileSync(outputPath, outputTree['a.out']);
