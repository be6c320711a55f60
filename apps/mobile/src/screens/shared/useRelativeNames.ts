import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';
import { useMemberName } from './useMemberName';

/** Returns the other members' names, as in "Alex and Mum". Call it from an observer. */
export function useRelativeNames(search: SearchStore): string {
  const { formatList } = useFormatters();
  const getMemberName = useMemberName(search);
  const relatives = search.members.active.filter(({ userId }) => userId !== search.ownProfile.id);
  return formatList(relatives.map(({ userId }) => getMemberName(userId)));
}
