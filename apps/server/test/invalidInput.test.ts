import { MAX_JSON_BODY_BYTES } from '@property-visit-notes/protocol';
import { describe, expect, test } from 'vitest';

import { MS_PER_DAY } from '../src/time';
import { buildPatch, buildVisitCreation } from './support/factories';
import { createOwnedSearch, createVisit } from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();
const { owner, search, criterion, visit } = await createOwnedSearch(server);

const VALIDATION_FAILED = { status: 400, code: 'validation_failed' };

const getFutureDate = (dayCount: number) =>
  new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();

async function postRawVisit(body: string, contentType = 'application/json') {
  const response = await fetch(`${server.url}/v1${search.path}/visits`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.sessionToken}`, 'content-type': contentType },
    body,
  });
  return { status: response.status, ...((await response.json()) as object) };
}

describe('bodies', () => {
  test.each([
    { name: 'empty', body: '' },
    { name: 'truncated', body: '{"id":"a' },
    { name: 'null', body: 'null' },
    { name: 'deeply nested', body: '['.repeat(100_000) + ']'.repeat(100_000) },
    { name: 'an object with a __proto__ key', body: '{"__proto__":{"id":"a"}}' },
    { name: 'plain text', body: 'visit', contentType: 'text/plain' },
    { name: 'XML', body: '<visit/>', contentType: 'application/xml' },
  ])('rejects a body that is $name', async ({ body, contentType }) => {
    expect(await postRawVisit(body, contentType)).toMatchObject(VALIDATION_FAILED);
  });

  test.each([
    ['DELETE', '/visits/unknown', 'application/json', 204],
    ['POST', '/invitations', 'application/json', 200],
    ['POST', '/invitations', 'application/x-www-form-urlencoded', 200],
  ])('accepts %s %s with no body and the type %s', async (method, path, contentType, status) => {
    const response = await fetch(`${server.url}/v1${search.path}${path}`, {
      method,
      headers: { authorization: `Bearer ${owner.sessionToken}`, 'content-type': contentType },
    });

    expect(response.status).toBe(status);
  });

  test('rejects a body above 1 MB', async () => {
    const response = await postRawVisit(JSON.stringify('a'.repeat(MAX_JSON_BODY_BYTES)));

    expect(response).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  test('bounds the length of a validation message', async () => {
    const { body } = await owner.send('PATCH', visit.path, buildPatch({ ['a'.repeat(9999)]: 1 }));

    expect(body.message).toHaveLength(500);
  });
});

describe.each([
  { field: 'price', value: 0 },
  { field: 'price', value: 100_000_001 },
  { field: 'price', value: '245000' },
  { field: 'areaM2', value: 10_001 },
  { field: 'floor', value: -6 },
  { field: 'floor', value: 1.5 },
  { field: 'rooms', value: 51 },
  { field: 'rooms', value: null },
  { field: 'addressLabel', value: ' \0 ' },
  { field: 'notes', value: 'a'.repeat(10_001) },
  { field: 'listingUrl', value: 'javascript:alert(1)' },
  { field: 'visitedAt', value: '2027-02-30T10:00:00.000Z' },
  { field: 'visitedAt', value: '0000-01-01T00:00:00.000Z' },
  { field: 'visitedAt', value: getFutureDate(368) },
])('a visit whose $field is $value', ({ field, value }) => {
  const expectedError = { ...VALIDATION_FAILED, message: expect.stringContaining(field) };

  test('is rejected by POST', async () => {
    await expect(createVisit(owner, search, { [field]: value })).rejects.toMatchObject(
      expectedError,
    );
  });

  test('is rejected by PATCH', async () => {
    const request = owner.patch(visit.path, buildPatch({ [field]: value }));

    await expect(request).rejects.toMatchObject(expectedError);
  });
});

test.each([
  ['a weight of 6', `${search.path}/priorities/${criterion.id}`, buildPatch({ weight: 6 })],
  ['6 stars', `${visit.path}/ratings`, buildPatch({ [criterion.id]: 6 })],
  ['an order above 32 bits', criterion.path, buildPatch({ order: 2 ** 31 })],
  ['an unknown checklist state', `${visit.path}/checklist`, buildPatch({ damp: 'maybe' })],
  ['the key "constructor"', `${visit.path}/checklist`, buildPatch({ constructor: 'passed' })],
  ['a change to createdBy', visit.path, buildPatch({ createdBy: 'other' })],
  ['a change to ownerId', search.path, buildPatch({ ownerId: 'other' })],
  ['an updatedAt above 53 bits', visit.path, buildPatch({ rooms: 2 }, { updatedAt: 1e20 })],
  ['a blank display name', '/me', { displayName: ' ' }],
])('rejects a PATCH with %s', async (_name, path, body) => {
  await expect(owner.patch(path, body)).rejects.toMatchObject(VALIDATION_FAILED);
});

test.each([
  ['a NUL in an id', '/searches/a%00b'],
  ['a path separator in an id', '/searches/..%2F..'],
  ['an id of 200 characters', `/searches/${'a'.repeat(200)}`],
  ['invalid percent-encoding', '/searches/%E0%A4%A'],
  ['a since that is not a number', `${search.path}/changes?since=yesterday`],
  ['a since above 53 bits', `${search.path}/changes?since=1e30`],
  ['an unknown locale', '/articles?locale=de'],
])('rejects a URL with %s', async (_name, path) => {
  await expect(owner.get(path)).rejects.toMatchObject(VALIDATION_FAILED);
});

test('rejects an email that holds a second header line', async () => {
  const request = owner.post('/auth/codes', {
    email: 'a@example.com\r\nBcc: b@example.com',
    locale: 'en',
  });

  await expect(request).rejects.toMatchObject(VALIDATION_FAILED);
});

test('returns not_found for an unknown route', async () => {
  await expect(owner.get('/unknown')).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

test.each([
  { name: 'a NUL', fields: { notes: 'a\0b' }, expected: { notes: 'ab' } },
  { name: 'an unpaired surrogate', fields: { notes: '\uD83C🏠' }, expected: { notes: '\uFFFD🏠' } },
  { name: 'SQL syntax', fields: { notes: "'; select $1 -- \\u0000" } },
  { name: 'the smallest positive price', fields: { price: Number.MIN_VALUE } },
  { name: 'the earliest date', fields: { visitedAt: '1900-01-01T00:00:00.000Z' } },
  { name: 'a date 365 days ahead', fields: { visitedAt: getFutureDate(365) } },
])('stores a visit with $name', async ({ fields, expected = fields }) => {
  const creation = buildVisitCreation(fields);

  await owner.post(`${search.path}/visits`, creation);

  expect(await owner.get(`${search.path}/visits`)).toContainEqual(
    expect.objectContaining({ id: creation.id, ...expected }),
  );
});

test('stores a text conflict that held a NUL and an unpaired surrogate', async () => {
  const { path } = await createVisit(owner, search);
  await owner.patch(path, buildPatch({ notes: 'Latest' }));

  const merged = await owner.patch(path, buildPatch({ notes: 'a\0b\uD83C' }, { updatedAt: 0 }));

  expect(merged.textConflicts).toMatchObject([{ text: 'ab\uFFFD' }]);
});
