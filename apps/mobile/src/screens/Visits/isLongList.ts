import type { SearchStore } from '../../stores/SearchStore';

const MIN_LONG_LIST_LENGTH = 8;

/** A long list offers compact rows and the filters. */
export function isLongList(search: SearchStore): boolean {
  return search.visits.all.length >= MIN_LONG_LIST_LENGTH;
}
