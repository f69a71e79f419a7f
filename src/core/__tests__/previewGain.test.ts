import { convertGainToDb } from '../gain';
import { estimatePreviewGain, limitPreviewGain } from '../previewGain';
import { createFlatTimeMap } from '../timeMap';

const original = {
  timeMap: createFlatTimeMap(1000, 1000),
  semitones: 0,
  preserveFormants: false,
};
const transposed = { ...original, semitones: 2 };

it.each([
  ['an unedited quiet track', 0.1, original, false, 0],
  ['an edited quiet track', 0.1, transposed, false, 0],
  ['an unedited full-scale track', 1, original, false, -1],
  ['an edited full-scale track', 1, transposed, false, -4],
  ['an unedited normalized track', 0.1, original, true, 19],
  ['an edited normalized track', 0.1, transposed, true, 16],
  ['normalized silence', 0, transposed, true, 0],
])(
  'estimates the gain of %s',
  (_, sourcePeak, render, normalize, expectedDb) => {
    expect(
      convertGainToDb(estimatePreviewGain(sourcePeak, render, normalize)),
    ).toBeCloseTo(expectedDb);
  },
);

it.each([0, 0.2])('keeps the gain for a block that peaks at %d', blockPeak => {
  expect(limitPreviewGain(4, blockPeak)).toBe(4);
});

it('lowers the gain until a loud block peaks at −1 dBFS', () => {
  expect(convertGainToDb(0.5 * limitPreviewGain(4, 0.5))).toBeCloseTo(-1);
});
