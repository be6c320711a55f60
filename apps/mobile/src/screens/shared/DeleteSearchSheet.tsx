import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { useRelativeNames } from './useRelativeNames';

interface DeleteSearchSheetProps {
  search: SearchStore;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export const DeleteSearchSheet = observer(function DeleteSearchSheet({
  search,
  onDeleted,
  ...sheetProps
}: DeleteSearchSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const { title } = search.record;
  const relativeNames = useRelativeNames(search);

  return (
    <ConfirmSheet
      {...sheetProps}
      icon={Trash}
      title={t`Delete “${title}”?`}
      description={
        search.members.isShared
          ? t`Its visits, photos and ratings will be deleted, also for ${relativeNames}. This can’t be undone.`
          : t`Its visits, photos and ratings will be deleted. This can’t be undone.`
      }
      confirmLabel={t`Delete`}
      onConfirm={() => save(() => search.deleteSearch()) && onDeleted()}
    />
  );
});
