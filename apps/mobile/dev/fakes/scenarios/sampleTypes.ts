import type {
  Article,
  Checklist,
  DEFAULT_VISIT_FIELDS,
  SearchFields,
  VisitFields,
} from '@property-visit-notes/domain';

import type { Database } from '../../../src/database/openDatabase';
import type { FakeBackend } from '../backend/FakeBackend';

/** The JPEG files of `assets/illustrations`. */
export const ILLUSTRATION_NAMES = [
  'living-room-green',
  'facade',
  'kitchen',
  'living-room-clay',
  'bedroom',
  'house',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];
export type IllustrationUris = Record<IllustrationName, string>;

export interface SampleContext {
  selectText(english: string, french: string): string;
  /** Returns the ISO instant of the local `hour`, `dayOffset` days from today. */
  getDateTime(dayOffset: number, hour: number): string;
}

export interface SampleMember {
  userId: string;
  displayName: string;
  /** In the order of the search's criteria. */
  weights: number[];
  minimumStarsByCriterionId?: Record<string, number>;
}

type RequiredVisitFields = Omit<VisitFields, keyof typeof DEFAULT_VISIT_FIELDS | 'listingType'>;

export type SampleVisit = RequiredVisitFields &
  Partial<VisitFields> & {
    id: string;
    /** Defaults to the search's owner. */
    createdBy?: string;
    checklist?: Checklist;
    /** One photo each, with the ids `<visit id>-1`, `<visit id>-2`… */
    illustrations: IllustrationName[];
    /** In the order of the search's criteria. */
    starsByUserId: Record<string, (number | null)[]>;
  };

export interface SampleInvitation {
  code: string;
  ageInDays: number;
}

export interface SampleSearch extends Omit<SearchFields, 'currency'> {
  id: string;
  createdAt: string;
  owner: SampleMember;
  relatives?: SampleMember[];
  criterionNamesById: Record<string, string>;
  visits: SampleVisit[];
  invitations?: SampleInvitation[];
}

export interface ProblemContext extends SampleContext {
  database: Database;
  backend: FakeBackend;
}

export interface Scenario {
  /** In `account` mode the phone is signed in as `SAMPLE_USER_ID`. */
  mode: 'unset' | 'local' | 'account';
  searchBuilders: ((context: SampleContext) => SampleSearch)[];
  /** Replaces the backend's starter articles. */
  articles?: readonly Article[];
  /** Runs last, on the seeded phone and backend. */
  seedProblems?: (context: ProblemContext) => void;
}

/** The user of the phone, in local mode too. */
export const SAMPLE_USER_ID = 'camille';
