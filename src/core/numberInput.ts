import {
  MS_PER_MINUTE,
  MS_PER_SECOND,
  MS_PER_TENTH,
  roundToStep,
  type ClockParts,
} from './duration';

const DIGIT_PATTERN = /\p{Nd}/u;
const DIGITS_PATTERN = /\p{Nd}/gu;
const FORMAT_CHARACTERS_PATTERN = /\p{Cf}/gu;
const MINUS_SIGNS_PATTERN = /[−–—‐]/g;
const DECIMAL_SEPARATORS_PATTERN = /[,٫،。]/g;
const NUMBER_PATTERN =
  /^([+-]?)\s*(\d+\.?\d*|\.\d+)\s*(?:[%٪'"′]|\p{L}[\p{L}\p{M}]*\.?)?$/u;

/** Unicode stores each script's digits in a consecutive run that starts at zero. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/**
 * Reads a number as people type it: any script's digits, a comma or a point, a sign, and a
 * trailing unit. Null when `text` is not a number.
 */
export function parseNumber(text: string): number | null {
  const match = NUMBER_PATTERN.exec(
    text
      .normalize('NFKC')
      .replace(FORMAT_CHARACTERS_PATTERN, '')
      .replace(DIGITS_PATTERN, convertDigitToAscii)
      .replace(MINUS_SIGNS_PATTERN, '-')
      .replace(DECIMAL_SEPARATORS_PATTERN, '.')
      .trim(),
  );
  return match ? Number(match[1] + match[2]) : null;
}

/** Splits a whole `m:ss` that was typed or pasted into one part. Null when `text` has no colon. */
export function splitClockText(text: string): ClockParts | null {
  const parts = text.normalize('NFKC').split(':');
  return parts.length === 2 ? { minutes: parts[0], seconds: parts[1] } : null;
}

/** Milliseconds, rounded to a tenth of a second. One blank part counts as zero. */
export function parseClockParts(parts: ClockParts): number | null {
  const texts = [parts.minutes.trim(), parts.seconds.trim()];
  const [minutes, seconds] = texts.map(text =>
    text === '' ? 0 : parseNumber(text),
  );
  if (
    texts.join('') === '' ||
    minutes === null ||
    seconds === null ||
    minutes < 0 ||
    seconds < 0
  ) {
    return null;
  }
  return roundToStep(
    minutes * MS_PER_MINUTE + seconds * MS_PER_SECOND,
    MS_PER_TENTH,
  );
}
