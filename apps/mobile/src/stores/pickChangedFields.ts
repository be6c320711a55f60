import { pickBy } from 'es-toolkit';

/** Returns the entries of `fields` whose value differs from the one in `record`. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  record: NoInfer<Partial<Fields>>,
  fields: Fields,
): Partial<Fields> {
  return pickBy(fields, (value, field) => value !== undefined && value !== record[field]);
}
