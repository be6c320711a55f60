import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PhotoUploadState } from '@property-visit-notes/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Badge, Touchable } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';

const BADGES: Record<PhotoUploadState, { icon: LucideIcon; label: MessageDescriptor }> = {
  queued: { icon: Clock, label: msg({ message: 'Queued', context: 'photo upload' }) },
  uploading: { icon: CloudUpload, label: msg({ message: 'Uploading', context: 'photo upload' }) },
  done: { icon: Check, label: msg({ message: 'Uploaded', context: 'photo upload' }) },
  failed: { icon: RotateCw, label: msg({ message: 'Failed', context: 'photo upload' }) },
};

interface PhotoUploadBadgeProps {
  photo: LocalPhoto;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing in local mode, or for another member's photo that has arrived. */
export const PhotoUploadBadge = observer(function PhotoUploadBadge({
  photo,
  style,
}: PhotoUploadBadgeProps): ReactNode {
  const { t } = useLingui();
  const { device, sync } = useStores();
  const save = useSave();
  const { uploadState, createdBy } = photo;
  if (!device.isSignedIn || (uploadState === 'done' && createdBy !== device.userId)) return null;

  const { icon, label } = BADGES[uploadState];
  if (uploadState !== 'failed') {
    return <Badge tone="overlay" icon={icon} label={t(label)} style={[styles.status, style]} />;
  }
  return (
    <Touchable
      aria-label={t`Upload failed. Retry`}
      onPress={() => save(() => sync.photos.retryUpload(photo))}
      style={[styles.retryButton, style]}
    >
      <Badge tone="error" icon={icon} label={t(label)} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  status: { pointerEvents: 'none' },
  retryButton: { alignItems: 'flex-start', justifyContent: 'flex-end' },
});
