import { File, Paths } from 'expo-file-system';

import { ExpoPhotoFiles } from '../../src/adapters/ExpoPhotoFiles';
import type { PhotoImportResult } from '../../src/services/PhotoFiles';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** Also imports the `data:` URIs that `InMemoryPhotoStore` downloads; the compressor reads only files. */
export class DemoPhotoFiles extends ExpoPhotoFiles {
  override async importPhoto(
    sourceUri: string,
    destinationPath: string,
  ): Promise<PhotoImportResult> {
    if (!sourceUri.startsWith(DATA_URI_PREFIX))
      return super.importPhoto(sourceUri, destinationPath);

    const sourceFile = new File(Paths.cache, destinationPath);
    await sourceFile.write(sourceUri.slice(DATA_URI_PREFIX.length), { encoding: 'base64' });
    return super.importPhoto(sourceFile.uri, destinationPath);
  }
}
