import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';
import { useMemberName } from '../shared/useMemberName';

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
  const { formatList } = useFormatters();
  const save = useSave();
  const getMemberName = useMemberName(search);
  const { title } = search.record;
  const relativeNames = formatList(
    search.members.active
      .filter(({ userId }) => userId !== search.ownProfile.id)
      .map(({ userId }) => getMemberName(userId)),
  );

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
