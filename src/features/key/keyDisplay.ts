import {
  convertPercentToSemitones,
  convertSemitonesToPercent,
  describeInterval,
  formatPitchPercent,
  formatSignedTenths,
} from '../../core/pitch';
import type { InvalidEntry } from '../../store/editorSlice';

/** Beyond this, the linked field would show a number too long to read. */
const MAX_LINKED_SEMITONES = 48;
const NO_VALUE = '–';

export interface KeyDisplay {
  label: string;
  semitonesText: string;
  percentText: string;
  errorMessage: string | null;
}

function describeRangeError(value: number, range: string): string {
  return `That is too ${value > 0 ? 'high' : 'low'}.\nChoose between ${range}.`;
}

/** What the linked fields show. An out-of-range entry appears in both, in place of the stored shift. */
export function getKeyDisplay(
  semitones: number,
  invalidEntry: InvalidEntry | null,
): KeyDisplay {
  if (invalidEntry?.field === 'semitones') {
    const { value } = invalidEntry;
    return {
      label: 'Semitones',
      semitonesText: formatSignedTenths(value),
      percentText:
        Math.abs(value) <= MAX_LINKED_SEMITONES
          ? formatPitchPercent(convertSemitonesToPercent(value))
          : NO_VALUE,
      errorMessage: describeRangeError(value, '−12 and +12 semitones'),
    };
  }

  if (invalidEntry?.field === 'pitchPercent') {
    const { value } = invalidEntry;
    return {
      label: 'Semitones',
      semitonesText:
        value > -100
          ? formatSignedTenths(convertPercentToSemitones(value))
          : NO_VALUE,
      percentText: formatPitchPercent(value),
      errorMessage: describeRangeError(value, '−50% and +100%'),
    };
  }

  return {
    // A second line would move the steppers under a finger, so a long name goes without the prefix.
    label: Number.isInteger(semitones)
      ? `Semitones · ${describeInterval(semitones)}`
      : describeInterval(semitones),
    semitonesText: formatSignedTenths(semitones),
    percentText: formatPitchPercent(convertSemitonesToPercent(semitones)),
    errorMessage: null,
  };
}
