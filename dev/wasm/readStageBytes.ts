import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The stage's .wasm file, for tests. The build runs in a child process because Jest loads no ES modules. */
export function readStageBytes(): Uint8Array<ArrayBuffer> {
  const output = execFileSync(
    process.execPath,
    [join(__dirname, 'printStagePath.mjs')],
    { encoding: 'utf8' },
  );
  return new Uint8Array(readFileSync(output.trim()));
}
