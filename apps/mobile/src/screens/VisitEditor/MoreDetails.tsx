import { useLingui } from '@lingui/react/macro';
import { useSelector } from '@tanstack/react-form';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';
import { CostFields } from './CostFields';
import { EnergyClassField } from './EnergyClassField';
import { type FieldGroupProps, isFromListing } from './VisitForm';

const DETAIL_FIELDS = [
  'listingUrl',
  'energyClass',
  'monthlyCharges',
  'areChargesIncluded',
  'annualPropertyTax',
  'renovationCost',
] as const;

/** Open while one of its fields has an error, and by default when one has a value. */
export function MoreDetails(props: FieldGroupProps & { currency: string }): ReactNode {
  const { form, listingValues } = props;
  const { t } = useLingui();
  const hasValue = useSelector(form.store, ({ values, fieldMeta }) =>
    DETAIL_FIELDS.some((name) => values[name] || fieldMeta[name]?.isDirty),
  );
  const hasError = useSelector(form.store, ({ fieldMeta }) =>
    DETAIL_FIELDS.some((name) => fieldMeta[name]?.isValid === false),
  );
  const [isOpenOverride, setIsOpenOverride] = useState<boolean | null>(null);
  if (hasError && !isOpenOverride) setIsOpenOverride(true);
  const isOpen = isOpenOverride ?? hasValue;

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpenOverride(!isOpen)}
        style={styles.toggle}
      >
        <View style={styles.texts}>
          <Text variant="heading">{t`More details`}</Text>
          <Text
            variant="caption"
            color="textSecondary"
          >{t`Listing link, energy class and costs`}</Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="primary" />
      </Touchable>
      {isOpen && (
        <>
          <form.AppField name="listingUrl">
            {(field) => (
              <field.TextField
                label={t`Listing link`}
                format="url"
                isFromListing={isFromListing(field, listingValues)}
              />
            )}
          </form.AppField>
          <form.AppField name="energyClass">
            {(field) => (
              <EnergyClassField
                value={field.state.value}
                onChange={field.handleChange}
                isFromListing={isFromListing(field, listingValues)}
              />
            )}
          </form.AppField>
          <CostFields {...props} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
});
