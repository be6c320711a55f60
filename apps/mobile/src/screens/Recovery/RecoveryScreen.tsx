import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ErrorState, Screen } from '../../components';

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useLingui();
  const textsByCause = {
    database: {
      title: t`Your notebook didn’t open`,
      description: t`Nothing was deleted. Check that your phone has some free storage, then try again.`,
    },
    render: {
      title: t`Something went wrong`,
      description: t`This screen couldn’t be shown. Everything you saved is still on your phone.`,
    },
  };
  return (
    <Screen hasTopInset>
      <ErrorState {...textsByCause[cause]} onRetry={onRetry} />
    </Screen>
  );
}
