import { CodedError } from 'expo';
import * as ImagePicker from 'expo-image-picker';

import { ExpoPhotoPicker } from '../../src/adapters/ExpoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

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
