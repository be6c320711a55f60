import { type Href, Stack } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface MissingScreenProps {
  title: string;
  description: string;
  exitLabel: string;
  exitHref: Href;
}

export function MissingScreen({
  title,
  description,
  exitLabel,
  exitHref,
}: MissingScreenProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen hasTopInset>
      <Stack.Screen options={{ title, headerShown: false }} />
      <EmptyState icon={SearchX} title={title} description={description}>
        <Button label={exitLabel} onPress={() => navigation.dismissTo(exitHref)} />
      </EmptyState>
    </Screen>
  );
}
