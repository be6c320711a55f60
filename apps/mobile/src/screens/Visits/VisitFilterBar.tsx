import { useLingui } from '@lingui/react/macro';
import { VISIT_STATUSES, type VisitFilter } from '@property-visit-notes/domain';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, IconButton, TextField } from '../../components';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';

interface VisitFilterBarProps {
  search: SearchStore;
  filter: VisitFilter;
  onChange: (filter: VisitFilter) => void;
  onClose: () => void;
}

export const VisitFilterBar = observer(function VisitFilterBar({
  search,
  filter,
  onChange,
  onClose,
}: VisitFilterBarProps): ReactNode {
  const { t } = useLingui();
  const usedStatuses = new Set([filter.status, ...search.visits.all.map(({ status }) => status)]);
  const statuses = [null, ...VISIT_STATUSES.filter((status) => usedStatuses.has(status))];

  return (
    <View style={styles.bar}>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        label={t`Find in addresses and notes`}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      >
        <IconButton icon={X} color="textSecondary" label={t`Close the filter`} onPress={onClose} />
      </TextField>
      <ChipRow label={t`Status`}>
        {statuses.map((status) => (
          <Chip
            key={String(status)}
            label={status ? t(VISIT_STATUS_LABELS[status]) : t`Any status`}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({ bar: { gap: SPACING.sm } });
