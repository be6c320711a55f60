import type { Database } from './openDatabase';
import { selectSearchRows } from './recordQueries';
import * as tables from './schema';
import type { SearchChanges } from './SearchChanges';

/** Returns the whole content of each search on this phone. */
export function loadSearches(database: Database): SearchChanges[] {
  return database
    .select()
    .from(tables.searches)
    .all()
    .map((search) => ({
      searchId: search.id,
      search,
      preferences: selectSearchRows(database, tables.searchPreferences, search.id)[0]?.preferences,
      members: selectSearchRows(database, tables.members, search.id),
      criteria: selectSearchRows(database, tables.criteria, search.id),
      priorities: selectSearchRows(database, tables.priorities, search.id),
      visits: selectSearchRows(database, tables.visits, search.id),
      ratings: selectSearchRows(database, tables.ratings, search.id),
      photos: selectSearchRows(database, tables.photos, search.id),
      drafts: selectSearchRows(database, tables.drafts, search.id),
    }));
}
