import { isEqual } from 'es-toolkit';

import type { Deletion, SearchChanges } from '../database/SearchChanges';
import type { SearchStore } from './SearchStore';

/** Mirrors `deleteRecord` in memory. `NotebookStore` removes a deleted search itself. */
function applyDeletion(search: SearchStore, { recordType, recordId }: Deletion): void {
  switch (recordType) {
    case 'search':
      break;
    case 'member':
      search.members.byUserId.delete(recordId);
      search.priorities.removeMatching(({ userId }) => userId === recordId);
      search.ratings.removeMember(recordId);
      break;
    case 'criterion':
      search.criteria.byId.delete(recordId);
      search.priorities.removeMatching(({ criterionId }) => criterionId === recordId);
      search.ratings.removeCriterion(recordId);
      break;
    case 'visit':
      search.visits.removeVisit(recordId);
      search.ratings.removeVisit(recordId);
      search.photos.removeVisit(recordId);
      search.drafts.removeVisit(recordId);
      break;
    case 'photo':
      search.photos.removePhoto(recordId);
      break;
    case 'draft':
      search.drafts.byVisitId.delete(recordId);
      break;
  }
}

/** Mirrors `storeSearchChanges` in memory. Call it inside a MobX action, after the commit. */
export function applySearchChanges(search: SearchStore, changes: SearchChanges): void {
  // Every pull carries the search, and every visit card observes it.
  if (changes.search && !isEqual(changes.search, search.record)) search.record = changes.search;
  if (changes.preferences) search.preferences = changes.preferences;
  changes.members?.forEach((member) => search.members.byUserId.set(member.userId, member));
  changes.criteria?.forEach((criterion) => search.criteria.byId.set(criterion.id, criterion));
  changes.priorities?.forEach((priority) => search.priorities.applyPriority(priority));
  changes.visits?.forEach((visit) => search.visits.applyVisit(visit));
  changes.ratings?.forEach((ratings) => search.ratings.applyRatings(ratings));
  search.photos.applyPhotos(changes.photos ?? []);
  changes.drafts?.forEach((draft) => search.drafts.byVisitId.set(draft.visitId, draft));
  changes.deletions?.forEach((deletion) => applyDeletion(search, deletion));
}
