import { useLingui } from '@lingui/react/macro';
import {
  computePurchaseCosts,
  type Purchase,
  PURCHASE_COST_RATES,
} from '@property-visit-notes/domain';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { Breakdown } from './Breakdown';
import { DepartmentRateField } from './DepartmentRateField';
import { useValidationOnMount } from './useCalculator';
import type { Calculators } from './useCalculators';

export function FeesTool({ form, input, currency }: Calculators['fees']): ReactNode {
  const { t } = useLingui();
  const { formatLongDate, getCurrencySymbol } = useFormatters();
  const isNewBuild = useSelector(form.store, (state) => state.values.isNewBuild);
  const date = formatLongDate(PURCHASE_COST_RATES.checkedAt);
  useValidationOnMount(form);

  return (
    <>
      <form.AppField name="price">
        {(field) => (
          <field.NumberField
            label={t`Purchase price`}
            quantityType="amount"
            unit={getCurrencySymbol(currency)}
          />
        )}
      </form.AppField>
      <form.AppField name="isNewBuild">
        {(field) => (
          <field.SegmentedField
            label={t`Age of the home`}
            options={[
              { value: false, label: t`Existing home` },
              { value: true, label: t`New home` },
            ]}
          />
        )}
      </form.AppField>
      {!isNewBuild && (
        <form.AppField name="departmentRatePercent">
          {(field) => (
            <DepartmentRateField ratePercent={field.state.value} onChange={field.handleChange} />
          )}
        </form.AppField>
      )}
      {input && <FeesBreakdown purchase={input} currency={currency} />}
      <Text variant="caption" color="textSecondary">
        {t`An estimate for mainland France at the rates of ${date}, without agency or loan fees. Your notary gives the exact amount.`}
      </Text>
    </>
  );
}

function FeesBreakdown({
  purchase,
  currency,
}: {
  purchase: Purchase;
  currency: string;
}): ReactNode {
  const { t } = useLingui();
  const costs = computePurchaseCosts(purchase);
  return (
    <Breakdown
      items={[
        { label: t`Transfer tax`, amount: costs.transferTax },
        { label: t`Land registry`, amount: costs.registryFee },
        { label: t`Notary’s fee, with VAT`, amount: costs.notaryFee },
        { label: t`Expenses and formalities`, amount: costs.disbursements },
      ]}
      getTotals={(feeSum) => [
        { label: t`Total fees`, amount: feeSum },
        { label: t`Price with fees`, amount: purchase.price + feeSum },
      ]}
      currency={currency}
    />
  );
}
