import { describe, expect, test } from 'vitest';

import { signIn } from './support/ApiClient';
import {
  buildCriterionCreation,
  buildPatch,
  buildPhotoCreation,
  buildSearchCreation,
  buildVisitCreation,
} from './support/factories';
import {
  createInvitation,
  createSearch,
  createSharedSearch,
  createVisit,
  pullChanges,
  setPriorityAndRating,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();
const caller = await signIn(server);

const foreign = await createSharedSearch(server);
const { criterion, visit, photo, member } = foreign;
const invitation = await createInvitation(foreign.owner, foreign.search);
await setPriorityAndRating(member, foreign);
await uploadPhoto(foreign.owner, photo);

async function getForeignState() {
  return {
    changes: await pullChanges(foreign.owner, foreign.search),
    invitations: await foreign.owner.get(`${foreign.search.path}/invitations`),
    photoKeys: await server.listPhotoKeys(foreign.search.id),
  };
}

/** Sends the request under a new search of the caller, which holds the visit `own-visit`. */
async function sendInOwnSearch(method: string, path: string, body?: unknown) {
  const search = await createSearch(caller);
  await createVisit(caller, search, { id: 'own-visit' });
  return caller.send(method, search.path + path, body);
}

describe.each([
  ['POST', 'criterion', '/criteria', buildCriterionCreation({ id: criterion.id }), 200],
  ['PATCH', 'criterion', `/criteria/${criterion.id}`, buildPatch({ name: 'Quiet' }), 404],
  ['DELETE', 'criterion', `/criteria/${criterion.id}`, undefined, 204],
  ['PATCH', 'priority', `/priorities/${criterion.id}`, buildPatch({ weight: 1 }), 404],
  ['POST', 'visit', '/visits', buildVisitCreation({ id: visit.id }), 200],
  ['PATCH', 'visit', `/visits/${visit.id}`, buildPatch({ notes: 'Changed' }), 404],
  ['DELETE', 'visit', `/visits/${visit.id}`, undefined, 204],
  ['GET', 'ratings', `/visits/${visit.id}/ratings`, undefined, 404],
  ['PATCH', 'ratings', `/visits/${visit.id}/ratings`, buildPatch({ [criterion.id]: 1 }), 404],
  ['PATCH', 'rating key', '/visits/own-visit/ratings', buildPatch({ [criterion.id]: 1 }), 200],
  ['PATCH', 'checklist', `/visits/${visit.id}/checklist`, buildPatch({ damp: 'failed' }), 404],
  ['DELETE', 'text conflict', `/visits/${visit.id}/text-conflicts/conflict`, undefined, 404],
  ['POST', 'photo', '/photos', buildPhotoCreation('own-visit', { id: photo.id }), 200],
  ['POST', 'parent visit', '/photos', buildPhotoCreation(visit.id), 404],
  ['PATCH', 'photo', `/photos/${photo.id}`, buildPatch({ width: 9 }), 404],
  ['DELETE', 'photo', `/photos/${photo.id}`, undefined, 204],
  ['POST', 'photo upload', `/photos/${photo.id}/upload-url`, undefined, 404],
  ['POST', 'photo download', `/photos/${photo.id}/download-url`, undefined, 404],
  ['DELETE', 'invitation', `/invitations/${invitation.id}`, undefined, 404],
  ['DELETE', 'member', `/members/${member.id}`, undefined, 404],
])('%s with the id of another search: %s', (method, _target, path, body, unknownIdStatus) => {
  test('responds as for an unknown id', async () => {
    const response = await sendInOwnSearch(method, path, body);

    expect(response.status).toBe(unknownIdStatus);
    expect(response.body?.searchId).not.toBe(foreign.search.id);
  });

  test('leaves the other search unchanged', async () => {
    const initialState = await getForeignState();

    await sendInOwnSearch(method, path, body);

    expect(await getForeignState()).toEqual(initialState);
  });
});

test('rejects a search whose id belongs to another account without the 403 that erases it', async () => {
  const request = caller.post('/searches', buildSearchCreation({ id: foreign.search.id }));

  await expect(request).rejects.toMatchObject({ status: 409, code: 'permission_denied' });
});
