import {
  MAX_CRITERIA_PER_SEARCH,
  MAX_MEMBERS_PER_SEARCH,
  MAX_OWNED_SEARCHES,
  MAX_PHOTOS_PER_VISIT,
  MAX_VISITS_PER_SEARCH,
} from '@property-visit-notes/domain';
import {
  MAX_CHECKLIST_ITEMS,
  MAX_PENDING_INVITATIONS,
  MAX_TEXT_CONFLICTS_PER_VISIT,
} from '@property-visit-notes/protocol';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { signIn } from './support/ApiClient';
import { buildPatch } from './support/factories';
import { getOutcomes } from './support/getOutcomes';
import {
  addMember,
  createCriterion,
  createInvitation,
  createOwnedSearch,
  createPhoto,
  createSearch,
  createVisit,
  type OwnedSearch,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

const LIMIT_EXCEEDED = { status: 409, code: 'limit_exceeded' };

interface LimitCase {
  item: string;
  /** How many more fit in the result of `createOwnedSearch`. */
  remainingCount: number;
  addItem(ownedSearch: OwnedSearch): Promise<unknown>;
}

test.each<LimitCase>([
  {
    item: 'owned search',
    remainingCount: MAX_OWNED_SEARCHES - 1,
    addItem: ({ owner }) => createSearch(owner),
  },
  {
    item: 'criterion',
    remainingCount: MAX_CRITERIA_PER_SEARCH - 1,
    addItem: ({ owner, search }) => createCriterion(owner, search),
  },
  {
    item: 'visit',
    remainingCount: MAX_VISITS_PER_SEARCH - 1,
    addItem: ({ owner, search }) => createVisit(owner, search),
  },
  {
    item: 'photo',
    remainingCount: MAX_PHOTOS_PER_VISIT - 1,
    addItem: ({ owner, search, visit }) => createPhoto(owner, search, visit),
  },
  {
    item: 'member',
    remainingCount: MAX_MEMBERS_PER_SEARCH - 1,
    addItem: async ({ owner, search }) => addMember(owner, search, await signIn(server)),
  },
  {
    item: 'pending invitation',
    remainingCount: MAX_PENDING_INVITATIONS,
    addItem: ({ owner, search }) => createInvitation(owner, search),
  },
])(
  'accepts one of two concurrent requests for the last $item',
  async ({ remainingCount, addItem }) => {
    const ownedSearch = await createOwnedSearch(server);
    for (let index = 0; index < remainingCount - 1; index += 1) await addItem(ownedSearch);

    const outcomes = await getOutcomes([addItem(ownedSearch), addItem(ownedSearch)]);

    expect(outcomes).toEqual(['limit_exceeded', 'ok']);
  },
);

test('a repeated POST succeeds when the limit is reached', async () => {
  const { owner, search, criterion } = await createOwnedSearch(server);
  await Promise.all(range(MAX_CRITERIA_PER_SEARCH - 1).map(() => createCriterion(owner, search)));

  expect(await createCriterion(owner, search, { id: criterion.id })).toEqual(criterion);
});

test('rejects a checklist item beyond the limit', async () => {
  const { owner, visit } = await createOwnedSearch(server);
  const fullChecklist = Object.fromEntries(
    range(MAX_CHECKLIST_ITEMS).map((index) => [`item-${index}`, 'passed']),
  );
  await owner.patch(`${visit.path}/checklist`, buildPatch(fullChecklist));

  const request = owner.patch(`${visit.path}/checklist`, buildPatch({ damp: 'failed' }));

  await expect(request).rejects.toMatchObject(LIMIT_EXCEEDED);
});

test('rejects an edit that would add a text conflict beyond the limit', async () => {
  const { owner, visit } = await createOwnedSearch(server);
  await owner.patch(visit.path, buildPatch({ notes: 'Latest' }));
  const sendOutdatedEdit = () =>
    owner.patch(visit.path, buildPatch({ notes: 'Outdated' }, { updatedAt: 0 }));
  for (let index = 0; index < MAX_TEXT_CONFLICTS_PER_VISIT; index += 1) await sendOutdatedEdit();

  await expect(sendOutdatedEdit()).rejects.toMatchObject(LIMIT_EXCEEDED);
});
