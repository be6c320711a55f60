import { eq } from 'drizzle-orm';

import type { Transaction } from './Database';
import { searches, searchTombstones } from './schema';

/** An `unknown` search was never created, or was created after a backup that is now restored. */
export async function selectSearchState(
  transaction: Transaction,
  searchId: string,
): Promise<'stored' | 'deleted' | 'unknown'> {
  const searchCount = await transaction.$count(searches, eq(searches.id, searchId));
  if (searchCount > 0) return 'stored';

  const tombstoneCount = await transaction.$count(
    searchTombstones,
    eq(searchTombstones.searchId, searchId),
  );
  return tombstoneCount > 0 ? 'deleted' : 'unknown';
}
