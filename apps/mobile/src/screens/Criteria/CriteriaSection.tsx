import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, EmptyState, Screen, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { AddCriterionControls } from './AddCriterionControls';
import { CopyPrioritiesButton } from '../shared/CopyPrioritiesButton';
import { CriterionList } from './CriterionList';
import { TopThree } from './TopThree';

interface SectionProps {
  search: SearchStore;
}

export const CriteriaSection = observer(function CriteriaSection({
  search,
}: SectionProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const hasRatings = Object.keys(search.ownProfile.ratingsByVisitId).length > 0;

  return (
    <Screen
      topBar={hasRatings && <TopThree search={search} />}
      bottomBar={
        search.visits.all.length === 0 && (
          <Button
            icon={Plus}
            label={search.record.goal === 'sell' ? t`Add a comparable home` : t`Add my first visit`}
            onPress={() => navigation.push(`/searches/${search.id}/visits/new`)}
          />
        )
      }
    >
      {search.criteria.all.length === 0 ? (
        <EmptyState
          icon={SlidersHorizontal}
          title={t`No criteria yet`}
          description={t`Add what matters to you. Each home is scored on it.`}
        />
      ) : (
        <>
          {!hasRatings && <Introduction search={search} />}
          <ZeroWeightsBanner search={search} />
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

const ZeroWeightsBanner = observer(function ZeroWeightsBanner({ search }: SectionProps): ReactNode {
  const { t } = useLingui();
  if (search.ownProfile.hasWeights) return null;
  return (
    <Banner
      icon={Info}
      title={t`All your priorities are at 0`}
      description={t`Raise at least one to get scores.`}
    >
      {search.members.isShared && <CopyPrioritiesButton search={search} />}
    </Banner>
  );
});

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs, paddingTop: SPACING.xs } });
