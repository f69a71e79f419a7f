import { describeKey, getNearestShift, transposeKey } from '../musicalKey';

test.each([
  [1, 'major', 'D flat major'],
  [1, 'minor', 'C sharp minor'],
  [8, 'major', 'A flat major'],
  [8, 'minor', 'G sharp minor'],
  [11, 'major', 'B major'],
])('pitch class %d in %s is spelled %s', (tonic, mode, expected) => {
  expect(describeKey({ tonic, mode })).toBe(expected);
});

test.each([
  [1, 2, 3],
  [0, -1, 11],
  [11, 12, 11],
  [0, 2.3, 2],
  [0, -0.5, 11],
])(
  'tonic %d shifted by %d semitones is tonic %d',
  (tonic, semitones, expected) => {
    expect(transposeKey({ tonic, mode: 'minor' }, semitones)).toEqual({
      tonic: expected,
      mode: 'minor',
    });
  },
);

test.each([
  [0, 7, -5],
  [11, 0, 1],
  [0, 6, 6],
  [4, 4, 0],
])(
  'the nearest shift from tonic %d to tonic %d is %d',
  (originalTonic, destinationTonic, expected) => {
    expect(getNearestShift(originalTonic, destinationTonic)).toBe(expected);
  },
);
