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
      {/* The header is emptied, not hidden: on iOS, hiding a modal's header remounts its screen. */}
      <Stack.Screen options={{ title: '', headerRight: undefined }} />
      <EmptyState icon={SearchX} title={title} description={description}>
        <Button label={exitLabel} onPress={() => navigation.dismissTo(exitHref)} />
      </EmptyState>
    </Screen>
  );
}
