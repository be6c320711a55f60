import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type LoanTermsFormValues,
  MONTHS_PER_YEAR,
  parseNumber,
} from '@property-visit-notes/domain';
import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Chip, ChipRow, Columns, type SchemaForm } from '../../components';

const USUAL_YEAR_COUNTS = [10, 15, 20, 25];

/** The fields that the loan and capacity tools share. */
export function LoanTermsFields<Values extends LoanTermsFormValues>({
  form,
}: {
  form: SchemaForm<Values>;
}): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Columns>
        <form.AppField name="annualRatePercent">
          {(field) => <field.NumberField label={t`Annual rate`} quantityType="percent" unit="%" />}
        </form.AppField>
        <form.AppField name="monthCount">
          {(field) => (
            <field.NumberField label={t`Duration`} quantityType="integer" unit={t`months`} />
          )}
        </form.AppField>
      </Columns>
      <form.Subscribe selector={(state) => state.values.monthCount}>
        {(monthCountText) => (
          <DurationChips
            monthCount={parseNumber(monthCountText, 'integer')}
            onChange={(monthCount) => setMonthCount(form, monthCount)}
          />
        )}
      </form.Subscribe>
      <form.AppField name="insuranceRatePercent">
        {(field) => (
          <field.NumberField
            label={t`Borrower insurance (optional)`}
            quantityType="percent"
            unit={t`% a year`}
          />
        )}
      </form.AppField>
    </>
  );
}

// TypeScript cannot resolve a field's value type while the form's values are a type parameter.
function setMonthCount(form: AnyFormApi, monthCount: number): void {
  form.setFieldValue('monthCount', String(monthCount));
}

interface DurationChipsProps {
  monthCount: number | null;
  onChange: (monthCount: number) => void;
}

function DurationChips({ monthCount, onChange }: DurationChipsProps): ReactNode {
  const { t } = useLingui();
  return (
    <ChipRow label={t`Usual terms`}>
      {USUAL_YEAR_COUNTS.map((yearCount) => (
        <Chip
          key={yearCount}
          label={t`${plural(yearCount, { one: '# year', other: '# years' })}`}
          isSelected={monthCount === yearCount * MONTHS_PER_YEAR}
          onPress={() => onChange(yearCount * MONTHS_PER_YEAR)}
        />
      ))}
    </ChipRow>
  );
}
