import {
  criterionFieldsSchema,
  type Locale,
  LOCALES,
  searchFieldsSchema,
  visitFieldsSchema,
} from '@property-visit-notes/domain';
import { assert, describe, expect, test } from 'vitest';

import { FakeBackend } from '../../../dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../../dev/fakes/createFakeRemoteServices';
import { loadScenario, type ScenarioName } from '../../../dev/fakes/scenarios/loadScenario';
import { openStores } from '../../../src/stores/openStores';
import { createDeviceServices } from '../../support/createDeviceServices';

async function openScenario(name: ScenarioName, locale: Locale = 'en') {
  const deviceServices = await createDeviceServices();
  const backend = new FakeBackend(deviceServices.clock);
  const services = { ...deviceServices, ...createFakeRemoteServices(backend, deviceServices) };
  await loadScenario(name, {
    backend,
    services,
    locale,
    getIllustrationUri: (illustration) => `file:///${illustration}.jpg`,
  });
  return { ...services, ...(await openStores(services)) };
}

test.each([
  ['first-launch', { needsWelcome: true, isSignedIn: false }, []],
  ['empty', { needsWelcome: false, isSignedIn: false }, []],
  ['local', { needsWelcome: false, isSignedIn: false }, ['nantes', 'pornic', 'rennes']],
  ['family', { needsWelcome: false, isSignedIn: true }, ['lyon', 'house']],
] as const)('the %s scenario opens as %o with the searches %j', async (name, state, searchIds) => {
  const { device, notebook } = await openScenario(name);

  expect(device).toMatchObject(state);
  expect(notebook.searches.map(({ record }) => record.id)).toEqual(searchIds);
});

describe.each(['local', 'family', 'scoring-edge-cases', 'long-text', 'limits'] as const)(
  'the %s scenario',
  (name) => {
    test.each(LOCALES)('holds only records that pass validation in %s', async (locale) => {
      const { notebook } = await openScenario(name, locale);

      const results = notebook.searches.flatMap(({ record, criteria, visits }) => [
        searchFieldsSchema.safeParse(record),
        criterionFieldsSchema.array().min(1).safeParse(criteria.all),
        visitFieldsSchema.array().safeParse(visits.all),
      ]);

      expect(results.flatMap(({ error }) => error?.issues ?? [])).toEqual([]);
    });

    test('stores exactly the files of its photos', async () => {
      const { notebook, photoFiles } = await openScenario(name);

      const paths = notebook.searches.flatMap(({ photos }) =>
        photos.all.map(({ localUri }) => localUri),
      );

      expect(new Set(await photoFiles.listPaths())).toEqual(new Set(paths));
    });
  },
);

describe('the family scenario', () => {
  test('has nothing to pull at the first sync', async () => {
    const { notebook, sync } = await openScenario('family');
    const { visits } = notebook.getSearch('lyon')!;
    const visit = visits.requireVisit('austerlitz');

    expect(await sync.syncNow()).toBe('synced');

    expect(visits.requireVisit('austerlitz')).toBe(visit);
  });

  test('gives the phone and the backend the same visits', async () => {
    const { notebook, syncClient } = await openScenario('family');

    const result = await syncClient.getChanges('lyon', 0);

    assert(result.ok);
    expect(new Set(result.value.visits)).toEqual(new Set(notebook.getSearch('lyon')?.visits.all));
  });

  test.each([
    ['ANNECY74', { value: { searchId: 'annecy' } }],
    ['PAST2345', { failure: { code: 'invitation_expired' } }],
  ])('answers the invitation code %s with %j', async (code, expected) => {
    const { syncClient } = await openScenario('family');

    expect(await syncClient.redeemInvitation(code)).toMatchObject(expected);
  });
});
