import { formatRelativeDate } from '../relativeDate';

const NOW_MS = new Date(2027, 0, 10, 0, 5).getTime();

function formatDate(...dateParts) {
  return formatRelativeDate(new Date(...dateParts).getTime(), NOW_MS);
}

test('days are calendar days, not spans of 24 hours', () => {
  expect(formatDate(2027, 0, 10, 0, 1)).toBe('Today');
  expect(formatDate(2027, 0, 9, 23, 59)).toBe('Yesterday');
});

test('only an old date has its year', () => {
  expect(formatDate(2026, 11, 14)).not.toContain('2026');
  expect(formatDate(2026, 0, 14)).toContain('2026');
});
