import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '../../components';

const BACK_ICON = Platform.select({ ios: ChevronLeft, default: ArrowLeft });

/** A native header with only a back button, which closes the screen unless `onBack` is given. */
export function StepHeader({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Stack.Screen
      options={{
        title: '',
        headerShown: true,
        gestureEnabled: !onBack,
        headerLeft:
          onBack &&
          ((): ReactNode => <IconButton icon={BACK_ICON} label={t`Back`} onPress={onBack} />),
      }}
    />
  );
}
