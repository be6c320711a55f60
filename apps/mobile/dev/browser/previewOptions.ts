import { z } from 'zod';

import { isScenarioName, type ScenarioName } from '../fakes/scenarios/loadScenario';

const STORAGE_KEY = 'previewOptions';

const previewOptionsSchema = z
  .object({
    /** Runs on the in-memory fakes with this sample data, instead of the API. */
    scenario: z.custom<ScenarioName>((value) => isScenarioName(String(value))),
    apiUrl: z.url(),
    /** The simulated phone's language; by default, the browser's. */
    language: z.enum(['en', 'fr']),
    camera: z.enum(['allowed', 'denied']),
    network: z.enum(['online', 'offline']),
    /** `full` fails every write; `unreadable` fails to open the database. */
    storage: z.enum(['working', 'full', 'unreadable']),
  })
  .partial();

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/**
 * Reads the options from the query string, and removes them so that the router never sees them.
 * They last until the tab closes or an address gives other options.
 */
export function takePreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const queryOptions = previewOptionsSchema.parse(Object.fromEntries(url.searchParams));
  const optionNames = Object.keys(queryOptions);

  if (optionNames.length > 0) {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(queryOptions));
    for (const name of optionNames) url.searchParams.delete(name);
    window.history.replaceState(null, '', url);
  }
  return previewOptionsSchema.parse({
    scenario: process.env.EXPO_PUBLIC_SCENARIO,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  });
}
