import {
  accessSync,
  constants,
  createReadStream,
  createWriteStream,
  statSync,
} from 'node:fs';
import { copyFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  getPcmByteCount,
  SAMPLE_RATE_HZ,
  type PcmFile,
} from '../../../src/core/pcm';
import { createWavHeader } from '../../media/wav';
import { rethrowWriteError } from '../../storage/nodeFileStorage';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { UsageError } from './UsageError';

const COPY_BUFFER_BYTES = 1024 * 1024;

function statAccessiblePath(
  optionName: string,
  filePath: string,
  accessMode: number,
) {
  try {
    accessSync(filePath, accessMode);
    return statSync(filePath);
  } catch (error) {
    throw new UsageError(`--${optionName}: ${(error as Error).message}`);
  }
}

/** Throws UsageError unless `inputPath` can be read, and `outputPath` written without replacing it. */
export function assertPathsUsable(inputPath: string, outputPath: string): void {
  const input = statAccessiblePath('input', inputPath, constants.R_OK);
  if (!input.isFile()) {
    throw new UsageError(`--input is not a file: ${inputPath}`);
  }
  const outputDirectory = path.dirname(outputPath);
  if (
    !statAccessiblePath('output', outputDirectory, constants.W_OK).isDirectory()
  ) {
    throw new UsageError(`--output: ${outputDirectory} is not a directory`);
  }
  const output = statSync(outputPath, { throwIfNoEntry: false });
  if (output && !output.isFile()) {
    throw new UsageError(`--output is not a file: ${outputPath}`);
  }
  if (output?.dev === input.dev && output.ino === input.ino) {
    throw new UsageError(`--output is the same file as --input: ${outputPath}`);
  }
}

/** Replaces `outputPath` atomically, so a failure leaves an earlier file as it was. */
function replaceOutput(
  outputPath: string,
  writePartialFile: (partialPath: string) => Promise<void>,
): Promise<void> {
  const pathPrefix = path.join(path.dirname(outputPath), '.giusto-');
  return withTemporaryDirectory(pathPrefix, async directory => {
    const partialPath = path.join(directory, 'partial');
    await writePartialFile(partialPath);
    await rename(partialPath, outputPath);
  }).catch(rethrowWriteError);
}

export function copyToOutput(
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  return replaceOutput(outputPath, partialPath =>
    copyFile(sourcePath, partialPath),
  );
}

export function writeWavOutput(
  pcm: PcmFile,
  outputPath: string,
): Promise<void> {
  const header = createWavHeader(
    { channels: pcm.channels, sampleRate: SAMPLE_RATE_HZ },
    getPcmByteCount(pcm.frameCount, pcm.channels),
  );
  return replaceOutput(outputPath, async partialPath => {
    await writeFile(partialPath, header);
    await pipeline(
      createReadStream(pcm.path, { highWaterMark: COPY_BUFFER_BYTES }),
      createWriteStream(partialPath, { flags: 'a' }),
    );
  });
}
