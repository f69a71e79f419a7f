import { AppError } from '../../src/core/AppError';
import type { FileStorage, StoredFile } from '../../src/device/FileStorage';

export const DEFAULT_CAPACITY_BYTES = 8 * 1024 ** 3;

export interface MemoryEntry {
  /** Null for a directory. */
  bytes: Uint8Array | null;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** `entry` is null when `path` was removed. */
export type EntryListener = (path: string, entry: MemoryEntry | null) => void;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A file system in memory. As on a disk, a file needs an existing parent directory and free space. */
export class MemoryFileStorage implements FileStorage {
  readonly documentsDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  /** A write that takes the total size above this value fails with `storage_full`. */
  capacityBytes = DEFAULT_CAPACITY_BYTES;

  private readonly entries: Map<string, MemoryEntry>;
  private readonly onEntryChange?: EntryListener;

  constructor(
    initialEntries: Iterable<[string, MemoryEntry]> = [],
    onEntryChange?: EntryListener,
  ) {
    this.entries = new Map([
      [this.documentsDirectory, { bytes: null, modifiedAt: 0 }],
      [this.cacheDirectory, { bytes: null, modifiedAt: 0 }],
      ...initialEntries,
    ]);
    this.onEntryChange = onEntryChange;
  }

  /** Returns the stored array itself, which the caller must not modify. */
  readFile(path: string): Uint8Array {
    const { bytes } = this.getEntry(path);
    if (bytes === null) {
      throw new Error(`path is a directory: ${path}`);
    }
    return bytes;
  }

  /** Stores `bytes` without copying, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): void {
    this.assertParentExists(path);
    const replacedByteCount = this.entries.get(path)?.bytes?.byteLength ?? 0;
    const addedByteCount = bytes.byteLength - replacedByteCount;
    if (this.getUsedByteCount() + addedByteCount > this.capacityBytes) {
      throw new AppError(
        'storage_full',
        `Writing ${bytes.byteLength} bytes to ${path} exceeds capacityBytes ${this.capacityBytes}`,
      );
    }
    this.setEntry(path, { bytes, modifiedAt: Date.now() });
  }

  /** The paths of all files, without directories, in sorted order. */
  listFilePaths(): string[] {
    return [...this.entries]
      .filter(([, entry]) => entry.bytes !== null)
      .map(([path]) => path)
      .sort();
  }

  getUsedByteCount(): number {
    return [...this.entries.values()].reduce(
      (total, entry) => total + (entry.bytes?.byteLength ?? 0),
      0,
    );
  }

  async createDirectory(path: string): Promise<void> {
    if (path === '' || this.entries.has(path)) {
      return;
    }
    await this.createDirectory(getParentPath(path));
    this.setEntry(path, { bytes: null, modifiedAt: Date.now() });
  }

  async listDirectory(path: string): Promise<StoredFile[]> {
    return [...this.entries]
      .filter(([entryPath]) => getParentPath(entryPath) === path)
      .map(([entryPath, entry]) => ({
        name: entryPath.slice(path.length + 1),
        byteCount: entry.bytes?.byteLength ?? 0,
        modifiedAt: entry.modifiedAt,
      }));
  }

  async getByteCount(path: string): Promise<number | null> {
    const entry = this.entries.get(path);
    return entry ? (entry.bytes?.byteLength ?? 0) : null;
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const entry = this.getEntry(sourcePath);
    this.assertParentExists(destinationPath);
    if (this.entries.has(destinationPath)) {
      throw new Error(`destinationPath exists: ${destinationPath}`);
    }
    this.setEntry(destinationPath, entry);
    this.deleteEntry(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    [...this.entries.keys()]
      .filter(other => other === path || other.startsWith(`${path}/`))
      .forEach(other => this.deleteEntry(other));
  }

  async touchFile(path: string): Promise<void> {
    this.setEntry(path, { ...this.getEntry(path), modifiedAt: Date.now() });
  }

  async getFreeByteCount(): Promise<number> {
    return Math.max(0, this.capacityBytes - this.getUsedByteCount());
  }

  private getEntry(path: string): MemoryEntry {
    const entry = this.entries.get(path);
    if (!entry) {
      throw new Error(`path does not exist: ${path}`);
    }
    return entry;
  }

  private assertParentExists(path: string): void {
    if (this.entries.get(getParentPath(path))?.bytes !== null) {
      throw new Error(`The parent directory of path does not exist: ${path}`);
    }
  }

  private setEntry(path: string, entry: MemoryEntry): void {
    this.entries.set(path, entry);
    this.onEntryChange?.(path, entry);
  }

  private deleteEntry(path: string): void {
    this.entries.delete(path);
    this.onEntryChange?.(path, null);
  }
}
