import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  description?: string;
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorState({ title, description, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={title} description={description}>
      <Button label={t`Try again`} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
