export interface StoredFile {
  name: string;
  byteCount: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** Every path is an absolute file-system path, never a URI. A full disk rejects with `storage_full`. */
export interface FileStorage {
  /** Durable, private and excluded from backups. Its location can change between app starts. */
  documentsDirectory: string;
  /** The system can purge it at any time. */
  cacheDirectory: string;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Lists files and directories; empty when `path` does not exist. */
  listDirectory(path: string): Promise<StoredFile[]>;
  /** Null when `path` does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory, and succeeds when `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Sets the modification time to now. */
  touchFile(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
