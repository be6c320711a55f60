import type { PhotoPicker, PhotoPickResult } from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  cameraResult: PhotoPickResult | Promise<PhotoPickResult> = {
    status: 'picked',
    uris: ['file:///camera.jpg'],
  };
  galleryResult: PhotoPickResult = { status: 'picked', uris: ['file:///gallery.jpg'] };
  pendingUris: string[] = [];

  async takePhoto() {
    return this.cameraResult;
  }

  async pickFromGallery() {
    return this.galleryResult;
  }

  async getPendingUris() {
    return this.pendingUris.splice(0);
  }
}
