// Runs fuzz_transcoder on every generated fixture. The arguments are its path and, optionally,
// the number of cases a fixture.
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Fixture } from '../../fixtures/Fixture';
import { IMPORTABLE_FIXTURES } from '../../fixtures/importableFixtures';
import { REFUSED_FIXTURES } from '../../fixtures/refusedFixtures';

const [fuzzerPath, casesPerFixture = '30'] = process.argv.slice(2);
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'giusto-fuzz-'));
const remainingFixtures: Fixture[] = [
  ...IMPORTABLE_FIXTURES,
  ...REFUSED_FIXTURES,
];
const caseCountsByResultCode: Record<string, number> = {};

/** Keeps the fixture's directory, with the offending input, when the fuzzer fails. */
async function fuzzFixture({ name, createBytes }: Fixture): Promise<void> {
  const fileName = name.replace(/\W+/g, '-');
  const directory = path.join(rootDirectory, fileName);
  const fixturePath = path.join(directory, fileName);
  mkdirSync(directory);
  writeFileSync(fixturePath, createBytes());
  try {
    const { stdout } = await promisify(execFile)(fuzzerPath, [
      fixturePath,
      directory,
      casesPerFixture,
    ]);
    for (const code of stdout.trim().split('\n')) {
      caseCountsByResultCode[code] = (caseCountsByResultCode[code] ?? 0) + 1;
    }
    rmSync(directory, { recursive: true });
  } catch (error) {
    console.error(`Failed on ${path.join(directory, 'input')}\n${error}`);
    process.exitCode = 1;
  }
}

async function fuzzRemainingFixtures(): Promise<void> {
  for (
    let fixture = remainingFixtures.pop();
    fixture;
    fixture = remainingFixtures.pop()
  ) {
    await fuzzFixture(fixture);
  }
}

async function fuzzAllFixtures(): Promise<void> {
  await Promise.all(
    Array.from({ length: availableParallelism() }, fuzzRemainingFixtures),
  );
  console.table(caseCountsByResultCode);
  if (!process.exitCode) {
    rmSync(rootDirectory, { recursive: true });
  }
}

void fuzzAllFixtures();
