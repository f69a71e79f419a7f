import { normalizeTitle } from '../title';

test('a blank title is rejected', () => {
  expect(normalizeTitle(' \n ')).toBeNull();
});

test('a pasted title becomes one trimmed line', () => {
  expect(normalizeTitle('  Caro\r\nmio ben ')).toBe('Caro mio ben');
});

test('a long title is cut to 80 characters without splitting an emoji', () => {
  const family = '👨‍👩‍👧';
  expect(normalizeTitle(`${'a'.repeat(79)}${family}b`)).toBe(
    `${'a'.repeat(79)}${family}`,
  );
});
