import type { KeyEstimate } from '../core/project';
import type { SqlValue } from '../device/SqlDatabase';

const MAX_BYTE_VALUE = 255;

/** Stores each peak, from 0 to 1, in one byte. */
export function encodePeaks(peaks: readonly number[]): Uint8Array {
  return new Uint8Array(peaks.map(peak => Math.round(peak * MAX_BYTE_VALUE)));
}

export function decodePeaks(column: SqlValue): number[] {
  return Array.from(column as Uint8Array, byte => byte / MAX_BYTE_VALUE);
}

export function encodeKey(key: KeyEstimate | null): string | null {
  return key === null ? null : JSON.stringify(key);
}

export function decodeKey<Key extends KeyEstimate>(
  column: SqlValue,
): Key | null {
  return column === null ? null : JSON.parse(column as string);
}
