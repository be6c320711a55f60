import { useLingui } from '@lingui/react/macro';
import {
  DEFAULT_CURRENCY,
  type Search,
  type SearchFields,
  searchFormSchema,
  type SearchFormValues,
} from '@property-visit-notes/domain';
import { useSelector } from '@tanstack/react-form';
import { isEqual, pickBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import {
  Button,
  type SchemaForm,
  Screen,
  Sheet,
  SheetButton,
  useSchemaForm,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';
import { INITIAL_CRITERION_NAMES } from '../Criteria/criterionSuggestions';
import { DeleteSearchSheet } from '../shared/DeleteSearchSheet';
import { ScreenHeader } from '../shared/ScreenHeader';
import { LABELS_BY_GOAL } from './goalLabels';
import { SearchFormFields } from './SearchFormFields';

/** Edits `search`, or creates a search without it. */
export function SearchEditor({ search }: { search?: SearchStore }): ReactNode {
  const { t } = useLingui();
  const { notebook } = useStores();
  const navigation = useAppNavigation();
  const save = useSave();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const initialValues = useInitialValues(search?.record);
  const form: SchemaForm<SearchFormValues> = useSchemaForm({
    schema: searchFormSchema,
    defaultValues: initialValues,
    onSubmit: (fields) =>
      save(() => (search ? updateSearch(search, fields) : createSearch(fields))),
  });
  const hasChanges = useSelector(form.store, ({ values }) => !isEqual(values, initialValues));
  const { isConfirming, cancelDiscard, confirmDiscard, disableGuard } = useDiscardGuard(hasChanges);

  function createSearch(fields: SearchFields): void {
    const criterionNames = INITIAL_CRITERION_NAMES.map((name) => t(name));
    const searchId = notebook.createSearch(fields, criterionNames);
    disableGuard();
    navigation.dismissTo(`/searches/${searchId}?section=criteria`);
  }

  // An untouched field is left out: another phone may have changed it since the editor opened.
  function updateSearch(editedSearch: SearchStore, fields: SearchFields): void {
    const { values } = form.state;
    editedSearch.updateSearch(
      pickBy(fields, (_value, field) => values[field] !== initialValues[field]),
    );
    disableGuard();
    navigation.goBack();
  }

  function returnToSearches(): void {
    disableGuard();
    navigation.dismissTo('/');
  }

  return (
    <Screen
      bottomBar={
        <form.AppForm>
          <form.SubmitButton label={search ? t`Save` : t`Create search`} />
        </form.AppForm>
      }
    >
      <ScreenHeader title={search ? t`Edit search` : t`New search`} onClose={navigation.goBack} />
      <SearchFormFields form={form} />
      {search && (
        <>
          <Button
            variant="destructiveText"
            icon={Trash}
            label={t`Delete search`}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
          <DeleteSearchSheet
            search={search}
            isOpen={isDeleteSheetOpen}
            onClose={() => setIsDeleteSheetOpen(false)}
            onDeleted={returnToSearches}
          />
        </>
      )}
      <Sheet
        isOpen={isConfirming}
        onClose={cancelDiscard}
        title={search ? t`Discard your changes?` : t`Discard this search?`}
        description={t`What you entered has not been saved.`}
      >
        <SheetButton label={t`Keep editing`} />
        <SheetButton variant="destructiveText" label={t`Discard`} onPress={confirmDiscard} />
      </Sheet>
    </Screen>
  );
}

/** Returns the form's values when the editor opened; a later change of `record` does not alter them. */
function useInitialValues(record: Search | undefined): SearchFormValues {
  const { t } = useLingui();
  const { formatEditableNumber } = useFormatters();
  const { deviceLocale } = useServices();
  const [initialValues] = useState<SearchFormValues>(() => ({
    goal: record?.goal ?? 'buy',
    title: record?.title ?? t(LABELS_BY_GOAL.buy.suggestedTitle),
    city: record?.city ?? '',
    budget: formatEditableNumber(record?.budget ?? null, 'amount'),
    targetArea: formatEditableNumber(record?.targetArea ?? null, 'area'),
    currency: record?.currency ?? deviceLocale.getCurrencyCode() ?? DEFAULT_CURRENCY,
  }));
  return initialValues;
}
