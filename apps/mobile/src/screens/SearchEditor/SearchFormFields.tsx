import { useLingui } from '@lingui/react/macro';
import { SEARCH_GOALS, type SearchFormValues, type SearchGoal } from '@property-visit-notes/domain';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Columns,
  Illustration,
  type IllustrationName,
  type SchemaForm,
  Text,
} from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { GOAL_LABELS } from '../../i18n/labels';
import { RADIUS } from '../../theme';
import { SectionHeading } from '../shared/SectionHeading';
import { CurrencyField } from './CurrencyField';
import { LABELS_BY_GOAL } from './goalLabels';

const ILLUSTRATIONS: Record<SearchGoal, IllustrationName> = {
  buy: 'livingRoomGreen',
  rent: 'facade',
  sell: 'house',
};
/** Fits a seven-digit amount beside its unit. */
const MIN_NUMBER_FIELD_WIDTH = 150;

export function SearchFormFields({ form }: { form: SchemaForm<SearchFormValues> }): ReactNode {
  const { t } = useLingui();
  const { getCurrencySymbol } = useFormatters();
  const goal = useSelector(form.store, ({ values }) => values.goal);
  const currencySymbol = useSelector(form.store, ({ values }) =>
    getCurrencySymbol(values.currency),
  );
  const hasSuggestedTitle = useSelector(form.store, ({ values }) =>
    Object.values(LABELS_BY_GOAL).some(({ suggestedTitle }) => t(suggestedTitle) === values.title),
  );
  const labels = LABELS_BY_GOAL[goal];

  function updateSuggestedTitle(newGoal: SearchGoal): void {
    if (hasSuggestedTitle) form.setFieldValue('title', t(LABELS_BY_GOAL[newGoal].suggestedTitle));
  }

  return (
    <>
      <Illustration name={ILLUSTRATIONS[goal]} style={styles.illustration} />
      <form.AppField
        name="goal"
        listeners={{ onChange: ({ value }) => updateSuggestedTitle(value) }}
      >
        {(field) => (
          <field.SegmentedField
            label={t`Goal`}
            options={SEARCH_GOALS.map((value) => ({ value, label: t(GOAL_LABELS[value]) }))}
          />
        )}
      </form.AppField>
      <form.AppField name="title">
        {(field) => (
          <field.TextField
            label={t`Title`}
            selectTextOnFocus={hasSuggestedTitle}
            returnKeyType="next"
          />
        )}
      </form.AppField>

      <View>
        <SectionHeading title={t`Optional details`} />
        <Text variant="caption" color="textSecondary">
          {t(labels.explanation)}
        </Text>
      </View>
      <form.AppField name="city">
        {(field) => (
          <field.TextField
            label={t`City`}
            autoCapitalize="words"
            textContentType="addressCity"
            returnKeyType="next"
          />
        )}
      </form.AppField>
      <Columns minColumnWidth={MIN_NUMBER_FIELD_WIDTH}>
        <form.AppField name="budget">
          {(field) => (
            <field.NumberField
              label={t(labels.budget)}
              quantityType="amount"
              unit={goal === 'rent' ? t`${currencySymbol}/month` : currencySymbol}
              returnKeyType="next"
            />
          )}
        </form.AppField>
        <form.AppField name="targetArea">
          {(field) => (
            <field.NumberField label={t(labels.targetArea)} quantityType="area" unit="m²" />
          )}
        </form.AppField>
      </Columns>
      <form.AppField name="currency">
        {(field) => <CurrencyField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 132, borderRadius: RADIUS.card },
});
