import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { IconButton } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DeleteVisitButton } from './DeleteVisitButton';
import { getActionLabels } from './getActionLabels';
import { ShareButton } from './ShareButton';
import type { ScoredVisitProps } from './VisitProps';

export const VisitActions = observer(function VisitActions({
  search,
  visit,
  profile,
}: ScoredVisitProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <>
      <ShareButton search={search} visit={visit} profile={profile} />
      <IconButton
        variant="overPhoto"
        icon={Pencil}
        label={t(getActionLabels(search.record.goal).edit)}
        onPress={() => navigation.push(`/searches/${search.id}/visits/${visit.id}/edit`)}
      />
      {search.canManageRecord(visit) && <DeleteVisitButton search={search} visit={visit} />}
    </>
  );
});
