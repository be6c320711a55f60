import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, IconButton } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import { useRelativeNames } from '../shared/useRelativeNames';
import { getActionLabels } from './getActionLabels';
import type { VisitProps } from './VisitProps';

export const DeleteVisitButton = observer(function DeleteVisitButton({
  search,
  visit,
}: VisitProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const save = useSave();
  const relativeNames = useRelativeNames(search);
  const [isConfirming, setIsConfirming] = useState(false);
  const labels = getActionLabels(search.record.goal);

  function deleteVisit(): void {
    if (save(() => search.visits.deleteVisit(visit.id))) navigation.goBack();
  }

  return (
    <>
      <IconButton
        variant="overPhoto"
        icon={Trash}
        label={t(labels.delete)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Trash}
        title={t(labels.confirmDeletion)}
        description={
          search.members.isShared
            ? t`Its photos, notes and ratings will be deleted, also for ${relativeNames}. This can’t be undone.`
            : t`Its photos, notes and ratings will be deleted. This can’t be undone.`
        }
        confirmLabel={t`Delete`}
        onConfirm={deleteVisit}
      />
    </>
  );
});
