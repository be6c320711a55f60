import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton, Row } from '../../components';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button with a close button, on a modal screen. */
  onClose?: () => void;
  /** The header's trailing controls. */
  children?: ReactNode;
}

/** Configures the native header of the screen that renders it. */
export function ScreenHeader({ title, onClose, children }: ScreenHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <Stack.Screen
      options={{
        title,
        headerShown: true,
        headerLeft:
          onClose && ((): ReactNode => <IconButton icon={X} label={t`Close`} onPress={onClose} />),
        headerRight: children ? (): ReactNode => <Row gap="xs">{children}</Row> : undefined,
      }}
    />
  );
}
