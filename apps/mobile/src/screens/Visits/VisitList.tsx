import { useLingui } from '@lingui/react/macro';
import {
  filterRankedVisits,
  getDefaultListingType,
  sortRankedVisits,
  type VisitFilter,
} from '@property-visit-notes/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition, ReduceMotion } from 'react-native-reanimated';

import { Button, EmptyState, FLOATING_BUTTON_CLEARANCE } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { isLongList } from './isLongList';
import { VisitCard } from './VisitCard';
import { VisitListHeader } from './VisitListHeader';
import { VisitRow } from './VisitRow';

const EMPTY_FILTER: VisitFilter = { query: '', status: null };
const REORDER_TRANSITION = LinearTransition.reduceMotion(ReduceMotion.System);
/** In screen heights: the visible one, and two on each side. */
const RENDER_WINDOW_SIZE = 5;

interface VisitListProps {
  search: SearchStore;
  /** Null while the filter is closed. */
  filter: VisitFilter | null;
  onFilterChange: (filter: VisitFilter | null) => void;
}

export const VisitList = observer(function VisitList({
  search,
  filter,
  onFilterChange,
}: VisitListProps): ReactNode {
  const { t } = useLingui();
  const refreshControl = useSyncRefreshControl();
  const { sortOrder, hasCompactRows } = search.preferences;
  const isCompact = hasCompactRows && isLongList(search);
  const VisitItem = isCompact ? VisitRow : VisitCard;
  const rankedVisits = sortRankedVisits(
    filterRankedVisits(search.selectedProfile.rankedVisits, filter ?? EMPTY_FILTER),
    sortOrder,
    getDefaultListingType(search.record.goal),
  );

  // Not a FlashList: a layout transition would also animate the cells that it recycles on scroll.
  return (
    <Animated.FlatList
      data={rankedVisits}
      keyExtractor={({ visit }) => visit.id}
      renderItem={({ item }) => (
        <View style={isCompact ? styles.rowCell : styles.cardCell}>
          <VisitItem search={search} rankedVisit={item} />
        </View>
      )}
      ListHeaderComponent={
        <VisitListHeader
          search={search}
          matchCount={filter && rankedVisits.length}
          onOpenFilter={() => onFilterChange(EMPTY_FILTER)}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t`Nothing matches`}
          description={t`Try fewer words, or another status.`}
        >
          <Button
            variant="tonal"
            label={t`Show the whole list`}
            onPress={() => onFilterChange(null)}
          />
        </EmptyState>
      }
      itemLayoutAnimation={REORDER_TRANSITION}
      // Android's default detaches the off-screen cells that a transition moves into view.
      removeClippedSubviews={false}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cardCell: { paddingBottom: SPACING.md },
  rowCell: { paddingBottom: SPACING.sm },
});
