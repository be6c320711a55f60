import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type ChecklistItemId,
  type ChecklistState,
  computeChecklistProgress,
  getChecklistState,
  listChecklistCategories,
  type Visit,
} from '@property-visit-notes/domain';
import { Fragment, type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, ProgressBar, Row, Screen, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { CHECKLIST_CATEGORY_LABELS } from '../../i18n/checklistLabels';
import { ScreenHeader } from '../shared/ScreenHeader';
import { SectionHeading } from '../shared/SectionHeading';
import { VisitGuard } from '../shared/VisitGuard';
import { VisitProgressHeader } from '../shared/VisitProgressHeader';
import { ChecklistRow } from './ChecklistRow';

export function ChecklistScreen({
  searchId,
  visitId,
}: {
  searchId: string;
  visitId: string;
}): ReactNode {
  return (
    <VisitGuard searchId={searchId} visitId={visitId}>
      {(search, visit) => <VisitChecklist search={search} visit={visit} />}
    </VisitGuard>
  );
}

interface VisitChecklistProps {
  search: SearchStore;
  visit: Visit;
}

function VisitChecklist({ search, visit }: VisitChecklistProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const save = useSave();
  const setItemState = useCallback(
    (itemId: ChecklistItemId, state: ChecklistState) =>
      save(() => search.visits.setChecklistItem(visit.id, itemId, state)),
    [save, search, visit.id],
  );

  return (
    <Screen
      topBar={<ChecklistProgress search={search} visit={visit} />}
      bottomBar={<Button label={t`Done`} onPress={navigation.goBack} />}
    >
      <ScreenHeader title={t`Checklist`} />
      {listChecklistCategories(visit.listingType).map(({ id, itemIds }) => (
        <Fragment key={id}>
          <SectionHeading title={t(CHECKLIST_CATEGORY_LABELS[id])} />
          <ListGroup>
            {itemIds.map((itemId) => (
              <ChecklistRow
                key={itemId}
                itemId={itemId}
                state={getChecklistState(visit, itemId)}
                onChange={setItemState}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

function ChecklistProgress({ search, visit }: VisitChecklistProps): ReactNode {
  const { t } = useLingui();
  const { itemCount, checkedCount, failedItemIds } = computeChecklistProgress(visit);
  const problemCount = failedItemIds.length;

  return (
    <>
      <VisitProgressHeader
        search={search}
        visit={visit}
        progressText={t`${checkedCount} of ${itemCount} checked`}
      />
      <Row gap="md">
        <ProgressBar fraction={checkedCount / itemCount} style={styles.progressBar} />
        <Text
          isTabular
          variant="caption"
          weight="semibold"
          color={problemCount > 0 ? 'error' : 'textSecondary'}
        >
          {t`${plural(problemCount, { one: '# problem', other: '# problems' })}`}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
});
