import type { VisitFormValues } from '@property-visit-notes/domain';

import type { SchemaForm } from '../../components';

export type VisitForm = SchemaForm<VisitFormValues>;

/** The values that were filled in from a copied listing. */
type ListingValues = Partial<VisitFormValues>;

export interface FieldGroupProps {
  form: VisitForm;
  listingValues: ListingValues;
}

/** True until the user changes a value that was filled in. */
export function isFromListing(
  field: { name: keyof VisitFormValues; state: { value: unknown } },
  listingValues: ListingValues,
): boolean {
  return listingValues[field.name] === field.state.value;
}
