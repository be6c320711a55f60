import { useLingui } from '@lingui/react/macro';
import { computeMaxMonthlyPayment } from '@property-visit-notes/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner, Columns, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { LoanTermsFields } from './LoanTermsFields';
import { useValidationOnMount } from './useCalculator';
import type { Calculators } from './useCalculators';

export function CapacityTool({ form, input, currency }: Calculators['capacity']): ReactNode {
  const { t } = useLingui();
  const unit = useFormatters().getCurrencySymbol(currency);
  useValidationOnMount(form);

  return (
    <>
      <Columns>
        <form.AppField name="monthlyIncome">
          {(field) => (
            <field.NumberField label={t`Monthly income`} quantityType="amount" unit={unit} />
          )}
        </form.AppField>
        <form.AppField name="monthlyDebts">
          {(field) => (
            <field.NumberField label={t`Monthly debts`} quantityType="amount" unit={unit} />
          )}
        </form.AppField>
      </Columns>
      {input && computeMaxMonthlyPayment(input) === 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t`Your debts already use up 35% of your income`}
          description={t`Paying off a loan could make room for a new one.`}
        />
      )}
      <LoanTermsFields form={form} />
      <Text variant="caption" color="textSecondary">
        {t`French lenders normally keep all your loan payments, insurance included, within 35% of your income, over 25 years at most.`}
      </Text>
    </>
  );
}
