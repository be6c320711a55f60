import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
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
      label={search.record.goal === 'sell' ? t`Add a comparable home` : t`Add visit`}
      onPress={() => navigation.push(`/searches/${search.id}/visits/new`)}
    />
  );
});
