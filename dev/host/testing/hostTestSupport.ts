import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { SHARED_DIRECTORY } = process.env;

/** For tests of recordings that are not in the repository. They need SHARED_DIRECTORY. */
export const describeWithRecordings = SHARED_DIRECTORY
  ? describe
  : describe.skip;

export function getRecordingPath(fileName: string): string {
  return path.join(SHARED_DIRECTORY ?? '', 'music', fileName);
}

/** Gives each test an empty directory. Returns the function that resolves a path in it. */
export function setUpTestDirectory(): (fileName?: string) => string {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'giusto-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName = '') => path.join(directory, fileName);
}
