import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../core/AppError';
import type { FileStorage } from '../device/FileStorage';
import type { MediaPicker, PickedMedia } from '../device/MediaPicker';
import { convertUriToPath } from './fileUri';
import { getNativeErrorCode, isStorageFullMessage } from './nativeError';

/** The display name can contain `/` or be too long, and the format is detected from the content. */
const LOCAL_COPY_FILE_NAME = 'picked-media';
/** The type that Android's document providers report for a file without an extension. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
/** The gallery picker's files and the document picker's UUID directories. */
const ANDROID_COPY_NAME_PATTERN =
  /^(rn_image_picker_lib_temp_.*|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/;

function createCopyError(message: string): AppError {
  return new AppError(
    isStorageFullMessage(message) ? 'storage_full' : 'file_unavailable',
    `Copying the picked file failed: ${message}`,
  );
}

/** Reading a content URI makes its provider download the file. */
async function copyContentUri(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw createCopyError(copy.copyError);
  }
  return convertUriToPath(copy.localUri);
}

async function pickFromFiles(): Promise<PickedMedia | null> {
  const isIos = Platform.OS === 'ios';
  try {
    // In `import` mode, iOS downloads the file with its own progress display and returns a copy.
    const [{ uri, name, size }] = await (isIos
      ? pick({ mode: 'import', type: [types.audio, types.video] })
      : pick({
          mode: 'open',
          type: [types.audio, types.video, UNKNOWN_MIME_TYPE],
        }));
    return {
      uri,
      name: name ?? '',
      byteCount: size,
      requiresCopy: !isIos,
      getLocalPath: async () =>
        isIos ? convertUriToPath(uri) : copyContentUri(uri),
    };
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Resolves after the library has downloaded the video and copied it to the temporary directory. */
async function pickFromGallery(): Promise<PickedMedia | null> {
  const response = await launchImageLibrary({
    mediaType: 'video',
    selectionLimit: 1,
    // The default lets iOS transcode the video first, which can take minutes.
    assetRepresentationMode: 'current',
  });
  if (response.didCancel) {
    return null;
  }
  if (response.errorCode === 'permission') {
    throw new AppError('gallery_access_denied', 'Gallery access is denied.');
  }
  const { uri, fileName, fileSize } = response.assets?.[0] ?? {};
  if (uri === undefined) {
    throw createCopyError(response.errorMessage ?? 'no asset was returned');
  }
  return {
    uri,
    name: fileName ?? '',
    byteCount: fileSize ?? null,
    requiresCopy: false,
    getLocalPath: async () => convertUriToPath(uri),
  };
}

/** On Android the temporary directory is the cache directory, which also holds the app's own files. */
function isTemporaryCopy(name: string): boolean {
  return Platform.OS === 'ios' || ANDROID_COPY_NAME_PATTERN.test(name);
}

export function createPhoneMediaPicker(files: FileStorage): MediaPicker {
  return {
    pickMedia: location =>
      location === 'files' ? pickFromFiles() : pickFromGallery(),
    async removeTemporaryCopies() {
      const directory = TemporaryDirectoryPath.replace(/\/$/, '');
      const entries = await files.listDirectory(directory);
      await Promise.all(
        entries
          .filter(({ name }) => isTemporaryCopy(name))
          .map(({ name }) => files.removePath(`${directory}/${name}`)),
      );
    },
  };
}
