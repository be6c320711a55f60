import { useLingui } from '@lingui/react/macro';
import { computeOverBudgetAmount, type Visit } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Badge } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';

interface OverBudgetBadgeProps {
  search: SearchStore;
  visit: Visit;
}

export const OverBudgetBadge = observer(function OverBudgetBadge({
  search: { record },
  visit,
}: OverBudgetBadgeProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const overBudgetAmount = computeOverBudgetAmount(visit, record);
  if (overBudgetAmount === null) return null;

  // Rounded up, so that an excess of a few cents does not read as 0.
  const amount = formatMoney(Math.ceil(overBudgetAmount), record.currency);
  return <Badge tone="warning" label={t`${amount} over budget`} />;
});
