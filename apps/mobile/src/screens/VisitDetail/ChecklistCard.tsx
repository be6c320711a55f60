import { useLingui } from '@lingui/react/macro';
import { computeChecklistProgress, type Visit } from '@property-visit-notes/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, ListGroup, ListRow, Row, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme';
import { CHECKLIST_ITEM_LABELS } from '../../i18n/checklistLabels';

export function ChecklistCard({ visit }: { visit: Visit }): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { itemCount, checkedCount, failedItemIds } = computeChecklistProgress(visit);

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ListChecks} size={40} />}
        title={t`Checklist`}
        subtitle={
          checkedCount === 0
            ? t`${itemCount} things to check on site`
            : t`${checkedCount} of ${itemCount} checked`
        }
        onPress={() => navigation.push(`/searches/${visit.searchId}/visits/${visit.id}/checklist`)}
      />
      {failedItemIds.length > 0 && (
        <View style={styles.problems}>
          <Text role="heading" variant="caption" color="textSecondary">{t`Problems found`}</Text>
          {failedItemIds.map((itemId) => (
            <Row key={itemId} gap="md" style={styles.problem}>
              <Icon icon={CircleX} color="error" />
              <Text style={styles.label}>{t(CHECKLIST_ITEM_LABELS[itemId].failed)}</Text>
            </Row>
          ))}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  problems: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  problem: { alignItems: 'flex-start' },
  label: { flex: 1 },
});
