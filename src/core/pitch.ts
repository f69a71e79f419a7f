import { clamp } from './clamp';
import type { KeyInputUnit } from './editSettings';

export const SEMITONES_PER_OCTAVE = 12;
export const MAX_SEMITONES = 12;
const MIN_PITCH_PERCENT = -50;
const MAX_PITCH_PERCENT = 100;

const CENTS_PER_SEMITONE = 100;

/** Indexed by semitone count minus one. */
const INTERVAL_NAMES = [
  'a half step',
  'a whole step',
  'a minor third',
  'a major third',
  'a fourth',
  'a tritone',
  'a fifth',
  'a minor sixth',
  'a major sixth',
  'a minor seventh',
  'a major seventh',
  'an octave',
];

/** Rounds half away from zero, and never returns negative zero. */
function roundToTenth(value: number): number {
  'worklet';
  return (Math.sign(value) * Math.round(Math.abs(value) * 10)) / 10 || 0;
}

export function roundSemitones(semitones: number): number {
  return roundToTenth(semitones);
}

export function stepSemitones(semitones: number, change: number): number {
  return clamp(
    roundSemitones(semitones + change),
    -MAX_SEMITONES,
    MAX_SEMITONES,
  );
}

export function isShiftInRange(semitones: number): boolean {
  return Math.abs(semitones) <= MAX_SEMITONES;
}

export function isPitchPercentInRange(percent: number): boolean {
  return percent >= MIN_PITCH_PERCENT && percent <= MAX_PITCH_PERCENT;
}

export function getPitchRatio(semitones: number): number {
  'worklet';
  return 2 ** (semitones / SEMITONES_PER_OCTAVE);
}

export function convertSemitonesToPercent(semitones: number): number {
  'worklet';
  return (getPitchRatio(semitones) - 1) * 100;
}

/** Rounded to 0.1 semitone. */
export function convertPercentToSemitones(percent: number): number {
  return roundSemitones(SEMITONES_PER_OCTAVE * Math.log2(1 + percent / 100));
}

function formatSign(value: number): string {
  'worklet';
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}

/** `+6`, `−12` or `0`. */
export function formatSignedInteger(value: number): string {
  'worklet';
  return formatSign(value) + Math.abs(value);
}

/** `+2.0`, `−0.5` or `0.0`. */
export function formatSignedTenths(value: number): string {
  'worklet';
  const rounded = roundToTenth(value);
  return formatSign(rounded) + Math.abs(rounded).toFixed(1);
}

export function formatPitchPercent(percent: number): string {
  'worklet';
  return `${formatSignedTenths(percent)}%`;
}

/** `+2.0 st`, `+12.2%` or `Original key`. */
export function formatKeyShift(semitones: number, unit: KeyInputUnit): string {
  if (semitones === 0) {
    return 'Original key';
  }
  return unit === 'percent'
    ? formatPitchPercent(convertSemitonesToPercent(semitones))
    : `${formatSignedTenths(semitones)} st`;
}

/** `a whole step and 30 cents up`. */
export function describeInterval(semitones: number): string {
  'worklet';
  if (semitones === 0) {
    return 'original key';
  }
  const totalCents = Math.round(Math.abs(semitones) * CENTS_PER_SEMITONE);
  const semitoneCount = Math.floor(totalCents / CENTS_PER_SEMITONE);
  const cents = totalCents % CENTS_PER_SEMITONE;
  const parts = [
    semitoneCount > 0 && INTERVAL_NAMES[semitoneCount - 1],
    cents > 0 && `${cents} cents`,
  ];
  return `${parts.filter(Boolean).join(' and ')} ${semitones > 0 ? 'up' : 'down'}`;
}
