import { useLingui } from '@lingui/react/macro';
import type { RankedVisit } from '@property-visit-notes/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Icon } from '../../components';
import { NO_SCORE_TEXT } from '../../components/ScoreText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { Comparison } from './Comparison';
import { type TableCell, TableRow } from './TableRow';

/** Renders nothing when no visit has a `listingUrl`. */
export function ListingLinkRow({ columns }: Comparison): ReactNode {
  const { t } = useLingui();
  const { externalApps } = useServices();
  const openListing = useAsyncAction((_signal, url: string) => externalApps.openWebPage(url));
  if (columns.every(({ visit }) => !visit.listingUrl)) return null;

  function buildCell({ visit }: RankedVisit): TableCell {
    const { listingUrl } = visit;
    if (!listingUrl) return { visit, text: NO_SCORE_TEXT, accessibilityText: t`Not given` };
    return {
      visit,
      graphic: <Icon icon={ExternalLink} size={18} color="primary" />,
      onPress: () => openListing.run(listingUrl),
    };
  }

  return <TableRow label={t`Open the listing`} cells={columns.map(buildCell)} />;
}
