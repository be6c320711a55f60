import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner, Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CopyPrioritiesButton } from '../shared/CopyPrioritiesButton';
import { useMemberName } from '../shared/useMemberName';
import type { ScoredVisitProps } from './VisitProps';

export const NoPrioritiesBanner = observer(function NoPrioritiesBanner({
  search,
  profile,
}: Omit<ScoredVisitProps, 'visit'>): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const memberName = useMemberName(search)(profile.id);

  if (profile !== search.ownProfile) {
    return <Banner icon={Info} title={t`${memberName} has not set any priority yet`} />;
  }
  return (
    <Banner icon={Info} title={t`No scores without priorities`}>
      <Button
        isCompact
        label={t`Set my priorities`}
        onPress={() => navigation.dismissTo(`/searches/${search.id}?section=criteria`)}
      />
      <CopyPrioritiesButton search={search} />
    </Banner>
  );
});
