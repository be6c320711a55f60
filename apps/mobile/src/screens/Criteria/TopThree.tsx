import { useLingui } from '@lingui/react/macro';
import { type RankedVisit, shortenAddress } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card, Row, ScoreText, Text } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { createThemedStyles, RADIUS, SPACING, TEXT_STYLES } from '../../theme';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitCover } from '../shared/VisitCover';

const TILE_COUNT = 3;
const COVER_HEIGHT = 48;
const ADDRESS_LINE_COUNT = 2;
const CAPTION_HEIGHT = ADDRESS_LINE_COUNT * TEXT_STYLES.small.lineHeight + SPACING.sm;

/** Keeps its height whatever the ranking, so that the sliders below do not move during a drag. */
export const TopThree = observer(function TopThree({ search }: { search: SearchStore }): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const topVisits = search.ownProfile.rankedVisits.filter(
    ({ rank }) => rank !== null && rank <= TILE_COUNT,
  );
  const visits = topVisits.map(({ visit }) => visit);

  return (
    <View style={styles.container}>
      <Text role="heading" variant="caption" color="textSecondary">
        {t`Your top three, live`}
      </Text>
      <Row style={[styles.tiles, { height: COVER_HEIGHT + CAPTION_HEIGHT * fontScale }]}>
        {topVisits.map((rankedVisit) => (
          <Animated.View key={rankedVisit.visit.id} layout={LinearTransition} style={styles.slot}>
            <VisitTile
              search={search}
              rankedVisit={rankedVisit}
              address={shortenAddress(rankedVisit.visit, visits)}
            />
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
  address: string;
}

function VisitTile({
  search,
  rankedVisit: { visit, visitScore },
  address,
}: VisitTileProps): ReactNode {
  const styles = useStyles();
  const openVisit = useOpenVisit();

  return (
    <Card isPadded={false} onPress={() => openVisit(visit)} style={styles.tile}>
      <VisitCover search={search} visit={visit} style={styles.cover} />
      <View style={styles.caption}>
        <Text variant="small" weight="medium" numberOfLines={ADDRESS_LINE_COUNT}>
          {address}
        </Text>
      </View>
      <View style={styles.score}>
        <ScoreText variant="label" score={visitScore.score} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  tiles: { alignItems: 'stretch' },
  slot: { flex: 1, minWidth: 0 },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  tile: { flexGrow: 1, borderRadius: RADIUS.button },
  cover: { height: COVER_HEIGHT },
  caption: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  score: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
