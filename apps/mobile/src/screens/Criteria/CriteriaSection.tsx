import { useLingui } from '@lingui/react/macro';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Row, Screen, Text } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { CopyPrioritiesButton } from '../shared/CopyPrioritiesButton';
import { AddCriterionControls } from './AddCriterionControls';
import { AddFirstVisitButton } from './AddFirstVisitButton';
import { CriterionList } from './CriterionList';
import { TopThree } from './TopThree';

interface SectionProps {
  search: SearchStore;
}

export const CriteriaSection = observer(function CriteriaSection({
  search,
}: SectionProps): ReactNode {
  const { t } = useLingui();
  const hasRatings = Object.keys(search.ownProfile.ratingsByVisitId).length > 0;
  const hasCriteria = search.criteria.all.length > 0;
  const hasVisits = search.visits.all.length > 0;

  return (
    <Screen
      topBar={hasRatings && <TopThree search={search} />}
      bottomBar={
        hasCriteria && !search.ownProfile.hasWeights ? (
          <ZeroWeightsNotice search={search} />
        ) : (
          !hasVisits && <AddFirstVisitButton search={search} />
        )
      }
    >
      {!hasCriteria ? (
        <EmptyState
          icon={SlidersHorizontal}
          title={t`No criteria yet`}
          description={t`Add what matters to you. Each home is scored on it.`}
        />
      ) : (
        <>
          {!hasRatings && <Introduction search={search} />}
          <CriterionList search={search} />
        </>
      )}
      <AddCriterionControls search={search} />
    </Screen>
  );
});

const Introduction = observer(function Introduction({ search }: SectionProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title">
        {search.record.goal === 'sell' ? t`What matters to buyers?` : t`What matters to you?`}
      </Text>
      <Text color="textSecondary">{t`The higher a priority, the more it counts in your scores.`}</Text>
    </View>
  );
});

/** Pinned below the sliders: above them, its removal would move the one being dragged. */
function ZeroWeightsNotice({ search }: SectionProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row style={styles.notice}>
      <View style={styles.noticeTexts}>
        <Text variant="label" weight="semibold">{t`All your priorities are at 0`}</Text>
        <Text variant="caption" color="textSecondary">{t`Raise at least one to get scores.`}</Text>
      </View>
      <CopyPrioritiesButton search={search} variant="tonal" />
    </Row>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingTop: SPACING.xs },
  notice: { flexWrap: 'wrap' },
  noticeTexts: { flexGrow: 1, flexShrink: 1 },
});
