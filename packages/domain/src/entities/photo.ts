import { z } from 'zod';

import { MAX_PHOTO_EDGE_PX } from '../limits';
import { dateTimeSchema } from './primitives';

const photoEdgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE_PX);

export const photoFieldsSchema = z.object({
  width: photoEdgeSchema,
  height: photoEdgeSchema,
  takenAt: dateTimeSchema,
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export interface Photo extends PhotoFields {
  id: string;
  searchId: string;
  visitId: string;
  /** Null once the creator's account is deleted. */
  createdBy: string | null;
  /** The server's storage key; null until the file is uploaded. */
  remoteKey: string | null;
  updatedAt: number;
}

export type PhotoUploadState = 'queued' | 'uploading' | 'done' | 'failed';
