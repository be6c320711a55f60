import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackScreenOptions } from '../../../theme';

export const unstable_settings = { anchor: 'index' };

export default function SearchesTabLayout(): ReactNode {
  const { t } = useLingui();
  const screenOptions = useStackScreenOptions();
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="index" options={{ title: t`Searches`, headerShown: false }} />
      <Stack.Screen name="searches/[searchId]" />
    </Stack>
  );
}
