import type { FieldVersions } from '@property-visit-notes/protocol';
import { between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { bigint, customType, jsonb } from 'drizzle-orm/pg-core';
import { types } from 'pg';

const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

/** A `timestamptz` that is read and written as an ISO 8601 string, the API's format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

/** The `syncTimestamp` of the last write that touched the row; a pull compares it with `since`. */
export const syncColumns = { syncTimestamp: bigint({ mode: 'number' }).notNull() };

/** The columns of a record that is merged field by field. */
export const mergeColumns = {
  ...syncColumns,
  updatedAt: bigint({ mode: 'number' }).notNull().default(0),
  fieldVersions: jsonb().$type<FieldVersions>().notNull(),
};

export function isInRange(value: SQLWrapper, minimum: number, maximum: number): SQL {
  return between(value, minimum, maximum).inlineParams();
}

export function isPositiveUpTo(value: SQLWrapper, maximum: number): SQL {
  return sql`${value} > 0 and ${value} <= ${maximum}`.inlineParams();
}

export function isNotBlank(text: SQLWrapper): SQL {
  return sql`btrim(${text}) <> ''`;
}
