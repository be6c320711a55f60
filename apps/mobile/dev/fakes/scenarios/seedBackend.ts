import type { Locale } from '@property-visit-notes/domain';

import type { FakeBackend } from '../backend/FakeBackend';
import { storeInvitation } from '../backend/invitationCommands';
import { storePhotoFile } from '../backend/photoCommands';
import { StoredSearch } from '../backend/StoredSearch';
import type { SampleRecords } from './buildSampleRecords';
import type { IllustrationUris } from './sampleTypes';

/** Adds a search to `backend`, with its members' accounts and its photos' files. */
export function seedBackend(
  backend: FakeBackend,
  records: SampleRecords,
  illustrationUris: IllustrationUris,
  locale: Locale,
): void {
  const search = new StoredSearch(records.search.id, backend.clock);
  backend.searchesById.set(search.id, search);
  search.searchTable.writeRow(records.search);
  for (const member of records.members) {
    backend.accounts.createUser({ id: member.userId, displayName: member.displayName, locale });
    search.members.writeRow(member);
  }
  for (const criterion of records.criteria) search.criteria.writeRow(criterion);
  for (const priority of records.priorities) search.priorities.writeRow(priority);
  for (const visit of records.visits) search.visits.writeRow(visit);
  for (const ratings of records.ratings) search.ratings.writeRow(ratings);
  for (const { photo, illustration } of records.photos) {
    storePhotoFile(search, photo, illustrationUris[illustration]);
  }
  for (const { code, ageInDays } of records.invitations) storeInvitation(search, code, ageInDays);
}
