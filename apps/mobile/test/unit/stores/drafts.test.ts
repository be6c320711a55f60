import { expect, test } from 'vitest';

import { buildDraft, buildVisitFields, buildVisitFormValues } from '../../support/factories';
import { openLocalSearch } from './openLocalSearch';

test('a draft keeps invalid text as typed at the next launch', async () => {
  const { search, reopenSearch } = await openLocalSearch();

  search.drafts.saveDraft(buildDraft({ values: buildVisitFormValues({ price: '245 0' }) }));

  expect((await reopenSearch()).drafts.all[0].values.price).toBe('245 0');
});

test('submitting a draft replaces it with a rated visit', async () => {
  const { search, brightnessId } = await openLocalSearch();
  const draft = buildDraft({ changedStars: { [brightnessId]: 4 } });
  search.drafts.saveDraft(draft);

  search.drafts.submitDraft(draft, buildVisitFields());

  expect(search.drafts.all).toEqual([]);
  expect(search.ownProfile.getVisitScore(draft.visitId).score).toBe(80);
});

test('an edit submits only the fields that the user changed', async () => {
  const { search, visitId } = await openLocalSearch();
  const values = buildVisitFormValues({ pros: 'Bright' });
  const draft = buildDraft({ visitId, isNewVisit: false, values });
  search.visits.updateVisit(visitId, { price: 230_000 });

  search.drafts.submitDraft(draft, buildVisitFields({ pros: 'Bright' }));

  expect(search.visits.requireVisit(visitId)).toMatchObject({ pros: 'Bright', price: 230_000 });
});

test('submitting ignores the rating of a criterion deleted meanwhile', async () => {
  const { search, brightnessId } = await openLocalSearch();
  const draft = buildDraft({ changedStars: { [brightnessId]: 4 } });
  search.criteria.deleteCriterion(brightnessId);

  search.drafts.submitDraft(draft, buildVisitFields());

  expect(search.ownProfile.ratingsByVisitId).toEqual({});
});
