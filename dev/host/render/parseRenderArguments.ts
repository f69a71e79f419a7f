import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  BITRATES_KBPS,
  DEFAULT_BITRATE_KBPS,
  type BitrateKbps,
} from '../../../src/core/exportRecord';
import { parseNumber } from '../../../src/core/numberInput';
import { isShiftInRange, MAX_SEMITONES } from '../../../src/core/pitch';
import type { SpeedPoint } from '../../../src/core/timeMap';
import { resolveCallerPath } from '../resolveCallerPath';
import { parseSpeedMap } from './speedMapArgument';
import { UsageError } from './UsageError';

const OPTIONS = {
  input: { type: 'string' },
  output: { type: 'string' },
  'target-ms': { type: 'string' },
  'speed-ratio': { type: 'string' },
  'speed-map': { type: 'string' },
  semitones: { type: 'string', default: '0' },
  'preserve-formants': { type: 'boolean', default: false },
  normalize: { type: 'boolean', default: false },
  'bitrate-kbps': { type: 'string', default: String(DEFAULT_BITRATE_KBPS) },
} as const;

const TEMPO_OPTION_NAMES = ['target-ms', 'speed-ratio', 'speed-map'] as const;

export type TempoArgument =
  { targetMs: number } | { speedRatio: number } | { speedPoints: SpeedPoint[] };

export interface RenderArguments {
  inputPath: string;
  outputPath: string;
  outputFormat: 'm4a' | 'wav';
  tempo: TempoArgument;
  semitones: number;
  preserveFormants: boolean;
  normalize: boolean;
  bitrateKbps: BitrateKbps;
}

function parseOptions(commandArguments: string[]) {
  try {
    return parseArgs({ args: commandArguments, options: OPTIONS }).values;
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

function parseNumberOption(optionName: string, text: string): number {
  const value = parseNumber(text);
  if (value === null) {
    throw new UsageError(`--${optionName} must be a number, got "${text}"`);
  }
  return value;
}

function parseTempo(options: ReturnType<typeof parseOptions>): TempoArgument {
  const givenNames = TEMPO_OPTION_NAMES.filter(name => name in options);
  if (givenNames.length > 1) {
    throw new UsageError(`--${givenNames.join(' and --')} cannot be combined`);
  }
  if (options['target-ms'] !== undefined) {
    return { targetMs: parseNumberOption('target-ms', options['target-ms']) };
  }
  if (options['speed-map'] !== undefined) {
    return { speedPoints: parseSpeedMap(options['speed-map']) };
  }
  return {
    speedRatio: parseNumberOption('speed-ratio', options['speed-ratio'] ?? '1'),
  };
}

function parseSemitones(text: string): number {
  const semitones = parseNumberOption('semitones', text);
  if (!isShiftInRange(semitones)) {
    throw new UsageError(
      `--semitones must be from -${MAX_SEMITONES} to ${MAX_SEMITONES}, got ${text}`,
    );
  }
  return semitones;
}

function parseBitrate(text: string): BitrateKbps {
  const bitrateKbps = BITRATES_KBPS.find(value => String(value) === text);
  if (bitrateKbps === undefined) {
    throw new UsageError(
      `--bitrate-kbps must be one of ${BITRATES_KBPS.join(', ')}, got "${text}"`,
    );
  }
  return bitrateKbps;
}

function parseOutputFormat(
  outputPath: string,
): RenderArguments['outputFormat'] {
  const extension = path.extname(outputPath).slice(1).toLowerCase();
  if (extension !== 'm4a' && extension !== 'wav') {
    throw new UsageError(
      `--output must end in .m4a or .wav, got "${outputPath}"`,
    );
  }
  return extension;
}

/** Throws UsageError. */
export function parseRenderArguments(
  commandArguments: string[],
): RenderArguments {
  const options = parseOptions(commandArguments);
  if (!options.input || !options.output) {
    throw new UsageError('--input and --output are required');
  }
  return {
    inputPath: resolveCallerPath(options.input),
    outputPath: resolveCallerPath(options.output),
    outputFormat: parseOutputFormat(options.output),
    tempo: parseTempo(options),
    semitones: parseSemitones(options.semitones),
    preserveFormants: options['preserve-formants'],
    normalize: options.normalize,
    bitrateKbps: parseBitrate(options['bitrate-kbps']),
  };
}
