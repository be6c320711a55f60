import { describe, expect, test } from 'vitest';

import { ApiClient, signIn } from './support/ApiClient';
import {
  buildCriterionCreation,
  buildPatch,
  buildPhotoCreation,
  buildSearchCreation,
  buildVisitCreation,
} from './support/factories';
import {
  addMember,
  createCriterion,
  createInvitation,
  createPhoto,
  createSearch,
  createVisit,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();
const anonymousClient = new ApiClient(server.url);
const owner = await signIn(server);
const member = await signIn(server);
const revokedMember = await signIn(server);
const nonMember = await signIn(server);

const SEARCH_PATH = '/searches/{searchId}';

/** Paths are relative to `SEARCH_PATH`. */
const SEARCH_ROUTES = [
  { method: 'GET', path: '' },
  { method: 'PATCH', path: '', body: buildPatch({ title: 'Paris' }), isOwnerOnly: true },
  { method: 'DELETE', path: '', isOwnerOnly: true },
  { method: 'GET', path: '/changes' },
  { method: 'GET', path: '/criteria' },
  { method: 'POST', path: '/criteria', body: buildCriterionCreation() },
  {
    method: 'PATCH',
    path: '/criteria/{criterionId}',
    body: buildPatch({ name: 'Quiet' }),
    isOwnerOnly: true,
  },
  { method: 'DELETE', path: '/criteria/{criterionId}', isOwnerOnly: true },
  { method: 'GET', path: '/priorities' },
  { method: 'PATCH', path: '/priorities/{criterionId}', body: buildPatch({ weight: 5 }) },
  { method: 'GET', path: '/visits' },
  { method: 'POST', path: '/visits', body: buildVisitCreation() },
  { method: 'PATCH', path: '/visits/{visitId}', body: buildPatch({ rooms: 3 }) },
  { method: 'DELETE', path: '/visits/{visitId}', isOwnerOnly: true },
  { method: 'GET', path: '/visits/{visitId}/ratings' },
  { method: 'PATCH', path: '/visits/{visitId}/ratings', body: buildPatch({ criterion: 4 }) },
  { method: 'PATCH', path: '/visits/{visitId}/checklist', body: buildPatch({ damp: 'failed' }) },
  { method: 'DELETE', path: '/visits/{visitId}/text-conflicts/{conflictId}' },
  { method: 'GET', path: '/photos' },
  { method: 'POST', path: '/photos', body: buildPhotoCreation('visit') },
  { method: 'PATCH', path: '/photos/{photoId}', body: buildPatch({ width: 9 }), isOwnerOnly: true },
  { method: 'DELETE', path: '/photos/{photoId}', isOwnerOnly: true },
  { method: 'POST', path: '/photos/{photoId}/upload-url', isOwnerOnly: true },
  { method: 'POST', path: '/photos/{photoId}/download-url' },
  { method: 'GET', path: '/invitations', isOwnerOnly: true },
  { method: 'POST', path: '/invitations', isOwnerOnly: true },
  { method: 'DELETE', path: '/invitations/{invitationId}', isOwnerOnly: true },
  { method: 'GET', path: '/members' },
  { method: 'DELETE', path: '/members/{userId}', isOwnerOnly: true },
];

const ACCOUNT_ROUTES = [
  { method: 'DELETE', path: '/auth/session' },
  { method: 'GET', path: '/me' },
  { method: 'PATCH', path: '/me', body: { displayName: 'Léa' } },
  { method: 'DELETE', path: '/me' },
  { method: 'GET', path: '/searches' },
  { method: 'POST', path: '/searches', body: buildSearchCreation() },
  { method: 'POST', path: '/invitations/redeem', body: { code: 'AAAAAAAA' } },
];

const ROUTES_WITHOUT_SESSION = [
  'GET /health',
  'GET /join/{code}',
  'GET /v1/openapi.json',
  'GET /v1/articles',
  'POST /v1/auth/codes',
  'POST /v1/auth/sessions',
  'POST /v1/auth/refresh',
  'GET /v1/files/{searchId}/{photoId}/{size}',
  'PUT /v1/files/{searchId}/{photoId}/{size}',
];

/** Returns the path parameters of a new search whose records the owner created. */
async function createPathParameters(): Promise<Record<string, string>> {
  const search = await createSearch(owner);
  await addMember(owner, search, member);
  await addMember(owner, search, revokedMember);
  await owner.delete(`${search.path}/members/${revokedMember.id}`);
  const criterion = await createCriterion(owner, search, { id: 'criterion' });
  const visit = await createVisit(owner, search, { id: 'visit' });
  const photo = await createPhoto(owner, search, visit);
  await uploadPhoto(owner, photo);
  const invitation = await createInvitation(owner, search);

  return {
    searchId: search.id,
    criterionId: criterion.id,
    visitId: visit.id,
    photoId: photo.id,
    invitationId: invitation.id,
    conflictId: 'conflict',
    userId: revokedMember.id,
  };
}

function fillPath(pathTemplate: string, parameters: Record<string, string>) {
  return pathTemplate.replace(/{(\w+)}/g, (_placeholder, name) => String(parameters[name]));
}

/** Shared by the requests that are refused, since they change nothing. */
const sharedParameters = await createPathParameters();

describe.each(SEARCH_ROUTES)('$method $path', ({ method, path, body, isOwnerOnly }) => {
  const successStatus = method === 'DELETE' ? 204 : 200;

  test.each([
    { role: 'the owner', client: owner, status: successStatus },
    { role: 'a member', client: member, status: isOwnerOnly ? 409 : successStatus },
  ])('returns $status for $role', async ({ client, status }) => {
    const parameters = await createPathParameters();

    expect(await client.send(method, fillPath(SEARCH_PATH + path, parameters), body)).toMatchObject(
      { status },
    );
  });

  test.each([
    { role: 'a revoked member', client: revokedMember, status: 403, code: 'membership_required' },
    { role: 'a non-member', client: nonMember, status: 403, code: 'membership_required' },
    { role: 'no token', client: anonymousClient, status: 401, code: 'unauthorized' },
  ])('returns $status for $role', async ({ client, status, code }) => {
    const response = await client.send(
      method,
      fillPath(SEARCH_PATH + path, sharedParameters),
      body,
    );

    expect(response).toMatchObject({ status, body: { code } });
  });
});

describe.each(ACCOUNT_ROUTES)('$method $path', ({ method, path, body }) => {
  test.each([
    { credential: 'no token', token: undefined },
    { credential: 'an unknown token', token: 'unknown' },
    { credential: 'a refresh token', token: owner.refreshToken },
  ])('returns 401 for $credential', async ({ token }) => {
    const response = await new ApiClient(server.url, token).send(method, path, body);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

test('the OpenAPI document lists exactly the routes of these tables', async () => {
  const { paths } = await anonymousClient.get('/openapi.json');

  const documentedRoutes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const expectedRoutes = [
    ...SEARCH_ROUTES.map(({ method, path }) => `${method} /v1${SEARCH_PATH}${path}`),
    ...ACCOUNT_ROUTES.map(({ method, path }) => `${method} /v1${path}`),
    ...ROUTES_WITHOUT_SESSION,
  ];
  expect(documentedRoutes.sort()).toEqual(expectedRoutes.sort());
});
