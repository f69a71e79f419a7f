import { createWaveformPyramid, getSpanPeak, reducePeaks } from '../waveform';

const TWENTY_MINUTES_PEAK_COUNT = 120_000;

function createStepPyramid() {
  const peaks = Array.from({ length: TWENTY_MINUTES_PEAK_COUNT }, (_, index) =>
    index < TWENTY_MINUTES_PEAK_COUNT / 2 ? 0.25 : 1,
  );
  return createWaveformPyramid(peaks);
}

test('reducePeaks keeps a short attack', () => {
  expect(reducePeaks([0, 1, 0, 0, 0, 0, 0, 0], 2)).toEqual([1, 0]);
});

test('reducePeaks repeats the peaks of a track that has too few', () => {
  expect(reducePeaks([0.5, 1], 4)).toEqual([0.5, 0.5, 1, 1]);
});

test('a 10 ms span of a 20-minute track reads its own peak', () => {
  const pyramid = createStepPyramid();
  expect([
    getSpanPeak(pyramid, 599_990, 600_000),
    getSpanPeak(pyramid, 600_000, 600_010),
  ]).toEqual([0.25, 1]);
});

test('a long span reads the level of its part of the track', () => {
  const pyramid = createStepPyramid();
  expect([
    getSpanPeak(pyramid, 0, 60_000),
    getSpanPeak(pyramid, 1_140_000, 1_200_000),
  ]).toEqual([0.25, 1]);
});
