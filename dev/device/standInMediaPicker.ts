import { AppError } from '../../src/core/AppError';
import type { MediaLocation, MediaPicker } from '../../src/device/MediaPicker';
import type { MemoryFileStorage } from '../storage/MemoryFileStorage';

export interface MediaFile {
  name: string;
  byteCount: number | null;
  /** Called by each getLocalPath, so that it can be slow or reject as a cloud file does. */
  readBytes(): Promise<Uint8Array>;
}

export interface StandInMediaPicker extends MediaPicker {
  setGalleryDenied(isDenied: boolean): void;
  /** Answers the next pickMedia call in place of `chooseFile`. Null dismisses the picker. */
  queueFile(file: MediaFile | null): void;
}

export function createMediaFile(name: string, bytes: Uint8Array): MediaFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Copies the chosen file into the cache directory, as the phone's pickers do. */
export function createStandInMediaPicker(
  files: MemoryFileStorage,
  chooseFile: (location: MediaLocation) => Promise<MediaFile | null>,
): StandInMediaPicker {
  const copyDirectory = `${files.cacheDirectory}/picked`;
  const queuedFiles: Array<MediaFile | null> = [];
  let isGalleryDenied = false;
  let pickCount = 0;

  return {
    async pickMedia(location) {
      if (location === 'gallery' && isGalleryDenied) {
        throw new AppError('gallery_access_denied', 'isGalleryDenied is true');
      }
      const file = await (queuedFiles.length > 0
        ? queuedFiles.shift()
        : chooseFile(location));
      if (!file) {
        return null;
      }
      const pickId = ++pickCount;
      return {
        uri: `content://${location}/${pickId}`,
        name: file.name,
        byteCount: file.byteCount,
        requiresCopy: true,
        async getLocalPath() {
          const path = `${copyDirectory}/${pickId}`;
          const bytes = await file.readBytes();
          await files.createDirectory(copyDirectory);
          files.writeFile(path, bytes);
          return path;
        },
      };
    },
    removeTemporaryCopies: () => files.removePath(copyDirectory),
    setGalleryDenied(isDenied) {
      isGalleryDenied = isDenied;
    },
    queueFile(file) {
      queuedFiles.push(file);
    },
  };
}
