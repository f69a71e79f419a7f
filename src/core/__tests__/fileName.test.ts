import fc from 'fast-check';
import {
  createExportFileName,
  removeExtension,
  sanitizeBaseName,
} from '../fileName';

describe('sanitizeBaseName', () => {
  test.each([
    ['Mix #1 50%', 'Mix #1 50%'],
    ['AC/DC', 'AC-DC'],
    ['🎻 Träumerei', '🎻 Träumerei'],
    ['שיר ערש', 'שיר ערש'],
    ['Act 1: "Why?"', 'Act 1- -Why--'],
    ['../../giusto.db', '-..-giusto.db'],
    ['.hidden. ', 'hidden'],
    ['two\nlines\0', 'two lines'],
    ['song\u202e3pm', 'song 3pm'],
    ['Solo.M4A', 'Solo'],
    [' .. ', 'Giusto export'],
    ['', 'Giusto export'],
  ])('turns %j into %j', (text, expected) => {
    expect(sanitizeBaseName(text)).toBe(expected);
  });

  test('shortens a long name without splitting an emoji', () => {
    const family = '👨‍👩‍👧‍👦';
    expect(sanitizeBaseName(family.repeat(80))).toBe(family.repeat(9));
  });
});

describe('createExportFileName', () => {
  test('gives duplicates "(2)" and then "(3)", whatever their case', () => {
    expect(createExportFileName('Solo', [])).toBe('Solo.m4a');
    expect(createExportFileName('Solo', ['SOLO.m4a'])).toBe('Solo (2).m4a');
    expect(createExportFileName('solo', ['Solo.m4a', 'Solo (2).m4a'])).toBe(
      'solo (3).m4a',
    );
  });

  test('treats composed and decomposed accents as the same name', () => {
    expect(createExportFileName('E\u0301tude', ['Étude.m4a'])).toBe(
      'Étude (2).m4a',
    );
  });

  test('makes any text one visible path component of at most 255 bytes', () => {
    const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
    const character = fc.oneof(codeUnit, fc.constantFrom(...'./\\ 🎻'));
    fc.assert(
      fc.property(fc.string({ unit: character, size: 'large' }), text => {
        const firstName = createExportFileName(text, []);
        const fileName = createExportFileName(text, [firstName]);
        expect(fileName).toMatch(/^[^./\\\0][^/\\\0]* \(2\)\.m4a$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(() => encodeURIComponent(fileName)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['Song.mp3', 'Song'],
  ['IMG_0042.MOV', 'IMG_0042'],
  ['mix.final.flac', 'mix.final'],
  ['clip.3gp', 'clip'],
  ['Sonata No. 5', 'Sonata No. 5'],
  ['Take 1.25', 'Take 1.25'],
  ['recording', 'recording'],
])('removeExtension turns %j into %j', (fileName, expected) => {
  expect(removeExtension(fileName)).toBe(expected);
});
