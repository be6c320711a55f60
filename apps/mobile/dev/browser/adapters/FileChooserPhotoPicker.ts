import type { PhotoPicker, PhotoPickResult } from '../../../src/services/PhotoPicker';

function openFileChooser({ multiple }: { multiple: boolean }): Promise<PhotoPickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = multiple;

  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const uris = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
      resolve({ status: 'picked', uris });
    });
    input.click();
  });
}

/** Both the camera and the gallery open the browser's file chooser. */
export class FileChooserPhotoPicker implements PhotoPicker {
  constructor(private readonly options: { isCameraDenied: boolean }) {}

  async takePhoto(): Promise<PhotoPickResult> {
    if (this.options.isCameraDenied) return { status: 'denied' };
    return openFileChooser({ multiple: false });
  }

  pickFromGallery(maxCount: number): Promise<PhotoPickResult> {
    return openFileChooser({ multiple: maxCount > 1 });
  }

  async getPendingUris(): Promise<string[]> {
    return [];
  }
}
