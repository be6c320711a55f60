import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { ExpoFileTransfer } from '../../src/adapters/ExpoFileTransfer';
import { ExpoPhotoFiles } from '../../src/adapters/ExpoPhotoFiles';

jest.mock('react-native-compressor', () => ({}));

const SIGNED_URL = 'https://api.example.com/photo?signature=abc';

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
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
