import { useLingui } from '@lingui/react/macro';
import { MAX_OWNED_SEARCHES } from '@property-visit-notes/domain';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useState } from 'react';

import { Button, EmptyState, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { ScreenHeader } from '../shared/ScreenHeader';
import { SearchEditor } from './SearchEditor';

export function NewSearchScreen(): ReactNode {
  const { t } = useLingui();
  const { notebook } = useStores();
  const navigation = useAppNavigation();
  // Read once, so that creating the last allowed search does not show the limit while closing.
  const [isLimitReached] = useState(() => notebook.isFull);
  if (!isLimitReached) return <SearchEditor />;

  return (
    <Screen>
      <ScreenHeader title={t`New search`} onClose={navigation.goBack} />
      <EmptyState
        icon={Archive}
        tone="warning"
        title={t`You already have ${MAX_OWNED_SEARCHES} searches`}
        description={t`That is the limit. Delete one you no longer need to start another.`}
      >
        <Button label={t`Back to my searches`} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
