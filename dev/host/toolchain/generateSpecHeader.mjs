import { readFileSync } from 'node:fs';
import path from 'node:path';
import schemaCombiner from '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js';
import codegen from '@react-native/codegen/lib/generators/RNCodegen.js';
import {
  buildSubdirectory,
  PROJECT_DIRECTORY,
  updateFile,
} from './buildDirectory.mjs';

/** Generates the C++ header of src/specs as the phone builds do, and returns its directory. */
export function generateSpecHeader() {
  const { name, jsSrcsDir } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'),
  ).codegenConfig;
  const schema = schemaCombiner.combineSchemasInFileList([
    path.join(PROJECT_DIRECTORY, jsSrcsDir),
  ]);
  return buildSubdirectory('codegen', directory => {
    for (const [fileName, text] of codegen.allGenerators.generateModuleH(
      name,
      schema,
    )) {
      updateFile(path.join(directory, fileName), text);
    }
  });
}
