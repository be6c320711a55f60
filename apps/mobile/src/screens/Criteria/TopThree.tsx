import { useLingui } from '@lingui/react/macro';
import type { RankedVisit } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card, Row, ScoreText, Text } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitCover } from '../shared/VisitCover';

const TILE_COUNT = 3;
/** The text before the first comma, unless that comma follows a street number: "12, rue Vitton". */
const FIRST_ADDRESS_PART = /^[\d\s,]*[^,]+/;

/** Keeps three slots whatever the ranking, so that the sliders below do not move during a drag. */
export const TopThree = observer(function TopThree({ search }: { search: SearchStore }): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const topVisits = search.ownProfile.rankedVisits.filter(
    ({ rank }) => rank !== null && rank <= TILE_COUNT,
  );

  return (
    <View style={styles.container}>
      <Text role="heading" variant="caption" color="textSecondary">
        {t`Your top three, live`}
      </Text>
      <Row style={styles.tiles}>
        {topVisits.map((rankedVisit) => (
          <Animated.View key={rankedVisit.visit.id} layout={LinearTransition} style={styles.slot}>
            <VisitTile search={search} rankedVisit={rankedVisit} />
          </Animated.View>
        ))}
        {range(topVisits.length + 1, TILE_COUNT + 1).map((rank) => (
          <View key={rank} aria-hidden style={[styles.slot, styles.emptySlot]}>
            <Text variant="small" color="textSecondary">
              {t`No. ${rank}`}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
});

interface VisitTileProps {
  search: SearchStore;
  rankedVisit: RankedVisit;
}

function VisitTile({ search, rankedVisit: { visit, visitScore } }: VisitTileProps): ReactNode {
  const styles = useStyles();
  const openVisit = useOpenVisit();
  const [shortLabel = visit.addressLabel] = FIRST_ADDRESS_PART.exec(visit.addressLabel) ?? [];

  return (
    <Card isPadded={false} onPress={() => openVisit(visit)} style={styles.tile}>
      <VisitCover search={search} visit={visit} style={styles.cover} />
      <Text variant="small" weight="medium" numberOfLines={1} style={styles.address}>
        {shortLabel}
      </Text>
      <View style={styles.score}>
        <ScoreText variant="label" score={visitScore.score} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  tiles: { alignItems: 'stretch' },
  slot: { flex: 1, minWidth: 0, minHeight: 84 },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  tile: { flexGrow: 1, borderRadius: RADIUS.button },
  cover: { flexGrow: 1, minHeight: 40 },
  address: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  score: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
