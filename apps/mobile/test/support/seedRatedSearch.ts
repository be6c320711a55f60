import type { SearchFields, VisitFields } from '@property-visit-notes/domain';
import { capitalize } from 'es-toolkit';

import { buildSampleRecords } from '../../dev/fakes/scenarios/buildSampleRecords';
import { createPhone } from './createPhone';
import { buildSearchFields, buildVisitFields } from './factories';

/** Weights and stars are in the order Brightness, Quiet, Shops. The user's id is `me`. */
export interface RatedSearch {
  fields?: Partial<SearchFields>;
  weightsByUserId?: Record<string, number[]>;
  minimumStarsByCriterionId?: Record<string, number>;
  /** By address; a visit's id is its address in lower case. */
  visits?: Record<string, Partial<VisitFields> & { stars?: Record<string, (number | null)[]> }>;
}

/** Returns a phone in local mode, so that nothing syncs, holding the search `lyon`. */
export async function seedRatedSearch({
  fields,
  weightsByUserId = { me: [3, 1, 1] },
  minimumStarsByCriterionId,
  visits = {},
}: RatedSearch) {
  const phone = await createPhone();
  phone.stores.device.updateState({ localUserId: 'me' });
  const [owner, ...relatives] = Object.entries(weightsByUserId).map(([userId, weights]) => ({
    userId,
    displayName: capitalize(userId),
    weights,
  }));
  const records = buildSampleRecords({
    ...buildSearchFields(fields),
    id: 'lyon',
    createdAt: '2027-01-01T10:00:00.000Z',
    owner: { ...owner!, minimumStarsByCriterionId },
    relatives,
    criterionNamesById: { brightness: 'Brightness', quiet: 'Quiet', shops: 'Shops' },
    visits: Object.entries(visits).map(([addressLabel, { stars = {}, ...visitFields }]) => ({
      ...buildVisitFields({ addressLabel, ...visitFields }),
      id: addressLabel.toLowerCase(),
      illustrations: [],
      starsByUserId: stars,
    })),
  });
  const { notebook } = phone.stores;
  notebook.writer.commitWrites('lyon', [{ changes: { ...records, photos: [] } }]);
  return { phone, search: notebook.getSearch('lyon')! };
}
