import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button, ErrorState, Screen } from '../../components';

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  onRetry: () => void;
  onGoBack?: () => void;
}

export function RecoveryScreen({ cause, onRetry, onGoBack }: RecoveryScreenProps): ReactNode {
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
      <ErrorState {...textsByCause[cause]} onRetry={onRetry}>
        {onGoBack ? <Button variant="text" label={t`Go back`} onPress={onGoBack} /> : null}
      </ErrorState>
    </Screen>
  );
}
