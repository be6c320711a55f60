import { useLingui } from '@lingui/react/macro';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { Sheet, SheetButton } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { PhotoAddition } from './usePhotoAddition';

/** Explains a refused camera or gallery permission, and offers the other source. */
export function PhotoAccessSheet({ photoAddition }: { photoAddition: PhotoAddition }): ReactNode {
  const { t } = useLingui();
  const { externalApps } = useServices();
  const openSettings = useAsyncAction(() => externalApps.openAppSettings());
  const { deniedSource, dismissDenial, addPhotos } = photoAddition;
  const isCamera = deniedSource === 'camera';

  return (
    <Sheet
      isOpen={deniedSource !== null}
      onClose={dismissDenial}
      icon={isCamera ? CameraOff : ImageOff}
      title={isCamera ? t`Camera access is off` : t`Photo access is off`}
      description={
        isCamera
          ? t`Allow the camera in your phone’s settings to take photos during a visit. What you typed is kept.`
          : t`Allow photos in your phone’s settings to add them from your gallery. What you typed is kept.`
      }
    >
      <SheetButton label={t`Open settings`} onPress={openSettings.run} />
      <SheetButton
        variant="tonal"
        label={isCamera ? t`Choose from gallery` : t`Use the camera`}
        onPress={() => addPhotos(isCamera ? 'gallery' : 'camera')}
      />
    </Sheet>
  );
}
