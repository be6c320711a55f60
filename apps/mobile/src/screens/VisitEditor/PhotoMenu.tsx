import { useLingui } from '@lingui/react/macro';
import ImageUp from 'lucide-react-native/icons/image-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MenuItem, MenuSheet } from '../../components';
import type { ImportedPhoto, LocalPhoto } from '../../database/localRecords';
import type { SearchStore } from '../../stores/SearchStore';
import { RADIUS, SPACING } from '../../theme';
import { VisitPhoto } from '../shared/VisitPhoto';

interface PhotoMenuProps {
  search: SearchStore;
  /** The menu is open while this is defined. */
  photo: LocalPhoto | ImportedPhoto | undefined;
  isCover: boolean;
  onClose: () => void;
  onSetCover: (photoId: string) => void;
  onRemove: (photoId: string) => void;
}

export function PhotoMenu({
  search,
  photo,
  isCover,
  onClose,
  onSetCover,
  onRemove,
}: PhotoMenuProps): ReactNode {
  const { t } = useLingui();
  const canRemove =
    photo !== undefined && (!('createdBy' in photo) || search.canManageRecord(photo));

  return (
    <MenuSheet
      isOpen={photo !== undefined}
      onClose={onClose}
      title={isCover ? t`Cover photo` : t`Photo`}
    >
      <VisitPhoto photo={photo} style={styles.preview} />
      {photo && !isCover && (
        <MenuItem icon={ImageUp} label={t`Use as cover`} onPress={() => onSetCover(photo.id)} />
      )}
      {canRemove && (
        <MenuItem
          isDestructive
          icon={Trash}
          label={t`Remove photo`}
          onPress={() => onRemove(photo.id)}
        />
      )}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 3 / 2, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
