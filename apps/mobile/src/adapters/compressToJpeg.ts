import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getImageMetaData, Image } from 'react-native-compressor';

/**
 * Returns the image at `sourceUri` as an upright base64 JPEG. Rejects when it cannot be decoded.
 *
 * Base64 input on iOS and base64 output on Android are the compressor's only code paths that
 * neither copy the EXIF data, GPS position included, nor return the original file when it is smaller.
 */
export async function compressToJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  const options = {
    compressionMethod: 'auto',
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
    output: 'jpg',
    returnableOutputType: 'base64',
  } as const;

  if (Platform.OS === 'android') {
    const base64Lines = await Image.compress(sourceUri, options);
    return base64Lines.replaceAll('\n', '');
  }

  // On undecodable input, compress() raises an NSException that JavaScript cannot catch.
  const { ImageWidth } = await getImageMetaData(sourceUri);
  if (!ImageWidth) throw new Error(`sourceUri is not an image: ${sourceUri}`);
  return Image.compress(await new File(sourceUri).base64(), { ...options, input: 'base64' });
}
