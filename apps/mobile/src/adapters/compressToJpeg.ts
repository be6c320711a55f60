import { PHOTO_JPEG_QUALITY } from '@property-visit-notes/domain';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getImageMetaData, Image } from 'react-native-compressor';

const OUTPUT_OPTIONS = {
  output: 'jpg',
  quality: PHOTO_JPEG_QUALITY,
  returnableOutputType: 'base64',
} as const;

/**
 * Returns the image at `sourceUri` as an upright base64 JPEG. Rejects when it cannot be decoded.
 *
 * Base64 input on iOS and base64 output on Android are the compressor's only code paths that
 * neither copy the EXIF data, GPS position included, nor return the original file when it is smaller.
 */
export function compressToJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  return Platform.OS === 'ios'
    ? compressOnIos(sourceUri, maxEdgePx)
    : compressOnAndroid(sourceUri, maxEdgePx);
}

async function compressOnAndroid(sourceUri: string, maxEdgePx: number): Promise<string> {
  const base64Lines = await Image.compress(sourceUri, {
    ...OUTPUT_OPTIONS,
    compressionMethod: 'auto',
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
  });
  return base64Lines.replaceAll('\n', '');
}

async function compressOnIos(sourceUri: string, maxEdgePx: number): Promise<string> {
  // On undecodable input, compress() raises an NSException that JavaScript cannot catch.
  const { ImageWidth, ImageHeight } = await getImageMetaData(sourceUri);
  if (!ImageWidth) throw new Error(`sourceUri is not an image: ${sourceUri}`);

  // `auto` leaks a graphics context, 12 MB per photo. `manual` scales to the exact size, even up.
  const edgePx = Math.min(maxEdgePx, Math.max(ImageWidth, ImageHeight));
  return Image.compress(await new File(sourceUri).base64(), {
    ...OUTPUT_OPTIONS,
    input: 'base64',
    compressionMethod: 'manual',
    maxWidth: edgePx,
    maxHeight: edgePx,
  });
}
