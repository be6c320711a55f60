import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_VISIT } from '@property-visit-notes/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';

import { useToast } from '../../components';
import type { PhotoTarget } from '../../database/localRecords';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import type {
  PhotoAdditionFailure,
  PhotoAdditionResult,
  PhotoImportProgress,
  PhotoSource,
} from '../../stores/PhotoImporter';

export interface PhotoAddition {
  /** Does nothing while `isAdding`. */
  addPhotos: (source: PhotoSource) => void;
  isAdding: boolean;
  /** Null until the picker has returned, and again after the last import. */
  progress: PhotoImportProgress | null;
  /** The source whose permission was just refused, until `dismissDenial` is called. */
  deniedSource: PhotoSource | null;
  dismissDenial: () => void;
}

/**
 * Adds photos to `target` and reports each failure. Render a `PhotoAccessSheet` with the result.
 * `onAddingChange` is called with true before the picker opens, and with false after the last import.
 */
export function usePhotoAddition(
  target: PhotoTarget,
  onAddingChange?: (isAdding: boolean) => void,
): PhotoAddition {
  const { t } = useLingui();
  const { photoImporter } = useStores();
  const showToast = useToast();
  const [progress, setProgress] = useState<PhotoImportProgress | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  function describeFailure(failure: PhotoAdditionFailure, photoCount: number): string {
    switch (failure) {
      case 'unreadable':
        return t`${plural(photoCount, { one: '# photo could not be read.', other: '# photos could not be read.' })}`;
      case 'storageFull':
        return t`Your phone’s storage is full. Free some space to add photos.`;
      case 'limitReached':
        return t`A visit holds up to ${MAX_PHOTOS_PER_VISIT} photos. Remove one to add another.`;
    }
  }

  function reportFailures(failures: PhotoAdditionFailure[]): void {
    const messages = uniq(failures).map((failure) =>
      describeFailure(failure, failures.filter((other) => other === failure).length),
    );
    if (messages.length > 0) showToast(messages.join(' '));
  }

  function reportResult(result: PhotoAdditionResult, source: PhotoSource): void {
    if (result.status === 'picked') reportFailures(result.failures);
    if (result.status === 'limitReached') reportFailures(['limitReached']);
    if (result.status === 'denied') setDeniedSource(source);
    if (result.status === 'failed') {
      showToast(
        source === 'camera'
          ? t`The camera could not be opened.`
          : t`The gallery could not be opened.`,
      );
    }
  }

  const { run, isPending } = useAsyncAction(async (signal, source: PhotoSource) => {
    onAddingChange?.(true);
    try {
      const result = await photoImporter.addPhotos(target, source, setProgress);
      if (!signal.aborted) reportResult(result, source);
    } catch (error) {
      console.warn('Adding photos failed on the local database', error);
      reportFailures(['storageFull']);
    }
    setProgress(null);
    if (!signal.aborted) onAddingChange?.(false);
  });

  return {
    addPhotos: run,
    isAdding: isPending,
    progress,
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
  };
}
