import type { Photo, PhotoUploadState, Visit, VisitRatings } from '@property-visit-notes/domain';
import type { RemoteChanges } from '@property-visit-notes/protocol';
import { omit, uniq } from 'es-toolkit';

import type { LocalPhoto } from '../database/localRecords';
import { listVisitPhotos } from '../database/photoQueries';
import type { SearchChanges } from '../database/SearchChanges';
import { PendingOverlay } from './PendingOverlay';
import type { SyncContext } from './SyncContext';

/** The content of a pull, or the one record that answers a push. */
export type RemoteRecords = Partial<RemoteChanges>;

function mergeVisit(overlay: PendingOverlay, remoteVisit: Visit): Visit {
  const visit = overlay.applyUpdate('visit', remoteVisit.id, remoteVisit);
  const checklistUpdate = overlay.getUpdate('checklist', visit.id);
  return {
    ...visit,
    checklist: { ...visit.checklist, ...checklistUpdate?.fields },
    textConflicts: visit.textConflicts.filter(({ id }) => !overlay.isDeleted('textConflict', id)),
    updatedAt: Math.max(visit.updatedAt, checklistUpdate?.updatedAt ?? 0),
  };
}

function mergeRatings(overlay: PendingOverlay, userId: string, record: VisitRatings): VisitRatings {
  const update =
    record.userId === userId ? overlay.getUpdate('ratings', record.visitId) : undefined;
  if (!update && overlay.deletedCriterionIds.length === 0) return record;
  return {
    ...record,
    stars: omit({ ...record.stars, ...update?.fields }, overlay.deletedCriterionIds),
    updatedAt: Math.max(record.updatedAt, update?.updatedAt ?? 0),
  };
}

function getUploadState(photo: Photo, storedPhoto: LocalPhoto | undefined): PhotoUploadState {
  if (photo.remoteKey !== null) return 'done';
  // Only a server that was restored from a backup loses a file that it had.
  const hasServerLostFile = Boolean(storedPhoto?.remoteKey);
  return storedPhoto && !hasServerLostFile ? storedPhoto.uploadState : 'queued';
}

/** Adds the fields that exist on the phone only. */
function mergePhotos({ database }: SyncContext, searchId: string, photos: Photo[]): LocalPhoto[] {
  if (photos.length === 0) return [];
  const visitIds = uniq(photos.map(({ visitId }) => visitId));
  const storedPhotosById = new Map(
    listVisitPhotos(database, searchId, visitIds).map((photo) => [photo.id, photo]),
  );
  return photos.map((photo) => {
    const storedPhoto = storedPhotosById.get(photo.id);
    return {
      ...photo,
      localUri: storedPhoto?.localUri ?? null,
      thumbnailUri: storedPhoto?.thumbnailUri ?? null,
      uploadState: getUploadState(photo, storedPhoto),
      failedUploadCount: storedPhoto?.failedUploadCount ?? 0,
    };
  });
}

/**
 * Returns `records` as the phone must store them: a field with a pending change keeps its local
 * value, and a record is left out while its deletion, or its parent's, is pending.
 */
export function mergeRemoteRecords(
  context: SyncContext,
  searchId: string,
  records: RemoteRecords,
): SearchChanges {
  const { database, userId } = context;
  const {
    search,
    criteria = [],
    priorities = [],
    visits = [],
    ratings = [],
    photos = [],
  } = records;
  const overlay = new PendingOverlay(database, searchId, [
    searchId,
    ...[...criteria, ...visits].map(({ id }) => id),
    ...priorities.map(({ criterionId }) => criterionId),
    ...ratings.map(({ visitId }) => visitId),
  ]);
  const remainingPhotos = photos.filter(
    ({ id, visitId }) => !overlay.isDeleted('photo', id) && !overlay.isDeleted('visit', visitId),
  );

  return {
    searchId,
    search: search && overlay.applyUpdate('search', searchId, search),
    members: records.members,
    criteria: criteria
      .filter(({ id }) => !overlay.isDeleted('criterion', id))
      .map((criterion) => overlay.applyUpdate('criterion', criterion.id, criterion)),
    priorities: priorities
      .filter(({ criterionId }) => !overlay.isDeleted('criterion', criterionId))
      .map((priority) =>
        priority.userId === userId
          ? overlay.applyUpdate('priority', priority.criterionId, priority)
          : priority,
      ),
    visits: visits
      .filter(({ id }) => !overlay.isDeleted('visit', id))
      .map((visit) => mergeVisit(overlay, visit)),
    ratings: ratings
      .filter(({ visitId }) => !overlay.isDeleted('visit', visitId))
      .map((record) => mergeRatings(overlay, userId, record)),
    photos: mergePhotos(context, searchId, remainingPhotos),
    deletions: records.tombstones,
  };
}
