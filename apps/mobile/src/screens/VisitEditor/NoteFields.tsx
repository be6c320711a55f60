import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Columns } from '../../components';
import { type FieldGroupProps, isFromListing } from './VisitForm';

/** Fits a phone number with its spaces. */
const MIN_CONTACT_COLUMN_WIDTH = 160;

export function NoteFields({ form, listingValues }: FieldGroupProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <form.AppField name="pros">
        {(field) => <field.TextField multiline label={t`Pros`} placeholder={t`What you liked`} />}
      </form.AppField>
      <form.AppField name="cons">
        {(field) => (
          <field.TextField multiline label={t`Cons`} placeholder={t`What bothered you`} />
        )}
      </form.AppField>
      <form.AppField name="notes">
        {(field) => (
          <field.TextField
            multiline
            label={t`Notes`}
            placeholder={t`What you were told, what to ask next`}
          />
        )}
      </form.AppField>
      <Columns minColumnWidth={MIN_CONTACT_COLUMN_WIDTH}>
        <form.AppField name="contactName">
          {(field) => (
            <field.TextField
              label={t`Contact name`}
              placeholder={t`Optional`}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
            />
          )}
        </form.AppField>
        <form.AppField name="contactPhone">
          {(field) => (
            <field.TextField
              label={t`Contact phone`}
              placeholder={t`Optional`}
              format="phone"
              isFromListing={isFromListing(field, listingValues)}
            />
          )}
        </form.AppField>
      </Columns>
    </>
  );
}
