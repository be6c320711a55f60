import { useLingui } from '@lingui/react/macro';
import { isCriterionNameTaken, MAX_CRITERIA_PER_SEARCH } from '@property-visit-notes/domain';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Chip, Row, Text } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { CriterionNameSheet } from './CriterionNameSheet';
import { listCriterionSuggestions } from './criterionSuggestions';

interface AddCriterionProps {
  search: SearchStore;
}

export const AddCriterionControls = observer(function AddCriterionControls({
  search,
}: AddCriterionProps): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {search.criteria.isFull ? (
        <Banner
          icon={Info}
          tone="warning"
          title={t`A search holds up to ${MAX_CRITERIA_PER_SEARCH} criteria. Delete one to add another.`}
        />
      ) : (
        <>
          <Button
            variant="tonal"
            icon={Plus}
            label={t`Add a criterion`}
            onPress={() => setIsSheetOpen(true)}
          />
          <SuggestionChips search={search} />
        </>
      )}
      <CriterionNameSheet
        search={search}
        isOpen={isSheetOpen && !search.criteria.isFull}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

const SuggestionChips = observer(function SuggestionChips({
  search,
}: AddCriterionProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const { criteria } = search;
  const names = listCriterionSuggestions(search.record.goal, criteria.all).map((name) => t(name));
  if (names.length === 0) return null;

  function addCriterion(name: string): void {
    // A second tap can arrive before the chip is removed.
    if (!isCriterionNameTaken(name, criteria.all)) save(() => criteria.addCriterion(name));
  }

  return (
    <View style={styles.suggestions}>
      <Text role="heading" variant="caption" color="textSecondary">
        {t`Suggestions`}
      </Text>
      <Row style={styles.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            icon={Plus}
            label={name}
            accessibilityLabel={t`Add ${name}`}
            onPress={() => addCriterion(name)}
          />
        ))}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  suggestions: { gap: SPACING.xs },
  chips: { flexWrap: 'wrap', rowGap: 0 },
});
