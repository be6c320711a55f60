import { useLingui } from '@lingui/react/macro';
import { createCriterionFormSchema, type Criterion } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Sheet, useCloseSheet, useSchemaForm } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';

interface CriterionNameSheetProps {
  search: SearchStore;
  /** The criterion to rename. Without it, the sheet adds one. */
  criterion?: Criterion;
  isOpen: boolean;
  onClose: () => void;
}

export const CriterionNameSheet = observer(function CriterionNameSheet({
  search: { criteria },
  criterion,
  ...sheetProps
}: CriterionNameSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  // Held outside the sheet, so that closing it by accident keeps what was typed.
  const [typedName, setTypedName] = useState<string | null>(null);

  function saveName(name: string): boolean {
    const isSaved = save(() =>
      criterion ? criteria.renameCriterion(criterion.id, name) : criteria.addCriterion(name),
    );
    if (isSaved) setTypedName(null);
    return isSaved;
  }

  return (
    <Sheet {...sheetProps} title={criterion ? t`Rename this criterion` : t`New criterion`}>
      <NameForm
        initialName={typedName ?? criterion?.name ?? ''}
        otherCriteria={criteria.all.filter(({ id }) => id !== criterion?.id)}
        submitLabel={criterion ? t`Save` : t`Add`}
        onChange={setTypedName}
        onSubmit={saveName}
      />
    </Sheet>
  );
});

interface NameFormProps {
  initialName: string;
  otherCriteria: readonly Criterion[];
  submitLabel: string;
  onChange: (name: string) => void;
  /** Returns whether `name` was saved. */
  onSubmit: (name: string) => boolean;
}

function NameForm({
  initialName,
  otherCriteria,
  submitLabel,
  onChange,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useLingui();
  const closeSheet = useCloseSheet();
  const form = useSchemaForm({
    schema: createCriterionFormSchema(otherCriteria),
    defaultValues: { name: initialName },
    onChange: ({ name }) => onChange(name),
    onSubmit: ({ name }) => {
      const isSaved = onSubmit(name);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });

  return (
    <form.AppForm>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            autoFocus
            label={t`Criterion name`}
            submitBehavior="submit"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.SubmitButton label={submitLabel} />
    </form.AppForm>
  );
}
