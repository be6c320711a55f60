import type { Locator } from '@playwright/test';

const SAMPLE_PHOTO_PATH = 'apps/mobile/assets/illustrations/kitchen.jpg';

type Files = Parameters<Locator['setInputFiles']>[0];

/** Presses a Camera or Gallery `button`, and answers the file chooser with `files`. */
export async function choosePhotos(button: Locator, files: Files = SAMPLE_PHOTO_PATH) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}
