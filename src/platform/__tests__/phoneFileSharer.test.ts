import { Platform } from 'react-native';
import { createNativeError, installNativeModule } from './nativeModules';

const EXPORT_PATH = '/documents/exports/1/Mix #1 50% 🎻?.m4a';
const EXPORT_URI =
  'file:///documents/exports/1/Mix%20%231%2050%25%20%F0%9F%8E%BB%3F.m4a';

const nativeShare = installNativeModule('RNShare', ['open', 'isBase64File']);
const nativePicker = installNativeModule('RNDocumentPicker', [
  'saveDocument',
  'writeDocuments',
]);
const { phoneFileSharer } = require('../phoneFileSharer');

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  test.each([
    ['ios', { urls: [EXPORT_URI] }],
    ['android', { url: EXPORT_URI, type: 'audio/mp4' }],
  ])('encodes symbols and emoji in the URI on %s', async (os, options) => {
    jest.replaceProperty(Platform, 'OS', os);
    nativeShare.open.mockResolvedValue({ success: true });

    await expect(phoneFileSharer.shareFile(EXPORT_PATH)).resolves.toBe(
      'completed',
    );
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject(options);
  });

  test('closing the share sheet is not an error', async () => {
    nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(phoneFileSharer.shareFile(EXPORT_PATH)).resolves.toBe(
      'dismissed',
    );
  });
});

describe('saveToFiles', () => {
  test('copies the export on iOS, and does not move it', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: null }]);

    await expect(phoneFileSharer.saveToFiles(EXPORT_PATH)).resolves.toBe(
      'completed',
    );
    expect(nativePicker.writeDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: [EXPORT_URI],
      copy: true,
    });
  });

  test('suggests the unencoded file name on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativePicker.writeDocuments.mockResolvedValue([{ error: null }]);

    await phoneFileSharer.saveToFiles(EXPORT_PATH);

    expect(nativePicker.saveDocument.mock.lastCall[0]).toMatchObject({
      fileName: 'Mix #1 50% 🎻?.m4a',
      mimeType: 'audio/mp4',
    });
  });

  test('closing the dialog is not an error', async () => {
    nativePicker.writeDocuments.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    await expect(phoneFileSharer.saveToFiles(EXPORT_PATH)).resolves.toBe(
      'dismissed',
    );
  });

  test('rejects when the library resolves with a write error', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: 'No data' }]);

    await expect(phoneFileSharer.saveToFiles(EXPORT_PATH)).rejects.toThrow(
      'No data',
    );
  });

  test('a full destination is storage_full', async () => {
    nativePicker.writeDocuments.mockRejectedValue(
      createNativeError('EUNSPECIFIED', 'sendfile failed: ENOSPC'),
    );

    await expect(
      phoneFileSharer.saveToFiles(EXPORT_PATH),
    ).rejects.toMatchObject({ code: 'storage_full' });
  });
});
