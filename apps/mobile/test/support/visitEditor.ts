import { fireEvent, screen, within } from '@testing-library/react-native';

import { createPhone } from './createPhone';
import { buildSearchFields, buildVisitFields } from './factories';

export const REQUIRED_FACTS = {
  'Address or name': 'Rue Chevreul',
  Price: '245 000',
  Area: '48,5',
  Floor: '2',
  Rooms: '3',
};

export async function typeFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function pressStars(criterionName: string, starCountLabel: string) {
  const row = screen.getByRole('adjustable', { name: criterionName });
  await fireEvent.press(within(row).getByLabelText(starCountLabel));
}

/** Returns Camille's phone with one synced visit, and the phone of Alex, who joined her search. */
export async function seedSharedVisit() {
  const camille = await createPhone({ signedInAs: 'Camille' });
  const searchId = camille.stores.notebook.createSearch(buildSearchFields(), ['Brightness']);
  const search = camille.stores.notebook.getSearch(searchId)!;
  const visitId = search.visits.createVisit(buildVisitFields());
  await camille.stores.sync.syncNow();

  const alex = await createPhone({ signedInAs: 'Alex', sharesBackendWith: camille });
  const invitation = await camille.stores.sharing.createInvitation(searchId);
  if (invitation.ok) await alex.stores.sharing.joinSearch(invitation.value.code);
  const alexSearch = alex.stores.notebook.getSearch(searchId)!;

  return {
    camille,
    search,
    alex,
    alexSearch,
    visitId,
    editorUrl: `/searches/${searchId}/visits/${visitId}/edit`,
  };
}
