import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { type RatedSearch, seedRatedSearch } from './seedRatedSearch';
import { createSharedSearch } from './sharing';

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
  const fixture = await createSharedSearch();
  return { ...fixture, editorUrl: `/searches/${fixture.searchId}/visits/${fixture.visitId}/edit` };
}

export const NEW_VISIT_URL = '/searches/lyon/visits/new';

export async function openNewVisit(ratedSearch: RatedSearch = {}) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { phone, search, app: await renderApp(phone, NEW_VISIT_URL) };
}
