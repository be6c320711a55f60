import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getAddVisitLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';

export const AddVisitButton = observer(function AddVisitButton({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <Button
      icon={Plus}
      label={t(getAddVisitLabel(search.record.goal))}
      onPress={() => navigation.push(`/searches/${search.id}/visits/new`)}
    />
  );
});
