import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildSearchFields, buildVisitFields } from '../../support/factories';
import { openLocalSearch } from './openLocalSearch';

describe('searches', () => {
  test('an edit is read back at the next launch', async () => {
    const { search, reopenSearch } = await openLocalSearch();

    search.updateSearch({ budget: 350_000 });

    expect((await reopenSearch()).record).toEqual({ ...search.record, budget: 350_000 });
  });

  test('deleting a search deletes its visits from SQLite', async () => {
    const { search, services } = await openLocalSearch();

    search.deleteSearch();

    expect(services.sqliteExecutor.executeStatement('SELECT id FROM visits', [])).toEqual([]);
  });

  test('refuses a 101st search', async () => {
    const { notebook } = await openLocalSearch();
    range(99).forEach(() => notebook.createSearch(buildSearchFields(), []));

    expect(() => notebook.createSearch(buildSearchFields(), [])).toThrow(RangeError);
  });
});

describe('visits', () => {
  test('a visit is read back whole at the next launch', async () => {
    const { search, visitId, reopenSearch } = await openLocalSearch();

    search.visits.updateVisit(visitId, {
      areaM2: 48.5,
      areChargesIncluded: true,
      notes: 'Très clair',
    });

    expect((await reopenSearch()).visits.all).toEqual(search.visits.all);
  });

  test('refuses an invalid visit', async () => {
    const { search } = await openLocalSearch();

    expect(() => search.visits.createVisit(buildVisitFields({ areaM2: 0 }))).toThrow(/areaM2/);
  });

  test('refuses a 501st visit', async () => {
    const { search } = await openLocalSearch();
    range(499).forEach(() => search.visits.createVisit(buildVisitFields()));

    expect(() => search.visits.createVisit(buildVisitFields())).toThrow(RangeError);
  });

  test('a write that fails on a full disk leaves the store unchanged', async () => {
    const { search, visitId, services } = await openLocalSearch();
    services.sqliteExecutor.executeStatement('PRAGMA max_page_count = 1', []);

    expect(() => search.visits.updateVisit(visitId, { notes: 'é'.repeat(10_000) })).toThrow();
    expect(search.visits.requireVisit(visitId).notes).toBe('');
  });
});

describe('criteria', () => {
  test('a new criterion has weight 3 for its creator', async () => {
    const { search } = await openLocalSearch();

    const criterionId = search.criteria.addCriterion('Quiet');

    expect(search.ownProfile.weights[criterionId]).toBe(3);
  });

  test('a moved criterion keeps its index at the next launch', async () => {
    const { search, reopenSearch } = await openLocalSearch();

    search.criteria.moveCriterion(search.criteria.addCriterion('Quiet'), 1);

    const { criteria } = await reopenSearch();
    expect(criteria.all.map(({ name }) => name)).toEqual(['Brightness', 'Quiet', 'Shops']);
  });

  test('refuses a 31st criterion', async () => {
    const { search } = await openLocalSearch();
    range(28).forEach((index) => search.criteria.addCriterion(`Criterion ${index}`));

    expect(() => search.criteria.addCriterion('Quiet')).toThrow(RangeError);
  });

  test('deleting a criterion removes its priority and ratings, in memory and in SQLite', async () => {
    const { search, visitId, brightnessId, shopsId, reopenSearch } = await openLocalSearch();
    search.ratings.setRatings(visitId, { [brightnessId]: 4, [shopsId]: 2 });

    search.criteria.deleteCriterion(brightnessId);

    for (const { ownProfile } of [search, await reopenSearch()]) {
      expect(ownProfile.weights).toEqual({ [shopsId]: 3 });
      expect(ownProfile.ratingsByVisitId).toEqual({ [visitId]: { [shopsId]: 2 } });
    }
  });
});

describe('scores', () => {
  test('a priority change reorders the ranking', async () => {
    const { search, visitId, brightnessId, shopsId } = await openLocalSearch();
    const centralVisitId = search.visits.createVisit(buildVisitFields());
    search.ratings.setRatings(visitId, { [brightnessId]: 5, [shopsId]: 2 });
    search.ratings.setRatings(centralVisitId, { [brightnessId]: 1, [shopsId]: 4 });
    const getLeaderId = () => search.ownProfile.rankedVisits[0].visit.id;
    const previousLeaderId = getLeaderId();

    search.priorities.setPriority(brightnessId, { weight: 0 });

    expect([previousLeaderId, getLeaderId()]).toEqual([visitId, centralVisitId]);
  });

  test('a priority change does not rescore the other members', async () => {
    const { search, brightnessId } = await openLocalSearch();
    const { scoresByVisitId } = search.getMemberProfile('relative');

    search.priorities.setPriority(brightnessId, { weight: 5 });

    expect(search.getMemberProfile('relative').scoresByVisitId).toBe(scoresByVisitId);
  });

  test('clearing the only rating removes the score', async () => {
    const { search, visitId, brightnessId } = await openLocalSearch();
    search.ratings.setRatings(visitId, { [brightnessId]: 5 });

    search.ratings.setRatings(visitId, { [brightnessId]: null });

    expect(search.ownProfile.getVisitScore(visitId).score).toBeNull();
  });

  test('the selected profile falls back to the user when its member is not in the search', async () => {
    const { search } = await openLocalSearch();

    search.updatePreferences({ profileId: 'former-member' });

    expect(search.selectedProfile).toBe(search.ownProfile);
  });
});
