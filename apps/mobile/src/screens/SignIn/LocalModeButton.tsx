import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { resetToSearches } from './resetToSearches';

export function LocalModeButton(): ReactNode {
  const { t } = useLingui();
  const { device } = useStores();
  const navigation = useAppNavigation();
  const router = useRouter();
  const save = useSave();

  function continueInLocalMode(): void {
    if (!device.needsWelcome) navigation.goBack();
    else if (save(() => device.updateState({ hasChosenLocalMode: true }))) resetToSearches(router);
  }

  return (
    <Button variant="tonal" label={t`Continue without an account`} onPress={continueInLocalMode} />
  );
}
