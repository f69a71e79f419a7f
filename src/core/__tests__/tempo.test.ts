import fc from 'fast-check';
import {
  createTargetTempo,
  describeDurationChange,
  formatTempoPercent,
  getTargetRange,
  isTargetInRange,
  stepTargetDuration,
  stepTempoPercent,
} from '../tempo';

test('3:00 fitted to 2:30 is 120%', () => {
  expect(createTargetTempo(180_000, 150_000)).toEqual({
    mode: 'target',
    targetDurationMs: 150_000,
    tempoPercent: 120,
  });
});

test.each([
  [90_000, true],
  [360_000, true],
  [89_900, false],
  [360_100, false],
  [0, false],
])(
  'for a 3:00 source, a target of %d ms is in range: %s',
  (targetMs, expected) => {
    expect(isTargetInRange(180_000, targetMs)).toBe(expected);
  },
);

test('both ends of the named range are valid for any source', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_200_500 }), sourceMs => {
      const { minMs, maxMs } = getTargetRange(sourceMs);
      expect([
        isTargetInRange(sourceMs, minMs),
        isTargetInRange(sourceMs, maxMs),
      ]).toEqual([true, true]);
    }),
    { seed: 2 },
  );
});

test('a step on a long track lands on a whole second', () => {
  expect(stepTargetDuration(150_400, 150_400, 1000)).toBe(151_000);
});

test('a step on a short track keeps the tenths', () => {
  expect(stepTargetDuration(34_200, 34_200, -1000)).toBe(33_200);
});

test('a duration step stops at the end of the range', () => {
  expect(stepTargetDuration(60_000, 30_400, -1000)).toBe(30_000);
});

test('a percentage step stops at the end of the range', () => {
  expect(stepTempoPercent(52, -5)).toBe(50);
});

test.each([
  [120, '120%'],
  [104.6512, '104.7%'],
])('formatTempoPercent shows %d as %s', (percent, expected) => {
  expect(formatTempoPercent(percent)).toBe(expected);
});

test.each([
  [180_000, 150_000, '30 seconds shorter'],
  [180_000, 270_000, '1 minute 30 seconds longer'],
  [150_400, 150_000, '0.4 seconds shorter'],
  [180_000, 180_000, null],
])('%d ms to %d ms is described as %s', (sourceMs, resultMs, expected) => {
  expect(describeDurationChange(sourceMs, resultMs)).toBe(expected);
});
