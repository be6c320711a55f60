import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { NextVisitBanner } from '../shared/NextVisitBanner';
import { NoScoresNotice } from '../shared/NoScoresNotice';
import { ProfilePicker } from '../shared/ProfilePicker';
import { SyncBanner } from '../shared/SyncBanner';
import { DraftRows } from './DraftRows';
import { VisitToolbar, type VisitToolbarProps } from './VisitToolbar';

/** Keeps only the toolbar while the filter is open, so that the matches show above the keyboard. */
export const VisitListHeader = observer(function VisitListHeader(
  props: VisitToolbarProps,
): ReactNode {
  const { search, matchCount } = props;
  return (
    <View style={styles.header}>
      {matchCount === null && (
        <>
          <SyncBanner />
          <ProfilePicker search={search} />
          <NoScoresNotice search={search} />
          <NextVisitBanner visits={search.visits.all} />
          <DraftRows search={search} />
        </>
      )}
      <VisitToolbar {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingTop: SPACING.md } });
