import { MS_PER_MINUTE, MS_PER_SECOND } from '../../core/duration';

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** `480 KB` or `3.6 MB`, in the decimal units that both phones' file managers use. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / BYTES_PER_KILOBYTE));
  return kilobytes < KILOBYTES_PER_MEGABYTE
    ? `${kilobytes} KB`
    : `${(kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function formatTimeLeft(remainingMs: number | null): string {
  if (remainingMs === null) {
    return 'Starting';
  }
  const seconds = Math.max(1, Math.round(remainingMs / MS_PER_SECOND));
  return seconds * MS_PER_SECOND < MS_PER_MINUTE
    ? `About ${seconds} s left`
    : `About ${Math.round(remainingMs / MS_PER_MINUTE)} min left`;
}
