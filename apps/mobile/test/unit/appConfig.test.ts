import type { ConfigContext } from 'expo/config';
import { afterEach, expect, test, vi } from 'vitest';

import getAppConfig from '../../app.config';

const CONFIG = { name: 'Visit Notes' };

function readConfigOnEas(profile: string, apiUrl?: string) {
  vi.stubEnv('NODE_ENV', 'production');
  vi.stubEnv('EAS_BUILD_PROFILE', profile);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  return getAppConfig({ config: CONFIG } as ConfigContext);
}

afterEach(() => vi.unstubAllEnvs());

test('a development build needs no API address', () => {
  expect(readConfigOnEas('development')).toBe(CONFIG);
});

test('a store build accepts an HTTPS API address', () => {
  expect(readConfigOnEas('production', 'https://notes.example.com')).toBe(CONFIG);
});

test.each([undefined, 'http://notes.example.com'])(
  'a store build refuses the API address %s',
  (apiUrl) => {
    expect(() => readConfigOnEas('production', apiUrl)).toThrow('must be an HTTPS URL');
  },
);
