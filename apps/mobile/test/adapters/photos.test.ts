import { randomUUID } from 'node:crypto';

import { CodedError } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { getImageMetaData, Image } from 'react-native-compressor';

import { ExpoFileTransfer } from '../../src/adapters/ExpoFileTransfer';
import { ExpoPhotoFiles } from '../../src/adapters/ExpoPhotoFiles';
import { ExpoPhotoPicker } from '../../src/adapters/ExpoPhotoPicker';
import { SAMPLE_JPEG } from '../fakes/InMemoryPhotoFiles';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  getImageMetaData: jest.fn(),
}));

const JPEG_BASE64 = SAMPLE_JPEG.toString('base64');
const SIGNED_URL = 'https://api.example.com/photo?signature=abc';

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('ExpoPhotoPicker', () => {
  const imagePicker = jest.mocked(ImagePicker);
  const picker = new ExpoPhotoPicker();
  const CANCELLED_RESULT = { canceled: true, assets: null } as const;

  function buildPickedResult(...uris: string[]) {
    return {
      canceled: false as const,
      assets: uris.map((uri) => ({ uri, width: 4032, height: 3024 })),
    };
  }

  function setCameraPermission(status: 'granted' | 'denied') {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: status as ImagePicker.PermissionStatus,
      granted: status === 'granted',
      canAskAgain: false,
      expires: 'never',
    });
  }

  test.each([
    ['a photo', buildPickedResult('file:///a.jpg'), { status: 'picked', uris: ['file:///a.jpg'] }],
    ['a cancellation', CANCELLED_RESULT, { status: 'cancelled' }],
  ])('reports %s from the camera', async (_name, nativeResult, expectedResult) => {
    setCameraPermission('granted');
    imagePicker.launchCameraAsync.mockResolvedValue(nativeResult);

    expect(await picker.takePhoto()).toEqual(expectedResult);
  });

  test('reports a refused camera permission', async () => {
    setCameraPermission('denied');

    expect(await picker.takePhoto()).toEqual({ status: 'denied' });
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'failed'],
  ])('reports the camera error %s as %s', async (code, expectedStatus) => {
    setCameraPermission('granted');
    imagePicker.launchCameraAsync.mockRejectedValue(new CodedError(code, 'rejected'));

    expect(await picker.takePhoto()).toEqual({ status: expectedStatus });
  });

  test('limits the gallery selection to maxCount', async () => {
    imagePicker.launchImageLibraryAsync.mockImplementation(async (options) =>
      buildPickedResult(...['a', 'b', 'c'].slice(0, options?.selectionLimit)),
    );

    expect(await picker.pickFromGallery(2)).toEqual({ status: 'picked', uris: ['a', 'b'] });
  });

  test('asks the gallery to convert HEIC photos', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    await picker.pickFromGallery(5);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    );
  });

  test('reports a cancelled gallery', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await picker.pickFromGallery(5)).toEqual({ status: 'cancelled' });
  });

  test('reports a gallery photo that the system cannot read', async () => {
    const error = new CodedError('ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image');
    imagePicker.launchImageLibraryAsync.mockRejectedValue(error);

    expect(await picker.pickFromGallery(5)).toEqual({ status: 'failed' });
  });

  test.each([
    ['a pick', buildPickedResult('file:///a.jpg'), ['file:///a.jpg']],
    ['a cancellation', CANCELLED_RESULT, []],
    ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
    ['nothing', null, []],
  ])('lists the pending URIs when %s is pending', async (_name, nativeResult, expectedUris) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(nativeResult);

    expect(await picker.getPendingUris()).toEqual(expectedUris);
  });
});

