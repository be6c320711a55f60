import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useFormatters } from '../../i18n/formatters';
import { useValidationOnMount } from './useCalculator';
import type { Calculators } from './useCalculators';

export function YieldTool({ form, currency }: Calculators['yield']): ReactNode {
  const { t } = useLingui();
  const unit = useFormatters().getCurrencySymbol(currency);
  useValidationOnMount(form);

  return (
    <>
      <form.AppField name="price">
        {(field) => (
          <field.NumberField label={t`Purchase price`} quantityType="amount" unit={unit} />
        )}
      </form.AppField>
      <form.AppField name="rent">
        {(field) => (
          <field.NumberField label={t`Rent without charges`} quantityType="amount" unit={unit} />
        )}
      </form.AppField>
      <form.AppField name="rentPeriod">
        {(field) => (
          <field.SegmentedField
            label={t`Rent period`}
            options={[
              { value: 'month', label: t`Per month` },
              { value: 'year', label: t`Per year` },
            ]}
          />
        )}
      </form.AppField>
      <form.AppField name="annualCosts">
        {(field) => (
          <field.NumberField
            label={t`Yearly costs (optional)`}
            hint={t`Add up property tax, charges, insurance and upkeep to see the net yield, before income tax.`}
            quantityType="amount"
            unit={unit}
          />
        )}
      </form.AppField>
    </>
  );
}
