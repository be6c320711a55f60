import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getAddVisitLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';

export const AddFirstVisitButton = observer(function AddFirstVisitButton({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const router = useRouter();
  const navigation = useAppNavigation();
  const { goal } = search.record;

  function addVisit(): void {
    // The user then comes back to the list, where the next visit is added.
    router.setParams({ section: 'visits' });
    navigation.push(`/searches/${search.id}/visits/new`);
  }

  return (
    <Button
      icon={Plus}
      label={goal === 'sell' ? t(getAddVisitLabel(goal)) : t`Add my first visit`}
      onPress={addVisit}
    />
  );
});
