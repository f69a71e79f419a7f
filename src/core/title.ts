import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counted in user-perceived characters, so that an emoji is one. */
export const MAX_TITLE_LENGTH = 80;

export function truncateTitle(text: string): string {
  return Array.from(splitGraphemes(text)).slice(0, MAX_TITLE_LENGTH).join('');
}

/** One trimmed line of at most MAX_TITLE_LENGTH characters, or null when `text` is blank. */
export function normalizeTitle(text: string): string | null {
  const title = truncateTitle(text.replace(/[\0\r\n\t]+/g, ' ').trim()).trim();
  return title === '' ? null : title;
}
