import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { expectConvergence } from './support/expectConvergence';
import { type EditKind, MAX_CHOICE } from './support/randomEdits';
import { listRecordIds, Simulation, type Step } from './support/Simulation';
import { startSyncServer } from './support/startSyncServer';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 1);
const MS_PER_DAY = 24 * 60 * 60 * 1000;

const WEIGHTS_BY_EDIT_KIND: Record<EditKind, number> = {
  appendText: 8,
  typeInDraft: 7,
  submitDrafts: 3,
  addConflictToText: 3,
  createVisit: 2,
  setRating: 2,
  setPrice: 1,
  tickChecklist: 1,
  setWeight: 1,
  addCriterion: 1,
  moveCriterion: 1,
  addPhoto: 2,
  deleteVisit: 2,
  deleteCriterion: 1,
  deletePhoto: 1,
};

function generateStep(type: Step['type'], fields: Record<string, fc.Arbitrary<unknown>>) {
  return fc.record({ type: fc.constant(type), phoneIndex: fc.nat(2), ...fields });
}

const editKinds = Object.entries(WEIGHTS_BY_EDIT_KIND).flatMap(([kind, weight]) =>
  Array(weight).fill(kind),
);
const editStep = generateStep('edit', {
  kind: fc.constantFrom(...editKinds),
  choice: fc.nat(MAX_CHOICE),
});
const requestEvent = fc.oneof(
  fc.constant('none'),
  editStep,
  fc.constantFrom('none', 'failRequest', 'dropResponse', 'dropResponse', 'killApp'),
);
const syncStep = generateStep('sync', { requestEvents: fc.array(requestEvent, { maxLength: 8 }) });
const step = fc.oneof(
  { arbitrary: editStep, weight: 12 },
  { arbitrary: syncStep, weight: 8 },
  generateStep('setOnline', { isOnline: fc.boolean() }),
  generateStep('setClock', { skewMs: fc.constantFrom(0, -MS_PER_DAY, MS_PER_DAY) }),
);
const schedule = fc.array(step, { minLength: 40, maxLength: 60 });

const server = await startSyncServer();

/** A word typed in a visit that was then deleted must have reached the server or be in a draft. */
function listLostWords({ history }: Simulation) {
  const lostWords = history.typedWords.filter(({ word, visitId, phone }) => {
    const deletingPhones = history.listDeletingPhones(visitId);
    if (deletingPhones.includes(phone)) return false;
    const locations =
      deletingPhones.length === 0
        ? phone.search.visits.requireVisit(visitId)
        : [phone.network.responseBodies, phone.search.drafts.all];
    return !JSON.stringify(locations).includes(word);
  });
  return lostWords.map(({ word }) => word);
}

/** A photo of a visit that another member deleted must have been sent or be in a draft. */
function listLostPhotoIds({ history }: Simulation) {
  const lostPhotos = history.addedPhotos.filter(({ photoId, visitId, phone }) => {
    const deletingPhones = history.listDeletingPhones(visitId);
    if (deletingPhones.length === 0 || deletingPhones.includes(phone)) return false;
    if (history.deletions.some(({ recordId }) => recordId === photoId)) return false;
    const uploadLines = phone.network.requestLines.filter((line) => line.startsWith('PUT'));
    return !JSON.stringify([uploadLines, phone.search.drafts.all]).includes(photoId);
  });
  return lostPhotos.map(({ photoId }) => photoId);
}

async function runSchedule(steps: Step[]) {
  const simulation = await Simulation.create(server);
  const { history, phones } = simulation;

  for (const scheduledStep of steps) await simulation.runStep(scheduledStep);
  await simulation.syncUntilConverged();

  await expectConvergence(...phones);
  const expectedIds = history.createdIds.filter(
    (id) => history.listDeletingPhones(id).length === 0,
  );
  expect(listRecordIds(phones[0]).sort()).toEqual(expectedIds.sort());
  expect(listLostWords(simulation)).toEqual([]);
  expect(listLostPhotoIds(simulation)).toEqual([]);
  for (const phone of phones) phone.closeApp();
}

test(
  'three phones end with the server’s rows and every word and photo, whatever the schedule',
  { timeout: 60_000 + SCHEDULE_COUNT * 20_000 },
  () =>
    fc.assert(fc.asyncProperty(schedule, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      endOnFailure: true,
    }),
);
