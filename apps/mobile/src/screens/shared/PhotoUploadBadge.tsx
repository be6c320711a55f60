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
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Badge, Icon, Touchable } from '../../components';
import type { ImportedPhoto, LocalPhoto } from '../../database/localRecords';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const BADGES: Record<PhotoUploadState, { icon: LucideIcon; label: MessageDescriptor }> = {
  queued: { icon: Clock, label: msg({ message: 'Queued', context: 'photo upload' }) },
  uploading: { icon: CloudUpload, label: msg({ message: 'Uploading', context: 'photo upload' }) },
  done: { icon: Check, label: msg({ message: 'Uploaded', context: 'photo upload' }) },
  failed: { icon: RotateCw, label: msg({ message: 'Failed', context: 'photo upload' }) },
};

interface PhotoUploadBadgeProps {
  /** A draft's `ImportedPhoto` is queued until its visit is saved. */
  photo: LocalPhoto | ImportedPhoto;
  /** Shows an uploaded photo with an icon only, to leave a thumbnail visible. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing in local mode, or for another member's photo that has arrived. */
export const PhotoUploadBadge = observer(function PhotoUploadBadge({
  photo,
  isCompact = false,
  style,
}: PhotoUploadBadgeProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const { device, sync } = useStores();
  const save = useSave();
  const savedPhoto = 'uploadState' in photo ? photo : null;
  if (!device.isSignedIn) return null;
  if (savedPhoto?.uploadState === 'done' && savedPhoto.createdBy !== device.userId) return null;

  const { icon, label } = BADGES[savedPhoto?.uploadState ?? 'queued'];
  if (isCompact && savedPhoto?.uploadState === 'done') {
    return (
      <View
        accessible
        role="img"
        aria-label={t(label)}
        style={[styles.status, styles.iconBadge, style]}
      >
        <Icon icon={icon} size={13} color="onOverlay" />
      </View>
    );
  }
  if (savedPhoto?.uploadState !== 'failed') {
    return <Badge tone="overlay" icon={icon} label={t(label)} style={[styles.status, style]} />;
  }
  return (
    <Touchable
      aria-label={t`Upload failed. Retry`}
      onPress={() => save(() => sync.photos.retryUpload(savedPhoto))}
      style={[styles.retryButton, style]}
    >
      <Badge tone="error" icon={icon} label={t(label)} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  iconBadge: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.overlay },
  status: { pointerEvents: 'none' },
  retryButton: { alignItems: 'flex-start', justifyContent: 'flex-end' },
}));
