import { expect, test } from 'vitest';

import { filterRankedVisits, rankVisits, UNSCORED, type Visit, type VisitFilter } from '../../src';
import { buildVisit } from '../factories';

function listMatchingIds(visits: Visit[], filter: Partial<VisitFilter>) {
  const rankedVisits = rankVisits(visits, () => UNSCORED);
  return filterRankedVisits(rankedVisits, { query: '', status: null, ...filter }).map(
    ({ visit }) => visit.id,
  );
}

test.each([
  ['charite', 'Rue de la Charité'],
  ['ÉGLISE', 'Place de l’Eglise'],
  ['charité', 'Rue de la Charite\u0301'],
  ['sacre coeur', 'Sacré-Cœur'],
  ["d'austerlitz", 'Rue d’Austerlitz'],
  ['saint-vincent', 'Quai Saint Vincent'],
  ['  ainay   rue ', 'Rue de la Charité, Ainay'],
  ['(t3)', 'Rue Bonnand (T3)'],
  [' ', 'Rue Bonnand'],
])('the query %j matches the address %j', (query, addressLabel) => {
  expect(listMatchingIds([buildVisit({ addressLabel })], { query })).toEqual(['visit']);
});

test.each(['rue vitton', 'b*', '[', 'null'])('the query %j does not match Rue Bonnand', (query) => {
  expect(listMatchingIds([buildVisit({ addressLabel: 'Rue Bonnand' })], { query })).toEqual([]);
});

test.each(['contactName', 'pros', 'cons', 'notes'])('matches a word in %s', (field) => {
  expect(listMatchingIds([buildVisit({ [field]: 'Cheminée' })], { query: 'cheminee' })).toEqual([
    'visit',
  ]);
});

test('requires both the status and the query', () => {
  const visits = [
    buildVisit({ id: 'both', status: 'shortlisted', pros: 'balcony' }),
    buildVisit({ id: 'status-only', status: 'shortlisted' }),
    buildVisit({ id: 'query-only', pros: 'balcony' }),
  ];

  expect(listMatchingIds(visits, { query: 'balcony', status: 'shortlisted' })).toEqual(['both']);
});

test('matches the new text of a visit that was filtered before its edit', () => {
  const visit = buildVisit();
  listMatchingIds([visit], { query: 'cellar' });

  expect(listMatchingIds([{ ...visit, notes: 'Dry cellar' }], { query: 'cellar' })).toEqual([
    'visit',
  ]);
});
