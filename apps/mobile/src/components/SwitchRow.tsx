import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow title={title} subtitle={subtitle}>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onOverlay}
      />
    </ListRow>
  );
}
