import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';

function buildEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://notes@localhost/notes',
    SMTP_URL: 'smtps://user:password@smtp.example.com',
    MAIL_FROM: 'Notes <no-reply@example.com>',
    PUBLIC_URL: 'https://notes.example.com',
    PHOTO_DIRECTORY: 'photos',
    SIGNING_SECRET: 's'.repeat(32),
    ...overrides,
  };
}

test('listens on loopback and trusts only a loopback proxy by default', () => {
  expect(parseConfig(buildEnvironment())).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: ['loopback'],
  });
});

test.each(Object.keys(buildEnvironment()))('treats an empty %s as missing', (name) => {
  expect(() => parseConfig(buildEnvironment({ [name]: '' }))).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/notes'],
  ['SMTP_URL', 'smtp.example.com'],
  ['MAIL_FROM', 'Notes'],
  ['PUBLIC_URL', 'notes.example.com'],
  ['PUBLIC_URL', 'http://notes.example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['SIGNING_SECRET', 's'.repeat(31)],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['APP_STORE_URL', 'javascript:alert(1)'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig(buildEnvironment({ [name]: value }))).toThrow(`${name}: `);
});

test.each([
  ['PUBLIC_URL', 'http://localhost:3000', 'http://localhost:3000'],
  ['PUBLIC_URL', 'https://example.com/notes/', 'https://example.com/notes'],
  ['TRUST_PROXY', '10.0.0.0/8, loopback', ['10.0.0.0/8', 'loopback']],
])('parses %s=%s', (name, value, expected) => {
  expect(parseConfig(buildEnvironment({ [name]: value }))).toHaveProperty(name, expected);
});
