import { formatVisitFormValues } from '@property-visit-notes/domain';
import { eq } from 'drizzle-orm';

import { drafts, notices, pendingChanges, photos, visits } from '../../../src/database/schema';
import { type ProblemContext, SAMPLE_USER_ID } from './sampleTypes';

export function expireSession({ backend }: ProblemContext): void {
  backend.accounts.endUserSessions(SAMPLE_USER_ID);
}

/** Adds to the search `lyon` each kind of problem that the Sync status screen lists. */
export function seedSyncProblems(context: ProblemContext): void {
  const { database, selectText } = context;
  const text = selectText(
    'The agent says the roof was redone in 2021.',
    'D’après l’agent, la toiture a été refaite en 2021.',
  );
  database
    .update(visits)
    .set({ textConflicts: [{ id: 'conflict', field: 'notes', text, authorId: 'alex' }] })
    .where(eq(visits.id, 'austerlitz'))
    .run();
  database
    .update(photos)
    .set({ uploadState: 'failed', remoteKey: null })
    .where(eq(photos.visitId, 'bonnand'))
    .run();
  seedRejections(context);
  seedRemovedVisit(context);
  seedRemovedSearch(context);
}

function seedRejections({ database }: ProblemContext): void {
  database
    .insert(pendingChanges)
    .values({
      searchId: 'lyon',
      operation: 'create',
      recordType: 'criterion',
      recordId: 'shops',
      rejectionCode: 'limit_exceeded',
    })
    .run();
}

function seedRemovedVisit({ database, selectText, getDateTime }: ProblemContext): void {
  const addressLabel = 'Rue Paul-Bert, Part-Dieu';
  const visitedAt = getDateTime(-1, 11);
  const baseValues = formatVisitFormValues({ listingType: 'sale', visitedAt }, () => '');
  database
    .insert(drafts)
    .values({
      searchId: 'lyon',
      visitId: 'paul-bert',
      isNewVisit: true,
      recoveredFrom: { checklist: {} },
      values: {
        ...baseValues,
        addressLabel,
        price: '312000',
        areaM2: '61',
        floor: '2',
        rooms: '3',
      },
      baseValues,
      listingValues: {},
      changedStars: { brightness: 4 },
      addedPhotos: [],
      removedPhotoIds: [],
    })
    .run();
  database
    .insert(notices)
    .values({
      kind: 'visitRemoved',
      searchId: 'lyon',
      searchTitle: selectText('Our flat in Lyon', 'Notre appart à Lyon'),
      draftId: 'paul-bert',
      addressLabel,
      unsentTexts: [],
      unsentPhotoCount: 0,
    })
    .run();
}

function seedRemovedSearch({ database, selectText }: ProblemContext): void {
  const text = selectText(
    'Ask for the last three service charge statements.',
    'Demander les trois derniers relevés de charges.',
  );
  database
    .insert(notices)
    .values({
      kind: 'searchRemoved',
      searchId: 'studio',
      searchTitle: selectText('Paul’s studio', 'Le studio de Paul'),
      unsentTexts: [{ addressLabel: 'Rue de Marseille, Guillotière', field: 'notes', text }],
      unsentPhotoCount: 2,
    })
    .run();
}
