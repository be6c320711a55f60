import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getImageMetaData, Image } from 'react-native-compressor';

import { ExpoPhotoFiles } from '../../src/adapters/ExpoPhotoFiles';
import { SAMPLE_JPEG } from '../fakes/InMemoryPhotoFiles';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  getImageMetaData: jest.fn(),
}));

const JPEG_BASE64 = SAMPLE_JPEG.toString('base64');

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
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
