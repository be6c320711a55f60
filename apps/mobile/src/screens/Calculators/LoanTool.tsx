import { useLingui } from '@lingui/react/macro';
import {
  computeLoanCosts,
  computeYearlySchedule,
  type InsuredLoan,
} from '@property-visit-notes/domain';
import type { ReactNode } from 'react';

import { useFormatters } from '../../i18n/formatters';
import { Breakdown } from './Breakdown';
import { LoanTermsFields } from './LoanTermsFields';
import { useValidationOnMount } from './useCalculator';
import type { Calculators } from './useCalculators';
import { YearlyChart } from './YearlyChart';
import { YearlyTable } from './YearlyTable';

export function LoanTool({ form, input, currency }: Calculators['loan']): ReactNode {
  const { t } = useLingui();
  const { getCurrencySymbol } = useFormatters();
  useValidationOnMount(form);

  return (
    <>
      <form.AppField name="principal">
        {(field) => (
          <field.NumberField
            label={t`Amount borrowed`}
            quantityType="amount"
            unit={getCurrencySymbol(currency)}
          />
        )}
      </form.AppField>
      <LoanTermsFields form={form} />
      {input && <LoanDetails loan={input} currency={currency} />}
    </>
  );
}

function LoanDetails({ loan, currency }: { loan: InsuredLoan; currency: string }): ReactNode {
  const { t } = useLingui();
  const schedule = computeYearlySchedule(loan);
  const { totalInterest, totalInsurance } = computeLoanCosts(loan);
  const insuranceItems =
    totalInsurance > 0 ? [{ label: t`Total insurance`, amount: totalInsurance }] : [];

  return (
    <>
      <YearlyChart schedule={schedule} currency={currency} />
      <Breakdown
        items={[
          { label: t`Capital`, amount: loan.principal },
          { label: t`Total interest`, amount: totalInterest },
          ...insuranceItems,
        ]}
        getTotals={(amount) => [{ label: t`Total repaid`, amount }]}
        currency={currency}
      />
      <YearlyTable schedule={schedule} currency={currency} />
    </>
  );
}
