import {
  checklistStateSchema,
  criterionFieldsSchema,
  DEFAULT_CURRENCY,
  DEFAULT_VISIT_FIELDS,
  displayNameSchema,
  emailSchema,
  epochMsSchema,
  invitationCodeSchema,
  localeSchema,
  photoFieldsSchema,
  priorityFieldsSchema,
  recordIdSchema,
  searchFieldsSchema,
  signInCodeSchema,
  starsSchema,
  visitFieldsSchema,
} from '@property-visit-notes/domain';
import { z } from 'zod';

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** Bounds the keys of one visit's checklist, which the server does not know by name. */
export const MAX_CHECKLIST_ITEMS = 100;
export const MAX_PENDING_INVITATIONS = 20;
export const MAX_TEXT_CONFLICTS_PER_VISIT = 100;

export const signInCodeRequestSchema = z.object({ email: emailSchema, locale: localeSchema });
export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(256) });
export const redeemRequestSchema = z.object({ code: invitationCodeSchema });

export const profileUpdateSchema = z
  .object({ displayName: displayNameSchema, locale: localeSchema })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

const sequenceSchema = z.int().nonnegative();
const creationShape = { id: recordIdSchema, sequence: sequenceSchema.optional() };

/** Returns `schema` with each field named in `defaults` made optional, with that default. */
function applyDefaults<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: Partial<z.infer<Schema>>,
): Schema {
  const defaultedFields = Object.entries(defaults).map(([field, value]) => [
    field,
    schema.shape[field].default(value),
  ]);
  return schema.extend(Object.fromEntries(defaultedFields)) as unknown as Schema;
}

export const searchCreationSchema = applyDefaults(searchFieldsSchema.extend(creationShape), {
  city: null,
  budget: null,
  targetArea: null,
  currency: DEFAULT_CURRENCY,
});
export type SearchCreation = z.infer<typeof searchCreationSchema>;

export const criterionCreationSchema = criterionFieldsSchema.extend(creationShape);
export type CriterionCreation = z.infer<typeof criterionCreationSchema>;

export const visitCreationSchema = applyDefaults(
  visitFieldsSchema.extend(creationShape),
  DEFAULT_VISIT_FIELDS,
);
export type VisitCreation = z.infer<typeof visitCreationSchema>;

export const photoCreationSchema = photoFieldsSchema.extend({
  ...creationShape,
  visitId: recordIdSchema,
});
export type PhotoCreation = z.infer<typeof photoCreationSchema>;

export interface FieldChange<Value = unknown> {
  value: Value;
  /** Epoch milliseconds on the phone's estimate of the server's clock. */
  updatedAt: number;
  /** From a counter on the phone; lets the server skip a repeated change. */
  sequence: number;
  /** For `pros`, `cons` and `notes`: the text when the editor was opened. */
  baseValue?: string;
}

export type FieldChanges<Fields = Record<string, unknown>> = {
  [Field in keyof Fields]?: FieldChange<Fields[Field]>;
};

export interface Patch<Fields = Record<string, unknown>> {
  changes: FieldChanges<Fields>;
}

function createFieldChangeSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<FieldChange<Value>> {
  return z.object({
    value: valueSchema,
    updatedAt: epochMsSchema,
    sequence: sequenceSchema,
    baseValue: visitFieldsSchema.shape.notes.optional(),
  });
}

function createPatchSchema<Schema extends z.ZodObject>(
  fieldsSchema: Schema,
): z.ZodType<Patch<z.infer<Schema>>> {
  const changeSchemas = Object.entries(fieldsSchema.shape).map(([field, valueSchema]) => [
    field,
    createFieldChangeSchema(valueSchema).optional(),
  ]);
  const patchSchema = z.object({ changes: z.strictObject(Object.fromEntries(changeSchemas)) });
  return patchSchema as z.ZodType<Patch<z.infer<Schema>>>;
}

export const searchPatchSchema = createPatchSchema(searchFieldsSchema);
export const criterionPatchSchema = createPatchSchema(criterionFieldsSchema);
export const priorityPatchSchema = createPatchSchema(priorityFieldsSchema);
export const visitPatchSchema = createPatchSchema(visitFieldsSchema);
export const photoPatchSchema = createPatchSchema(photoFieldsSchema);

/** Fields are criterion ids. */
export const ratingsPatchSchema = z.object({
  changes: z.record(recordIdSchema, createFieldChangeSchema(starsSchema)),
});

/** Fields are checklist item ids. */
export const checklistPatchSchema = z.object({
  changes: z.record(recordIdSchema, createFieldChangeSchema(checklistStateSchema)),
});
