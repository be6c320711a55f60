import type { ReactNode } from 'react';

import { Photo, type PhotoProps } from '../../components';
import { useServices } from '../../hooks/useServices';

interface VisitPhotoProps extends Omit<PhotoProps, 'source'> {
  /** A `LocalPhoto` or a draft's `ImportedPhoto`. Undefined shows the placeholder. */
  photo: { localUri: string | null; thumbnailUri?: string | null } | undefined;
}

/** Shows the best file that is on this phone: the full photo, or else its thumbnail. */
export function VisitPhoto({ photo, ...photoProps }: VisitPhotoProps): ReactNode {
  const { photoFiles } = useServices();
  const path = photo?.localUri ?? photo?.thumbnailUri;
  const source = path ? { uri: photoFiles.getUri(path), cacheKey: path } : null;
  return <Photo source={source} {...photoProps} />;
}
