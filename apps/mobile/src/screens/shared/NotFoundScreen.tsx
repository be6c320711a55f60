import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { MissingScreen } from './MissingScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <MissingScreen
      title={t`Page not found`}
      description={t`This link may be incomplete or out of date.`}
      exitLabel={t`Back to my searches`}
      exitHref="/"
    />
  );
}
