import { expect, test } from 'vitest';

import {
  dateTimeSchema,
  emailSchema,
  invitationCodeSchema,
  recordIdSchema,
  sanitizeText,
  signInCodeSchema,
} from '../../src';

test.each([
  ['removes NUL', 'a\0b', 'ab'],
  ['replaces an unpaired surrogate', 'a\uD83Cb', 'a\uFFFDb'],
  ['keeps a surrogate pair', 'a\uD83C\uDFE0b', 'a\uD83C\uDFE0b'],
])('sanitizeText %s', (_title, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test('an email ignores letter case and surrounding spaces', () => {
  expect(emailSchema.parse(' Camille@Example.com ')).toBe('camille@example.com');
});

test('a sign-in code ignores spaces and dashes', () => {
  expect(signInCodeSchema.parse(' 123-456 ')).toBe('123456');
});

test('an invitation code ignores letter case, spaces and dashes', () => {
  expect(invitationCodeSchema.parse('k7mq – 4xhd')).toBe('K7MQ4XHD');
});

test('a date with an offset is normalized to UTC', () => {
  expect(dateTimeSchema.parse('2027-01-08T12:00:00+02:00')).toBe('2027-01-08T10:00:00.000Z');
});

test.each(['yesterday', '2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z'])(
  'rejects the date %j',
  (text) => {
    expect(dateTimeSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['', '../visit', 'a'.repeat(37), '__proto__', 'constructor'])(
  'rejects the id %j',
  (id) => {
    expect(recordIdSchema.safeParse(id).success).toBe(false);
  },
);
