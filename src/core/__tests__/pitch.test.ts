import fc from 'fast-check';
import { parseNumber } from '../numberInput';
import {
  convertPercentToSemitones,
  convertSemitonesToPercent,
  describeInterval,
  formatKeyShift,
  formatPitchPercent,
  formatSignedTenths,
  stepSemitones,
} from '../pitch';

const ALL_STEPS = Array.from({ length: 241 }, (_, index) => (index - 120) / 10);

test('all 241 steps survive a round trip through the shown percentage', () => {
  const roundTrips = ALL_STEPS.map(semitones =>
    convertPercentToSemitones(
      parseNumber(formatPitchPercent(convertSemitonesToPercent(semitones))),
    ),
  );
  expect(roundTrips).toEqual(ALL_STEPS);
});

test('all 241 steps survive a round trip through the shown semitones', () => {
  expect(
    ALL_STEPS.map(semitones => parseNumber(formatSignedTenths(semitones))),
  ).toEqual(ALL_STEPS);
});

test('any sequence of steps ends on one of the 241 steps', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(-1, -0.1, 0.1, 1), {
        maxLength: 400,
        size: 'max',
      }),
      changes => {
        expect(ALL_STEPS).toContainEqual(
          changes.reduce(
            (semitones, change) => stepSemitones(semitones, change),
            0,
          ),
        );
      },
    ),
    { seed: 3 },
  );
});

test('a small negative value shows no minus sign', () => {
  expect(formatSignedTenths(-0.04)).toBe('0.0');
});

test.each([
  [-1, 'a half step down'],
  [7, 'a fifth up'],
  [2.3, 'a whole step and 30 cents up'],
  [-0.1, '10 cents down'],
  [12, 'an octave up'],
  [0, 'original key'],
])('%d semitones is %s', (semitones, expected) => {
  expect(describeInterval(semitones)).toBe(expected);
});

test.each([
  [2, 'semitone', '+2.0 st'],
  [2, 'percent', '+12.2%'],
  [-12, 'percent', '−50.0%'],
  [0, 'percent', 'Original key'],
])('%d semitones in the %s unit shows as %s', (semitones, unit, expected) => {
  expect(formatKeyShift(semitones, unit)).toBe(expected);
});
