import { randomUUID } from 'node:crypto';

import type { FieldChange } from '@property-visit-notes/protocol';
import { mapValues } from 'es-toolkit';
import sharp from 'sharp';

import { buildSearchFields, buildVisitFields } from '../../../../packages/domain/test/factories';

let lastSequence = 0;

export function buildSearchCreation(overrides = {}) {
  return { id: randomUUID(), ...buildSearchFields(), ...overrides };
}

export function buildCriterionCreation(overrides = {}) {
  return { id: randomUUID(), name: 'Brightness', order: 0, ...overrides };
}

export function buildVisitCreation(overrides = {}) {
  return { id: randomUUID(), ...buildVisitFields(), ...overrides };
}

export function buildPhotoCreation(visitId: string, overrides = {}) {
  const takenAt = '2027-01-05T10:05:00.000Z';
  return { id: randomUUID(), visitId, width: 64, height: 48, takenAt, ...overrides };
}

/** Returns a PATCH body. By default it is later than each one built before it. */
export function buildPatch(values: Record<string, unknown>, overrides: Partial<FieldChange> = {}) {
  lastSequence += 1;
  const version = { updatedAt: lastSequence, sequence: lastSequence, ...overrides };
  return { changes: mapValues(values, (value) => ({ value, ...version })) };
}

export function buildImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function buildJpeg(size?: { width: number; height: number }) {
  return buildImage(size).jpeg().toBuffer();
}
