import type { Visit } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchStore } from '../../stores/SearchStore';
import { RADIUS } from '../../theme';
import { VisitCover } from './VisitCover';

/** The cover photo at the start of a list row. */
export function VisitThumbnail({
  search,
  visit,
}: {
  search: SearchStore;
  visit: Visit;
}): ReactNode {
  return <VisitCover search={search} visit={visit} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.input },
});
