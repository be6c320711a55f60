import { deburr } from 'es-toolkit';

import type { Visit } from './entities/visit';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Matches a visit whose address contains every word of `query`, ignoring case and accents. */
export function createVisitTextMatcher(
  query: string,
): (visit: Pick<Visit, 'addressLabel'>) => boolean {
  const words = normalizeText(query).split(/\s+/);
  return ({ addressLabel }) => {
    const address = normalizeText(addressLabel);
    return words.every((word) => address.includes(word));
  };
}
