import { describe, expect, test } from 'vitest';

import { createFieldVersions, type FieldChange, mergeChanges } from '../src';

const alice = { userId: 'alice', sessionId: 'alice-phone', syncTimestamp: 1_000 };
const bob = { userId: 'bob', sessionId: 'bob-phone', syncTimestamp: 2_000 };

/** Returns a record that `alice` created with sequence 1. */
function buildRecord(overrides = {}) {
  const fields = { price: 100, rooms: 2, notes: 'original', addressLabel: 'Rue A', ...overrides };
  return { fields, fieldVersions: createFieldVersions(fields, alice, 1) };
}

function buildChange(value: unknown, overrides: Partial<FieldChange> = {}): FieldChange {
  return { value, updatedAt: 500, sequence: 2, ...overrides };
}

describe('field values', () => {
  test.each([
    { updatedAt: 499, expectedPrice: 200 },
    { updatedAt: 500, expectedPrice: 300 },
    { updatedAt: 501, expectedPrice: 300 },
  ])(
    'a change at $updatedAt over one at 500 gives $expectedPrice',
    ({ updatedAt, expectedPrice }) => {
      const stored = mergeChanges(buildRecord(), { price: buildChange(200) }, alice);

      const merged = mergeChanges(stored, { price: buildChange(300, { updatedAt }) }, bob);

      expect(merged.fields.price).toBe(expectedPrice);
    },
  );

  test('accepts an older change to another field', () => {
    const stored = mergeChanges(buildRecord(), { price: buildChange(200) }, alice);

    const merged = mergeChanges(stored, { rooms: buildChange(3, { updatedAt: 1 }) }, bob);

    expect(merged).toMatchObject({ fields: { price: 200, rooms: 3 }, updatedAt: 500 });
  });

  test('accepts the first change to a field that has no version', () => {
    const merged = mergeChanges({ fields: {}, fieldVersions: {} }, { shops: buildChange(0) }, bob);

    expect(merged.fields).toEqual({ shops: 0 });
  });

  test('clamps updatedAt to syncTimestamp', () => {
    const changes = { price: buildChange(200, { updatedAt: 9_999 }) };

    expect(mergeChanges(buildRecord(), changes, alice).updatedAt).toBe(alice.syncTimestamp);
  });

  test('skips a retry from a fast clock that follows a later edit', () => {
    const retriedChanges = { price: buildChange(200, { updatedAt: 9_999 }) };
    const afterAlice = mergeChanges(buildRecord(), retriedChanges, alice);
    const afterBob = mergeChanges(
      afterAlice,
      { price: buildChange(300, { updatedAt: 1_500 }) },
      bob,
    );

    const merged = mergeChanges(afterBob, retriedChanges, { ...alice, syncTimestamp: 3_000 });

    expect(merged).toEqual(afterBob);
  });

  test('skips a change whose sequence is not above that of the creation', () => {
    const merged = mergeChanges(buildRecord(), { price: buildChange(200, { sequence: 1 }) }, alice);

    expect(merged.fields.price).toBe(100);
  });

  test('compares sequences within one session only', () => {
    const merged = mergeChanges(buildRecord(), { price: buildChange(200, { sequence: 0 }) }, bob);

    expect(merged.fields.price).toBe(200);
  });

  test('compares sequences within one field only', () => {
    const stored = mergeChanges(buildRecord(), { price: buildChange(200, { sequence: 9 }) }, alice);

    expect(mergeChanges(stored, { rooms: buildChange(3) }, alice).fields.rooms).toBe(3);
  });

  test('does not mutate the stored record', () => {
    const stored = buildRecord();

    mergeChanges(stored, { price: buildChange(200) }, bob);

    expect(stored).toEqual(buildRecord());
  });
});

describe('text conflicts', () => {
  test('keeps a replaced text that the author had not seen', () => {
    const changes = { notes: buildChange('from Bob', { baseValue: '' }) };

    expect(mergeChanges(buildRecord(), changes, bob).newTextConflicts).toEqual([
      { field: 'notes', text: 'original', authorId: 'alice' },
    ]);
  });

  test('keeps the text of a change that is not accepted', () => {
    const stored = mergeChanges(buildRecord(), { notes: buildChange('from Alice') }, alice);

    const merged = mergeChanges(stored, { notes: buildChange('from Bob', { updatedAt: 1 }) }, bob);

    expect(merged.newTextConflicts).toEqual([
      { field: 'notes', text: 'from Bob', authorId: 'bob' },
    ]);
  });

  test('adds no second conflict when a change that was not accepted is retried', () => {
    const stored = mergeChanges(buildRecord(), { notes: buildChange('from Alice') }, alice);
    const changes = { notes: buildChange('from Bob', { updatedAt: 1 }) };

    const merged = mergeChanges(mergeChanges(stored, changes, bob), changes, bob);

    expect(merged.newTextConflicts).toEqual([]);
  });

  test.each([
    { reason: 'equals baseValue', notes: 'seen', author: bob },
    { reason: 'came from the same session', notes: 'unseen', author: alice },
    { reason: 'is empty', notes: '', author: bob },
    { reason: 'equals the result', notes: 'edited', author: bob },
  ])('adds no conflict when the replaced text $reason', ({ notes, author }) => {
    const changes = { notes: buildChange('edited', { baseValue: 'seen' }) };

    expect(mergeChanges(buildRecord({ notes }), changes, author).newTextConflicts).toEqual([]);
  });

  test('adds no conflict for a field other than pros, cons and notes', () => {
    const merged = mergeChanges(buildRecord(), { addressLabel: buildChange('Rue B') }, bob);

    expect(merged.newTextConflicts).toEqual([]);
  });
});
