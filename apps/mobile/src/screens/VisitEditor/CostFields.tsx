import { useLingui } from '@lingui/react/macro';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Columns, ListGroup, SwitchRow } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { type FieldGroupProps, isFromListing } from './VisitForm';

export function CostFields({
  form,
  listingValues,
  currency,
}: FieldGroupProps & { currency: string }): ReactNode {
  const { t } = useLingui();
  const currencySymbol = useFormatters().getCurrencySymbol(currency);
  const isRental = useSelector(form.store, ({ values }) => values.listingType === 'rent');
  // A rental keeps showing a buyer's costs that were already typed, so that they can be corrected.
  const hasBuyerCosts = useSelector(
    form.store,
    ({ values }) => values.annualPropertyTax !== '' || values.renovationCost !== '',
  );

  return (
    <>
      <form.AppField name="monthlyCharges">
        {(field) => (
          <field.NumberField
            label={t`Charges`}
            quantityType="amount"
            unit={t`${currencySymbol}/month`}
            isFromListing={isFromListing(field, listingValues)}
          />
        )}
      </form.AppField>
      {isRental && (
        <form.AppField name="areChargesIncluded">
          {(field) => (
            <ListGroup>
              <SwitchRow
                title={t`The rent includes the charges`}
                subtitle={isFromListing(field, listingValues) ? t`From listing` : undefined}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </ListGroup>
          )}
        </form.AppField>
      )}
      {(!isRental || hasBuyerCosts) && (
        <Columns>
          <form.AppField name="annualPropertyTax">
            {(field) => (
              <field.NumberField
                label={t`Property tax`}
                quantityType="amount"
                unit={t`${currencySymbol}/year`}
                returnKeyType="next"
              />
            )}
          </form.AppField>
          <form.AppField name="renovationCost">
            {(field) => (
              <field.NumberField label={t`Works`} quantityType="amount" unit={currencySymbol} />
            )}
          </form.AppField>
        </Columns>
      )}
    </>
  );
}
