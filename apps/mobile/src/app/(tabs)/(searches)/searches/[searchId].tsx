import { Stack, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../../../../hooks/useStores';

export default observer(function TemporaryRoute(): ReactNode {
  const { searchId } = useLocalSearchParams<{ searchId: string }>();
  const search = useStores().notebook.getSearch(searchId);
  return <Stack.Screen options={{ title: search?.record.title ?? '' }} />;
});
