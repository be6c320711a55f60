import { PHOTO_JPEG_QUALITY } from '@property-visit-notes/domain';

export interface CompressedImage {
  blob: Blob;
  width: number;
  height: number;
}

/** Re-encodes the image as an upright JPEG without metadata. Rejects when it cannot be decoded. */
export async function compressImage(uri: string, maxEdgePx: number): Promise<CompressedImage> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, maxEdgePx / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.round(image.naturalWidth * scale);
  const height = Math.round(image.naturalHeight * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { blob, width, height };
}
