import { useLingui } from '@lingui/react/macro';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { buildFileName } from '../../reports/buildFileName';
import { buildVisitTable } from '../../reports/buildVisitTable';
import { getExportedName } from '../../reports/getExportedName';
import { serializeCsv } from '../../reports/serializeCsv';
import { TABLE_LABELS } from '../../reports/tableLabels';
import type { SearchStore } from '../../stores/SearchStore';

/** Returns a function that offers every visit of `search` as a CSV file in the share sheet. */
export function useSpreadsheetExport(search: SearchStore): () => void {
  const { t, i18n } = useLingui();
  const { device } = useStores();
  const { shareSheet } = useServices();

  return useAsyncAction(async () => {
    const table = buildVisitTable(search, {
      getLabel: (labelId) => t(TABLE_LABELS[labelId]),
      getMemberName: (userId) => getExportedName(search, userId, i18n),
    });
    const fileName = buildFileName(`${t`Visits`} - ${search.record.title}`, 'csv');
    await shareSheet.shareCsv(fileName, serializeCsv(table, device.locale));
  }).run;
}
