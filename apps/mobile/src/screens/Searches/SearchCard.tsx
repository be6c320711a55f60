import { useLingui } from '@lingui/react/macro';
import { getDefaultListingType } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, ScoreRing, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/formatters';
import { getVisitCountLabel, GOAL_LABELS } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { MemberSummary } from '../shared/MemberSummary';
import { PhotoCollage } from './PhotoCollage';

/** The avatars move below the text rather than leave it narrower than this. */
const MIN_TEXT_WIDTH = 160;

export const SearchCard = observer(function SearchCard({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const summary = useSearchSummary(search);
  const { title, goal } = search.record;
  const bestScore =
    search.ownProfile.rankedVisits.find(({ rank }) => rank === 1)?.visitScore.score ?? null;

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.push(`/searches/${search.id}`)}
      style={styles.card}
    >
      <PhotoCollage search={search} />
      <Badge tone="overlay" label={t(GOAL_LABELS[goal])} style={styles.goal} />
      <Row gap="md" style={styles.body}>
        <Row style={styles.details}>
          <View style={styles.texts}>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
          {search.members.isShared && <MemberSummary search={search} />}
        </Row>
        {bestScore !== null && (
          <View style={styles.score}>
            <ScoreRing key={search.id} size="small" score={bestScore} />
            <Text variant="small" color="textSecondary">
              {t({ message: 'Best', context: 'best score' })}
            </Text>
          </View>
        )}
      </Row>
    </Card>
  );
});

/** Returns the visit count, followed by the budget when the search has one. */
function useSearchSummary(search: SearchStore): string {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const { goal, budget, currency } = search.record;
  const visitCountLabel = t(getVisitCountLabel(goal, search.visits.all.length));
  if (budget === null || goal === 'sell') return visitCountLabel;

  const amount = formatPrice({ price: budget, listingType: getDefaultListingType(goal) }, currency);
  return t`${visitCountLabel} · up to ${amount}`;
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg },
  goal: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  body: { padding: SPACING.lg },
  details: { flex: 1, flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  score: { alignItems: 'center', gap: 2 },
});
