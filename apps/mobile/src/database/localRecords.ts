// The records that exist on the phone only, or that have more fields there than on the server.
import type {
  Photo,
  PhotoFields,
  PhotoUploadState,
  RatingsByCriterionId,
  Visit,
  VisitFormValues,
  VisitSortOrder,
  VisitTextField,
} from '@property-visit-notes/domain';

export interface LocalPhoto extends Photo {
  /** The `PhotoFiles` path of the full photo; null until another member's photo is downloaded. */
  localUri: string | null;
  /** The `PhotoFiles` path of the downloaded thumbnail. */
  thumbnailUri: string | null;
  uploadState: PhotoUploadState;
  failedUploadCount: number;
}

export function isPhotoUnsent(photo: LocalPhoto): photo is LocalPhoto & { localUri: string } {
  return photo.localUri !== null && photo.uploadState !== 'done';
}

/** A photo whose file is stored but which belongs to no saved visit yet. */
export interface ImportedPhoto extends PhotoFields {
  id: string;
  localUri: string;
}

/** The unsaved state of the Visit editor. It is neither ranked nor synced. */
export interface VisitDraft {
  /** The id of the visit being edited, or the id that the new visit will get. */
  visitId: string;
  isNewVisit: boolean;
  /**
   * Set when the draft keeps the unsent work of a visit that was deleted on another phone. `visitId`
   * is then the deleted visit's, and the new visit gets another one.
   */
  recoveredFrom: Pick<Visit, 'checklist'> | null;
  values: VisitFormValues;
  /** The values when the editor was first opened; an edit submits only the fields that differ. */
  baseValues: VisitFormValues;
  /** The values that were filled in from a copied listing. */
  listingValues: Partial<VisitFormValues>;
  /** Only the ratings that were changed in the editor. */
  changedStars: RatingsByCriterionId;
  addedPhotos: ImportedPhoto[];
  removedPhotoIds: string[];
}

export interface SearchPreferences {
  sortOrder: VisitSortOrder;
  /** A member's user id or `EVERYONE_PROFILE_ID`; null selects the user's own profile. */
  profileId: string | null;
  /** Null until the user chooses the visits to compare. */
  comparedVisitIds: string[] | null;
  hasCompactRows: boolean;
}

export type Appearance = 'system' | 'light' | 'dark';

/** Where the photos being picked belong. */
export interface PhotoTarget {
  searchId: string;
  visitId: string;
  isDraft: boolean;
}

/** Text typed on this phone that had not reached the server when its search was removed. */
export interface UnsentText {
  addressLabel: string;
  field: VisitTextField;
  text: string;
}

export type PendingRecordType =
  | 'search'
  | 'criterion'
  | 'priority'
  | 'visit'
  | 'ratings'
  | 'checklist'
  | 'photo'
  | 'textConflict';
