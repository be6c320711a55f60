import { fireEvent, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/backend/FakeAccounts';
import { createPhone, type Phone } from './createPhone';
import { buildSearchFields, buildVisitFields } from './factories';
import { pressButtons } from './pressControl';
import { advanceTimers } from './renderApp';

/** Camille owns a synced search with one visit. Alex is signed in, and not a member. */
export async function createUnsharedSearch() {
  const camille = await createPhone({ signedInAs: 'Camille' });
  const alex = await createPhone({ signedInAs: 'Alex', sharesBackendWith: camille });
  const searchId = camille.stores.notebook.createSearch(buildSearchFields(), [
    'Brightness',
    'Shops',
  ]);
  const search = camille.stores.notebook.getSearch(searchId)!;
  const visitId = search.visits.createVisit(buildVisitFields());
  await camille.stores.sync.syncNow();
  return { camille, alex, search, searchId, visitId };
}

export async function createInvitedSearch() {
  const fixture = await createUnsharedSearch();
  const result = await fixture.camille.stores.sharing.createInvitation(fixture.searchId);
  invariant(result.ok, 'createInvitation failed');
  return { ...fixture, invitation: result.value };
}

export async function createSharedSearch() {
  const fixture = await createInvitedSearch();
  await fixture.alex.stores.sharing.joinSearch(fixture.invitation.code);
  await fixture.camille.stores.sync.syncNow();
  return { ...fixture, alexSearch: fixture.alex.stores.notebook.getSearch(fixture.searchId)! };
}

export function addMembers({ backend }: Phone, searchId: string, memberCount: number) {
  for (let index = 0; index < memberCount; index++) {
    backend.searchesById
      .get(searchId)!
      .addMember({ userId: `relative-${index}`, displayName: `Relative ${index}`, role: 'member' });
  }
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function requestSignInCode(email = 'dominique@example.com') {
  await enterText('Email', email);
  await pressButtons('Email me a code');
}

export async function signInAsNewUser() {
  await requestSignInCode();
  await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
  await enterText('Your name', 'Dominique');
  await pressButtons('Continue');
}
