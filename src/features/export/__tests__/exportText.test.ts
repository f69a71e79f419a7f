import { formatFileSize, formatTimeLeft } from '../exportText';

test.each([
  [12, '1 KB'],
  [480_200, '480 KB'],
  [999_600, '1.0 MB'],
  [3_600_000, '3.6 MB'],
])('%d bytes are shown as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test.each([
  [0, 'About 1 s left'],
  [2400, 'About 2 s left'],
  [59_600, 'About 1 min left'],
  [170_000, 'About 3 min left'],
])('%d ms are shown as %s', (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs)).toBe(expected);
});
