import { useLingui } from '@lingui/react/macro';
import { listUpcomingVisits } from '@property-visit-notes/domain';
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text, useAnnouncement } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { getVisitCountLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { isLongList } from './isLongList';
import { SortButton } from './SortButton';

export interface VisitToolbarProps {
  search: SearchStore;
  /** How many visits the filter matches; null while it is closed. */
  matchCount: number | null;
  onOpenFilter: () => void;
}

export const VisitToolbar = observer(function VisitToolbar({
  search,
  matchCount,
  onOpenFilter,
}: VisitToolbarProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const nowMs = useNow();
  const { hasCompactRows } = search.preferences;

  function describeCounts(): string {
    const visitCountLabel = t(getVisitCountLabel(search.record.goal, search.visits.all.length));
    if (matchCount !== null) return t`${matchCount} of ${visitCountLabel}`;
    const upcomingCount = listUpcomingVisits(search.visits.all, nowMs).length;
    return upcomingCount === 0
      ? visitCountLabel
      : t`${visitCountLabel} · ${upcomingCount} upcoming`;
  }

  const countsText = describeCounts();
  useAnnouncement(matchCount === null ? null : countsText);

  return (
    <Row style={styles.toolbar}>
      <Text variant="caption" color="textSecondary" style={styles.counts}>
        {countsText}
      </Text>
      {isLongList(search) && (
        <Row style={styles.iconButtons}>
          {matchCount === null && (
            <IconButton
              icon={Search}
              color="primary"
              label={t`Filter the list`}
              onPress={onOpenFilter}
            />
          )}
          <IconButton
            icon={hasCompactRows ? GalleryVertical : LayoutList}
            color="primary"
            label={hasCompactRows ? t`Show large cards` : t`Show compact rows`}
            onPress={() =>
              save(() => search.updatePreferences({ hasCompactRows: !hasCompactRows }))
            }
          />
        </Row>
      )}
      <SortButton search={search} />
    </Row>
  );
});

const styles = StyleSheet.create({
  // The buttons' touch targets already leave space around the text.
  toolbar: { marginTop: -SPACING.sm },
  counts: { flex: 1 },
  iconButtons: { gap: 0 },
});
