import { Trans, useLingui } from '@lingui/react/macro';
import {
  filterRankedVisits,
  MAX_COMPARED_VISITS,
  MIN_COMPARED_VISITS,
} from '@property-visit-notes/domain';
import { FlashList } from '@shopify/flash-list';
import { uniqBy, xor } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet, SheetButton, Text, TextField, useAnnouncement } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { Comparison } from './Comparison';
import { PICKER_ROW_HEIGHT, VisitPickerRow } from './VisitPickerRow';

const MIN_FILTERED_VISIT_COUNT = 8;
const MAX_LIST_WINDOW_FRACTION = 0.42;

interface VisitPickerSheetProps extends Comparison {
  isOpen: boolean;
  onClose: () => void;
}

export const VisitPickerSheet = observer(function VisitPickerSheet({
  isOpen,
  onClose,
  ...comparison
}: VisitPickerSheetProps): ReactNode {
  const { t } = useLingui();
  const title =
    comparison.search.record.goal === 'sell'
      ? t`Choose ${MIN_COMPARED_VISITS} to ${MAX_COMPARED_VISITS} homes`
      : t`Choose ${MIN_COMPARED_VISITS} to ${MAX_COMPARED_VISITS} visits`;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <VisitPicker {...comparison} />
    </Sheet>
  );
});

const VisitPicker = observer(function VisitPicker({
  search,
  profile,
  columns,
}: Comparison): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(() => columns.map(({ visit }) => visit.id));

  // A sync can delete a checked visit while the sheet is open.
  const selectedIds = checkedIds.filter((visitId) => search.visits.byId.has(visitId));
  const selectedCount = selectedIds.length;
  const isFull = selectedCount === MAX_COMPARED_VISITS;
  const selectionText = isFull
    ? t`Remove one to choose another`
    : t`Selected: ${selectedCount} of ${MAX_COMPARED_VISITS}`;
  useAnnouncement(selectionText);
  const options = uniqBy([...columns, ...profile.rankedVisits], ({ visit }) => visit.id);
  const listHeight = Math.min(
    options.length * PICKER_ROW_HEIGHT,
    windowHeight * MAX_LIST_WINDOW_FRACTION,
  );

  return (
    <>
      {options.length >= MIN_FILTERED_VISIT_COUNT && (
        <TextField
          label={t`Filter by address or notes`}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <View style={{ height: listHeight }}>
        <FlashList
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          data={filterRankedVisits(options, { query, status: null })}
          keyExtractor={({ visit }) => visit.id}
          renderItem={({ item }) => {
            const isSelected = selectedIds.includes(item.visit.id);
            return (
              <VisitPickerRow
                search={search}
                rankedVisit={item}
                isSelected={isSelected}
                isDisabled={isFull && !isSelected}
                onToggle={() => setCheckedIds(xor(selectedIds, [item.visit.id]))}
              />
            );
          }}
          ListEmptyComponent={
            <Text color="textSecondary">
              <Trans>Nothing matches. Try fewer words.</Trans>
            </Text>
          }
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {selectionText}
      </Text>
      <SheetButton
        label={t`Compare`}
        isDisabled={selectedCount < MIN_COMPARED_VISITS}
        onPress={() => save(() => search.updatePreferences({ comparedVisitIds: selectedIds }))}
      />
    </>
  );
});