describe('ExpoPhotoFiles', () => {
  const METADATA = {
    ImageWidth: 8,
    ImageHeight: 6,
    Orientation: 1,
    size: SAMPLE_JPEG.length,
    extension: 'jpg',
    exif: {},
  };
  const sourceFile = new File(Paths.cache, 'source.heic');
  let photoFiles: ExpoPhotoFiles;

  beforeEach(async () => {
    photoFiles = new ExpoPhotoFiles(randomUUID());
    await sourceFile.write('original');
    // Android's Base64.DEFAULT ends each line of 76 characters with a line feed.
    const compressorOutput =
      Platform.OS === 'android' ? JPEG_BASE64.replace(/.{1,76}/g, '$&\n') : JPEG_BASE64;
    jest.mocked(Image.compress).mockResolvedValue(compressorOutput);
    jest.mocked(getImageMetaData).mockResolvedValue(METADATA);
  });

  test('stores the compressed JPEG', async () => {
    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');

    expect(await new File(photoFiles.getUri('a.jpg')).base64()).toBe(JPEG_BASE64);
  });

  test('returns the dimensions of the stored photo', async () => {
    expect(await photoFiles.importPhoto(sourceFile.uri, 'a.jpg')).toEqual({
      ok: true,
      width: 8,
      height: 6,
    });
  });

  test('limits the longest edge to 2048 px', async () => {
    jest
      .mocked(getImageMetaData)
      .mockResolvedValue({ ...METADATA, ImageWidth: 4032, ImageHeight: 3024 });

    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');

    expect(jest.mocked(Image.compress).mock.lastCall?.[1]).toMatchObject({
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  test('does not enlarge a small photo', async () => {
    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');

    expect(jest.mocked(Image.compress).mock.lastCall?.[1]).toMatchObject(
      Platform.select({
        ios: { compressionMethod: 'manual', maxWidth: 8, maxHeight: 8 },
        default: { compressionMethod: 'auto' },
      }),
    );
  });

  test('compresses through the code path that copies no EXIF data', async () => {
    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');

    const options = { returnableOutputType: 'base64' };
    const expectedArguments = Platform.select({
      ios: [await sourceFile.base64(), { ...options, input: 'base64' }],
      default: [sourceFile.uri, options],
    });
    expect(jest.mocked(Image.compress).mock.lastCall).toMatchObject(expectedArguments);
  });

  test('reports an undecodable file as unreadable', async () => {
    // On iOS only getImageMetaData rejects; compress() would end the process.
    const rejectingFunction = Platform.OS === 'ios' ? getImageMetaData : Image.compress;
    jest.mocked(rejectingFunction).mockRejectedValue(new Error('Failed to get image properties'));

    expect(await photoFiles.importPhoto(sourceFile.uri, 'a.jpg')).toEqual({
      ok: false,
      failure: 'unreadable',
    });
  });

  test('reports a full disk and leaves no partial file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
      this.create();
      throw new Error('write failed: ENOSPC (No space left on device)');
    });

    expect(await photoFiles.importPhoto(sourceFile.uri, 'a.jpg')).toEqual({
      ok: false,
      failure: 'storageFull',
    });
    expect(await photoFiles.listPaths()).toEqual([]);
  });

  test('reads a photo as a data URI without line breaks', async () => {
    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');

    expect(await photoFiles.readAsDataUri('a.jpg', 600)).toBe(
      `data:image/jpeg;base64,${JPEG_BASE64}`,
    );
  });

  test('deletes only the named file', async () => {
    await photoFiles.importPhoto(sourceFile.uri, 'a.jpg');
    await photoFiles.importPhoto(sourceFile.uri, 'b.jpg');

    await photoFiles.deleteFile('a.jpg');

    expect(await photoFiles.listPaths()).toEqual(['b.jpg']);
  });

  test('lists no path before the directory exists', async () => {
    expect(await photoFiles.listPaths()).toEqual([]);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('ExpoFileTransfer', () => {
  const { signal } = new AbortController();
  let photoFiles: ExpoPhotoFiles;
  let fileTransfer: ExpoFileTransfer;

  beforeEach(() => {
    photoFiles = new ExpoPhotoFiles(randomUUID());
    fileTransfer = new ExpoFileTransfer(photoFiles);
  });

  test('uploads with a cancellable PUT in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    upload.mockResolvedValue({ status: 204, body: '', headers: {} });

    await fileTransfer.uploadFile('a.jpg', SIGNED_URL, signal);

    expect(upload).toHaveBeenCalledWith(
      SIGNED_URL,
      expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground', signal }),
    );
  });

  test('returns the status and the body of a refused upload', async () => {
    const response = { status: 410, body: '{"code":"url_expired"}' };
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ ...response, headers: {} });

    expect(await fileTransfer.uploadFile('a.jpg', SIGNED_URL, signal)).toEqual(response);
  });

  test('an interrupted upload rejects', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Connection reset'));

    await expect(fileTransfer.uploadFile('a.jpg', SIGNED_URL, signal)).rejects.toThrow('reset');
  });

  test('a cancelled upload rejects', async () => {
    await expect(
      fileTransfer.uploadFile('a.jpg', SIGNED_URL, AbortSignal.abort()),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('a second download replaces the first', async () => {
    await fileTransfer.downloadFile(SIGNED_URL, 'a.jpg', signal);
    await fileTransfer.downloadFile(SIGNED_URL, 'a.jpg', signal);

    expect(await photoFiles.listPaths()).toEqual(['a.jpg']);
  });

  test('an interrupted download leaves no file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      await new File(destination.uri).write('partial');
      throw new Error('unexpected end of stream');
    });

    await expect(fileTransfer.downloadFile(SIGNED_URL, 'a.jpg', signal)).rejects.toThrow(
      'end of stream',
    );
    expect(await photoFiles.listPaths()).toEqual([]);
  });

  test('a cancelled download rejects', async () => {
    await expect(
      fileTransfer.downloadFile(SIGNED_URL, 'a.jpg', AbortSignal.abort()),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});
