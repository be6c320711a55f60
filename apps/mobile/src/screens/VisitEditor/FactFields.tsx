import { useLingui } from '@lingui/react/macro';
import {
  LISTING_TYPES,
  MAX_BEDROOMS,
  MAX_FLOOR,
  MAX_ROOMS,
  MIN_FLOOR,
  MIN_ROOMS,
} from '@property-visit-notes/domain';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns, ListingMark } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { LISTING_TYPE_LABELS } from '../../i18n/labels';
import { SPACING } from '../../theme';
import { type FieldGroupProps, isFromListing } from './VisitForm';

export function FactFields({
  form,
  listingValues,
  currency,
}: FieldGroupProps & { currency: string }): ReactNode {
  const { t } = useLingui();
  const { getCurrencySymbol } = useFormatters();
  const isRental = useSelector(form.store, ({ values }) => values.listingType === 'rent');
  const listingTypeOptions = LISTING_TYPES.map((value) => ({
    value,
    label: t(LISTING_TYPE_LABELS[value]),
  }));
  const steppers = [
    { name: 'floor', label: t`Floor`, min: MIN_FLOOR, max: MAX_FLOOR },
    { name: 'rooms', label: t`Rooms`, min: MIN_ROOMS, max: MAX_ROOMS },
    { name: 'bedrooms', label: t`Bedrooms`, min: 0, max: MAX_BEDROOMS },
  ] as const;

  return (
    <>
      <form.AppField name="addressLabel">
        {(field) => (
          <field.TextField
            label={t`Address or name`}
            autoCorrect={false}
            returnKeyType="next"
            isFromListing={isFromListing(field, listingValues)}
          />
        )}
      </form.AppField>
      <form.AppField name="listingType">
        {(field) => (
          <View style={styles.listingType}>
            <field.SegmentedField label={t`Listing type`} options={listingTypeOptions} />
            {isFromListing(field, listingValues) && <ListingMark />}
          </View>
        )}
      </form.AppField>
      <Columns>
        <form.AppField name="price">
          {(field) => (
            <field.NumberField
              label={isRental ? t`Monthly rent` : t`Price`}
              quantityType="amount"
              unit={getCurrencySymbol(currency)}
              returnKeyType="next"
              isFromListing={isFromListing(field, listingValues)}
            />
          )}
        </form.AppField>
        <form.AppField name="areaM2">
          {(field) => (
            <field.NumberField
              label={t`Area`}
              quantityType="area"
              unit="m²"
              returnKeyType="next"
              isFromListing={isFromListing(field, listingValues)}
            />
          )}
        </form.AppField>
      </Columns>
      <Columns>
        {steppers.map(({ name, ...stepperProps }) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.StepperField
                {...stepperProps}
                returnKeyType="next"
                isFromListing={isFromListing(field, listingValues)}
              />
            )}
          </form.AppField>
        ))}
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ listingType: { gap: SPACING.xs } });
