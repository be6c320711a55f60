import { and, desc, eq, inArray, isNotNull, isNull, notExists, sql } from 'drizzle-orm';

import type { PhotoReference } from '../services/PhotoStore';
import type { LocalPhoto } from './localRecords';
import type { Database } from './openDatabase';
import { pendingChanges, photos, visits } from './schema';

const REFERENCE_COLUMNS = { searchId: photos.searchId, id: photos.id };

export function listVisitPhotos(
  database: Database,
  searchId: string,
  visitIds: string[],
): LocalPhoto[] {
  return database
    .select()
    .from(photos)
    .where(and(eq(photos.searchId, searchId), inArray(photos.visitId, visitIds)))
    .all();
}

/** Returns the photos that await their upload and whose record is on the server, oldest first. */
export function listUploadablePhotos(database: Database): PhotoReference[] {
  const queuedCreation = database
    .select({ sequence: pendingChanges.sequence })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.searchId, photos.searchId),
        eq(pendingChanges.operation, 'create'),
        eq(pendingChanges.recordId, photos.id),
      ),
    );
  return database
    .select(REFERENCE_COLUMNS)
    .from(photos)
    .where(
      and(
        inArray(photos.uploadState, ['queued', 'uploading']),
        isNotNull(photos.localUri),
        notExists(queuedCreation),
      ),
    )
    .orderBy(photos.takenAt)
    .all();
}

/** Returns the uploaded photos with no file on this phone: the covers, then each second photo… */
export function listPhotosWithoutFile(database: Database): PhotoReference[] {
  const indexInVisit = sql`row_number() over (
    partition by ${photos.searchId}, ${photos.visitId}
    order by ${photos.id} is not ${visits.coverPhotoId}, ${photos.takenAt}, ${photos.id}
  )`;
  return database
    .select(REFERENCE_COLUMNS)
    .from(photos)
    .innerJoin(visits, and(eq(visits.searchId, photos.searchId), eq(visits.id, photos.visitId)))
    .where(
      and(eq(photos.uploadState, 'done'), isNull(photos.localUri), isNull(photos.thumbnailUri)),
    )
    .orderBy(indexInVisit, desc(visits.visitedAt))
    .all();
}
