import { Platform } from 'react-native';
import { createNativeError, installNativeModule } from './nativeModules';

const UUID = '3f2b8c1e-7a4d-4e9b-8c5f-0a1b2c3d4e5f';
const CONTENT_URI = 'content://com.example.cloud/document/42';

installNativeModule('ReactNativeFs', [], { TemporaryDirectoryPath: '/temp/' });
const nativeDocuments = installNativeModule('RNDocumentPicker', [
  'pick',
  'keepLocalCopy',
]);
const nativeGallery = installNativeModule('ImagePicker', [
  'launchImageLibrary',
]);
const { createPhoneMediaPicker } = require('../phoneMediaPicker');

const files = { listDirectory: jest.fn(), removePath: jest.fn() };
const picker = createPhoneMediaPicker(files);

function pickFromGallery(response) {
  nativeGallery.launchImageLibrary.mockImplementation((_, callback) =>
    callback(response),
  );
  return picker.pickMedia('gallery');
}

function pickFromFiles(os, document) {
  jest.replaceProperty(Platform, 'OS', os);
  nativeDocuments.pick.mockResolvedValue([
    {
      uri: CONTENT_URI,
      name: 'song',
      size: 9,
      type: 'audio/mpeg',
      ...document,
    },
  ]);
  return picker.pickMedia('files');
}

function mockLocalCopyOnce(result) {
  nativeDocuments.keepLocalCopy.mockResolvedValueOnce([result]);
}

afterEach(() => jest.restoreAllMocks());

describe('the gallery', () => {
  test('is asked for the video as stored, without transcoding', async () => {
    await pickFromGallery({ didCancel: true });

    expect(nativeGallery.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
  });

  test("gives the decoded path of the library's copy", async () => {
    const media = await pickFromGallery({
      assets: [
        { uri: 'file:///temp/a%20%231.MOV', fileName: 'a #1.MOV', fileSize: 5 },
      ],
    });

    expect(media).toMatchObject({
      name: 'a #1.MOV',
      byteCount: 5,
      requiresCopy: false,
    });
    await expect(media.getLocalPath()).resolves.toBe('/temp/a #1.MOV');
  });

  test('gives null when it is dismissed', async () => {
    await expect(pickFromGallery({ didCancel: true })).resolves.toBeNull();
  });

  test.each([
    ['gallery_access_denied', { errorCode: 'permission' }],
    ['file_unavailable', { errorCode: 'others' }],
    ['storage_full', { errorCode: 'others', errorMessage: 'write: ENOSPC' }],
  ])('rejects with %s', async (code, response) => {
    await expect(pickFromGallery(response)).rejects.toMatchObject({ code });
  });
});

describe('the file picker', () => {
  test('gives null when it is dismissed', async () => {
    nativeDocuments.pick.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    await expect(picker.pickMedia('files')).resolves.toBeNull();
  });

  test("uses iOS's own copy without making another", async () => {
    const media = await pickFromFiles('ios', {
      uri: 'file:///temp/Inbox/50%25.mp3',
    });

    await expect(media.getLocalPath()).resolves.toBe('/temp/Inbox/50%.mp3');
    expect(nativeDocuments.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('offers files without an extension on Android', async () => {
    await pickFromFiles('android');

    expect(nativeDocuments.pick.mock.lastCall[0].type).toContain(
      'application/octet-stream',
    );
  });

  test('accepts a content URI that has no name and no size', async () => {
    const media = await pickFromFiles('android', { name: null, size: null });

    expect(media).toMatchObject({
      name: '',
      byteCount: null,
      requiresCopy: true,
    });
  });

  test("does not use the display name in the copy's path", async () => {
    const media = await pickFromFiles('android', { name: '../AC/DC.mp3' });
    mockLocalCopyOnce({ status: 'success', localUri: 'file:///temp/copy' });

    await media.getLocalPath();

    expect(nativeDocuments.keepLocalCopy.mock.lastCall[0].files).toEqual([
      { uri: CONTENT_URI, fileName: 'picked-media' },
    ]);
  });

  test('a cloud file that fails to download can be retried', async () => {
    const media = await pickFromFiles('android');
    mockLocalCopyOnce({ status: 'error', copyError: 'connection_failure' });
    mockLocalCopyOnce({ status: 'success', localUri: 'file:///temp/copy' });

    await expect(media.getLocalPath()).rejects.toMatchObject({
      code: 'file_unavailable',
    });
    await expect(media.getLocalPath()).resolves.toBe('/temp/copy');
  });

  test('a copy that fills the disk is storage_full', async () => {
    const media = await pickFromFiles('android');
    mockLocalCopyOnce({ status: 'error', copyError: 'splice failed: ENOSPC' });

    await expect(media.getLocalPath()).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

describe('removeTemporaryCopies', () => {
  async function getRemovedPaths(os, names) {
    jest.replaceProperty(Platform, 'OS', os);
    files.listDirectory.mockResolvedValue(names.map(name => ({ name })));
    files.removePath.mockClear();
    await picker.removeTemporaryCopies();
    return files.removePath.mock.calls.flat();
  }

  test("keeps the app's own cache on Android", async () => {
    const galleryCopy = `rn_image_picker_lib_temp_${UUID}.mp4`;

    expect(
      await getRemovedPaths('android', [
        galleryCopy,
        UUID,
        'pcm',
        'render.pcm',
      ]),
    ).toEqual([`/temp/${galleryCopy}`, `/temp/${UUID}`]);
  });

  test('empties the temporary directory on iOS', async () => {
    expect(await getRemovedPaths('ios', ['IMG_1.MOV', 'app-Inbox'])).toEqual([
      '/temp/IMG_1.MOV',
      '/temp/app-Inbox',
    ]);
  });
});
