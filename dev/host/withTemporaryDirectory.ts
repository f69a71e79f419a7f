import { mkdtempSync, rmSync } from 'node:fs';

const TERMINATION_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'] as const;
/** A worker thread can still create a file while the directory is being removed. */
const REMOVAL_RETRY_COUNT = 3;

/** Removes the directory when `operation` settles, and also when a signal ends the process. */
export async function withTemporaryDirectory<Result>(
  pathPrefix: string,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(pathPrefix);

  function removeDirectory(): void {
    rmSync(directory, {
      recursive: true,
      force: true,
      maxRetries: REMOVAL_RETRY_COUNT,
    });
    TERMINATION_SIGNALS.forEach(signal => process.off(signal, handleSignal));
  }

  function handleSignal(signal: NodeJS.Signals): void {
    removeDirectory();
    process.kill(process.pid, signal);
  }

  TERMINATION_SIGNALS.forEach(signal => process.on(signal, handleSignal));
  try {
    return await operation(directory);
  } finally {
    removeDirectory();
  }
}
