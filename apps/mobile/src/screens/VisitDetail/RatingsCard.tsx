import { useLingui } from '@lingui/react/macro';
import { MAX_SCORE, MAX_STARS } from '@property-visit-notes/domain';
import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, ListGroup, ProgressBar, Row, Stars, Text } from '../../components';
import { getScoreColorName, SPACING } from '../../theme';
import { useMemberName } from '../shared/useMemberName';
import { NoPrioritiesBanner } from './NoPrioritiesBanner';
import type { ScoredVisitProps } from './VisitProps';

export const RatingsCard = observer(function RatingsCard({
  search,
  visit,
  profile,
  onLayout,
}: ScoredVisitProps & Pick<ViewProps, 'onLayout'>): ReactNode {
  const { t } = useLingui();
  const memberName = useMemberName(search)(profile.id);
  const ratings = search.ratings.getRatings(profile.id, visit.id);
  const { score } = profile.getVisitScore(visit.id);
  const isWeighted = ({ id }: { id: string }): boolean => (profile.weights[id] ?? 0) > 0;
  const criteria = partition(search.criteria.all, isWeighted).flat();

  return (
    <View onLayout={onLayout} style={styles.section}>
      {!profile.hasWeights && <NoPrioritiesBanner search={search} profile={profile} />}
      {criteria.length > 0 && (
        <ListGroup>
          <Row style={styles.row}>
            <Text role="heading" variant="caption" color="textSecondary" style={styles.fill}>
              {profile === search.ownProfile ? t`My ratings` : t`${memberName}’s ratings`}
            </Text>
            <Text variant="caption" color="textSecondary">{t`Gap to ideal`}</Text>
          </Row>
          {criteria.map((criterion) => (
            <RatingRow
              key={criterion.id}
              name={criterion.name}
              stars={ratings[criterion.id] ?? null}
              isIgnored={profile.hasWeights && !isWeighted(criterion)}
            />
          ))}
          {score !== null && (
            <Row accessible gap="md" style={styles.row}>
              <Text weight="semibold">{t`Ideal gap`}</Text>
              <ProgressBar
                fraction={score / MAX_SCORE}
                color={getScoreColorName(score)}
                style={styles.fill}
              />
              <Text isTabular weight="semibold">
                {MAX_SCORE - score}
              </Text>
            </Row>
          )}
        </ListGroup>
      )}
    </View>
  );
});

interface RatingRowProps {
  name: string;
  stars: number | null;
  isIgnored: boolean;
}

function RatingRow({ name, stars, isIgnored }: RatingRowProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row style={styles.row}>
      <View style={styles.fill}>
        <Text>{name}</Text>
        {isIgnored && (
          <Text variant="small" color="textSecondary">{t`Not counted in the score`}</Text>
        )}
      </View>
      {stars === null ? (
        <Text variant="caption" color="textSecondary">{t`Not rated`}</Text>
      ) : (
        <>
          <Stars value={stars} />
          <StarGap gap={MAX_STARS - stars} />
        </>
      )}
    </Row>
  );
}

function StarGap({ gap }: { gap: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="img" aria-label={t`Gap to ideal: ${gap}`} style={styles.gap}>
      {gap === 0 ? (
        <Icon icon={Check} size={18} color="scoreHigh" />
      ) : (
        <Text isTabular variant="label" color="textSecondary">{`−${gap}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  gap: { minWidth: SPACING.xxl, alignItems: 'flex-end' },
});
