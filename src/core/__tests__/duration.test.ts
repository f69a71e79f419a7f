import {
  describeDuration,
  formatClock,
  formatDuration,
  formatDurationChange,
  formatPreciseDuration,
} from '../duration';

test.each([
  [0, '0.0 s'],
  [42_700, '42.7 s'],
  [59_949, '59.9 s'],
  [59_960, '1:00'],
  [119_600, '2:00'],
  [150_400, '2:30'],
  [1_200_000, '20:00'],
])('formatDuration shows %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [150_000, '2:30'],
  [150_400, '2:30.4'],
  [119_960, '2:00'],
  [5000, '5.0 s'],
])('formatPreciseDuration shows %d ms as %s', (durationMs, expected) => {
  expect(formatPreciseDuration(durationMs)).toBe(expected);
});

test('formatClock pads the seconds', () => {
  expect(formatClock(65_300, true)).toBe('1:05.3');
});

test.each([
  [180_000, 150_000, '3:00 → 2:30'],
  [168_000, 168_000, '2:48'],
  [34_200, 30_000, '34.2 s → 30.0 s'],
  [150_400, 150_000, '2:30.4 → 2:30'],
])(
  'formatDurationChange shows %d ms to %d ms as %s',
  (sourceMs, resultMs, expected) => {
    expect(formatDurationChange(sourceMs, resultMs)).toBe(expected);
  },
);

test.each([
  [1000, '1 second'],
  [4200, '4.2 seconds'],
  [60_000, '1 minute'],
  [150_000, '2 minutes 30 seconds'],
])('describeDuration reads %d ms as %s', (durationMs, expected) => {
  expect(describeDuration(durationMs)).toBe(expected);
});
