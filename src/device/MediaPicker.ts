export type MediaLocation = 'files' | 'gallery';

export interface PickedMedia {
  uri: string;
  /** Display name; it can be empty, or lack an extension. */
  name: string;
  /** Null when the provider does not report a size. */
  byteCount: number | null;
  /** True when getLocalPath makes a copy, which needs `byteCount` of free space. */
  requiresCopy?: boolean;
  /**
   * Resolves with a readable local path, after downloading or copying the file if necessary.
   * Rejects with `file_unavailable` or `storage_full`, and can be called again after that.
   */
  getLocalPath(): Promise<string>;
}

export interface MediaPicker {
  /** Null when the user dismisses the picker. Rejects with `gallery_access_denied`. */
  pickMedia(location: MediaLocation): Promise<PickedMedia | null>;
  /** Removes every temporary copy that either picker has made, also in earlier app runs. */
  removeTemporaryCopies(): Promise<void>;
}
