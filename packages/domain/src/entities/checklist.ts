import { z } from 'zod';

export const checklistStateSchema = z.enum(['unchecked', 'passed', 'failed']);
export type ChecklistState = z.infer<typeof checklistStateSchema>;

/** States by checklist item id. A missing item is unchecked. */
export type Checklist = Readonly<Record<string, ChecklistState>>;
