import { useLingui } from '@lingui/react/macro';
import { findBestIndexes, type Visit } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { NO_SCORE_TEXT } from '../../components/ScoreText';
import type { Comparison } from './Comparison';
import { type TableCell, TableRow } from './TableRow';
import { type Fact, useFacts } from './useFacts';

/** One row per fact that is known for at least one of the visits. */
export const FactRows = observer(function FactRows({ search, columns }: Comparison): ReactNode {
  const visits = columns.map(({ visit }) => visit);
  return useFacts(search.record, visits)
    .filter((fact) => visits.some((visit) => fact.getValue(visit) !== null))
    .map((fact) => <FactRow key={fact.label} fact={fact} visits={visits} />);
});

function FactRow({ fact, visits }: { fact: Fact; visits: readonly Visit[] }): ReactNode {
  const { t } = useLingui();
  const { label, caption, best, getValue, formatValue, getCellOverrides } = fact;

  function buildCell(visit: Visit): TableCell {
    const value = getValue(visit);
    if (value === null) return { visit, text: NO_SCORE_TEXT, accessibilityText: t`Not given` };
    const text = formatValue(value);
    return { visit, text, accessibilityText: text, ...getCellOverrides?.(visit) };
  }

  return (
    <TableRow
      label={label}
      caption={caption}
      cells={visits.map(buildCell)}
      bestIndexes={best && findBestIndexes(visits.map(getValue), best, formatValue)}
    />
  );
}
