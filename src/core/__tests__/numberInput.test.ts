import fc from 'fast-check';
import { parseClockParts, parseNumber, splitClockText } from '../numberInput';

const ZERO_CODE_POINTS = {
  ascii: 0x30,
  arabicIndic: 0x660,
  persian: 0x6f0,
  devanagari: 0x966,
  bengali: 0x9e6,
  thai: 0xe50,
  fullWidth: 0xff10,
};

test('a decimal comma reads as a point', () => {
  expect(parseNumber('42,7')).toBe(42.7);
});

test('every typed form of a number reads as that number', () => {
  const typedForms = fc.record({
    tenths: fc.integer({ min: 0, max: 20_000 }),
    sign: fc.constantFrom('', '+', '-', '−'),
    separator: fc.constantFrom('.', ',', '٫'),
    zeroCodePoint: fc.constantFrom(...Object.values(ZERO_CODE_POINTS)),
    unit: fc.constantFrom(
      '',
      '%',
      ' %',
      '％',
      '٪',
      ' s',
      'st',
      ' semitones',
      '秒',
    ),
    padding: fc.constantFrom('', ' ', '\u00a0', '\u200e'),
  });
  fc.assert(
    fc.property(
      typedForms,
      ({ tenths, sign, separator, zeroCodePoint, unit, padding }) => {
        const digits = (tenths / 10)
          .toFixed(1)
          .replace(/\d/g, digit =>
            String.fromCodePoint(zeroCodePoint + Number(digit)),
          )
          .replace('.', separator);
        const expected =
          ((sign === '-' || sign === '−' ? -1 : 1) * tenths) / 10;
        expect(parseNumber(padding + sign + digits + unit + padding)).toBe(
          expected,
        );
      },
    ),
    { seed: 19, numRuns: 500 },
  );
});

test.each([
  ['.5', 0.5],
  ['5.', 5],
  ['- 3', -3],
])('the abbreviated form %j reads as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  'abc',
  '1.2.3',
  '1,234.5',
  '1e3',
  '12 3',
  'Infinity',
  '0x10',
])('%j is not a number', text => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['2', '30', 150_000],
  ['0', '90', 90_000],
  ['', '42,7', 42_700],
  ['3', '', 180_000],
  ['1.5', '0', 90_000],
])('%j minutes and %j seconds are %d ms', (minutes, seconds, expected) => {
  expect(parseClockParts({ minutes, seconds })).toBe(expected);
});

test.each([
  ['', ''],
  ['x', '30'],
  ['2', '-5'],
])('%j minutes and %j seconds are not a duration', (minutes, seconds) => {
  expect(parseClockParts({ minutes, seconds })).toBeNull();
});

test('a pasted m:ss splits into its parts', () => {
  expect(splitClockText('2：30')).toEqual({ minutes: '2', seconds: '30' });
});
