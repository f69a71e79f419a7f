import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileSharer } from '../device/FileSharer';
import { convertPathToUri } from './fileUri';
import { getNativeErrorCode, rethrowFileError } from './nativeError';

const M4A_MIME_TYPE = 'audio/mp4';

export const phoneFileSharer: FileSharer = {
  async shareFile(path) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: M4A_MIME_TYPE,
      failOnCancel: false,
    });
    return success ? 'completed' : 'dismissed';
  },
  async saveToFiles(path) {
    try {
      const [{ error }] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType: M4A_MIME_TYPE,
        // Without it, iOS moves the export out of the app.
        copy: true,
      });
      if (error) {
        throw new Error(`Saving ${path} failed: ${error}`);
      }
      return 'completed';
    } catch (error) {
      if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) {
        return 'dismissed';
      }
      return rethrowFileError(error);
    }
  },
};
