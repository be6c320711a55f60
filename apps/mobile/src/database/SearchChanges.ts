import type {
  Criterion,
  Member,
  Priority,
  Search,
  Visit,
  VisitRatings,
} from '@property-visit-notes/domain';

import type { LocalPhoto, SearchPreferences, VisitDraft } from './localRecords';

/** Removes a record with its children. `recordId` is a member's user id, or a draft's visit id. */
export interface Deletion {
  recordType: 'search' | 'member' | 'criterion' | 'visit' | 'photo' | 'draft';
  recordId: string;
}

/**
 * Whole records to upsert in one search, then deletions. Loading, local writes and sync all produce
 * this shape: `storeSearchChanges` writes it to SQLite and `NotebookStore.applyChanges` to memory.
 */
export interface SearchChanges {
  searchId: string;
  search?: Search;
  preferences?: SearchPreferences;
  members?: readonly Member[];
  criteria?: readonly Criterion[];
  priorities?: readonly Priority[];
  visits?: readonly Visit[];
  ratings?: readonly VisitRatings[];
  photos?: readonly LocalPhoto[];
  drafts?: readonly VisitDraft[];
  deletions?: readonly Deletion[];
}
