import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const EXPORT_EXTENSION = '.m4a';

const DEFAULT_BASE_NAME = 'Giusto export';
/** File systems allow 255 bytes; the rest is for the duplicate suffix and the extension. */
const MAX_BASE_NAME_BYTES = 240;

/** Reserved on Android, iOS, FAT cards or Windows. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;
/** Control characters, unpaired surrogates, and the marks that reorder the displayed extension. */
const INVISIBLE_CHARACTER = /^[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]$/u;
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
/** Has a letter and no space, so that "Sonata No. 5" and "Take 1.2" keep their endings. */
const FILE_EXTENSION = /\.(?=\d*[a-z])[a-z\d]{2,4}$/i;

export function removeExtension(fileName: string): string {
  return fileName.replace(FILE_EXTENSION, '');
}

/** encodeURIComponent writes each UTF-8 byte as one character or one %XX escape. */
function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countUtf8Bytes(result + grapheme) > maxByteCount) {
      break;
    }
    result += grapheme;
  }
  return result;
}

/** Makes any text a non-empty name, without an extension, that every file system accepts. */
export function sanitizeBaseName(text: string): string {
  const safeText = Array.from(text)
    .map(character => (INVISIBLE_CHARACTER.test(character) ? ' ' : character))
    .join('')
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(/\s+/g, ' ')
    .replace(/\.m4a ?$/i, '');
  const baseName = truncateToByteCount(safeText, MAX_BASE_NAME_BYTES);
  return baseName.replace(OUTER_DOTS_AND_SPACES, '') || DEFAULT_BASE_NAME;
}

/** A safe .m4a name for `text`. A name in `existingNames`, in any case, gets " (2)", then " (3)". */
export function createExportFileName(
  text: string,
  existingNames: readonly string[],
): string {
  const usedNames = new Set(existingNames.map(name => name.toLowerCase()));
  const baseName = sanitizeBaseName(text);
  let fileName = `${baseName}${EXPORT_EXTENSION}`;
  for (let suffix = 2; usedNames.has(fileName.toLowerCase()); suffix += 1) {
    fileName = `${baseName} (${suffix})${EXPORT_EXTENSION}`;
  }
  return fileName;
}
