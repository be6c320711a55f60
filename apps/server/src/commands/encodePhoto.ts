import { MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY } from '@property-visit-notes/domain';
import sharp from 'sharp';

import { ApiError } from '../ApiError';
import type { PhotoSize } from './storageKeys';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_OPTIONS = { quality: PHOTO_JPEG_QUALITY * 100 };
/** Covers a full-width visit card at twice the point size. */
const THUMBNAIL_EDGE_PX = 720;

function rejectInvalidJpeg(): never {
  throw new ApiError('validation_failed', 'body must be a complete JPEG image');
}

/** Decodes an upload and encodes it again, upright and without EXIF or any other metadata. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  // Checked first, so that an upload never reaches sharp's decoders of other formats.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) rejectInvalidJpeg();

  const image = sharp(upload, { autoOrient: true });
  const { width, height } = await image.metadata().catch(rejectInvalidJpeg);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new ApiError(
      'validation_failed',
      `the long edge must be at most ${MAX_PHOTO_EDGE_PX} px, received ${width}x${height}`,
    );
  }

  const thumbnailImage = image
    .clone()
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true });
  return {
    full: await image.jpeg(JPEG_OPTIONS).toBuffer().catch(rejectInvalidJpeg),
    thumbnail: await thumbnailImage.jpeg(JPEG_OPTIONS).toBuffer().catch(rejectInvalidJpeg),
  };
}
