import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../services/PhotoPicker';

/** Android 9 also asks for the storage permission, and rejects with this code when it is refused. */
const PERMISSION_REJECTED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function convertResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map(({ uri }) => uri) };
}

function convertError(error: unknown): PhotoPickResult {
  const isDenied =
    error instanceof Error && 'code' in error && error.code === PERMISSION_REJECTED_CODE;
  return { status: isDenied ? 'denied' : 'failed' };
}

export class ExpoPhotoPicker implements PhotoPicker {
  async takePhoto(): Promise<PhotoPickResult> {
    try {
      // Without the permission, the iOS camera rejects instead of asking for it.
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      return convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      return convertError(error);
    }
  }

  // The system's photo picker needs no permission.
  pickFromGallery(maxCount: number): Promise<PhotoPickResult> {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // iOS then converts HEIC to JPEG: the compressor cannot rotate a 10-bit image.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(convertResult, convertError);
  }

  async getPendingUris(): Promise<string[]> {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return [];
    return result.assets.map(({ uri }) => uri);
  }
}
