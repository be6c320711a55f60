import { useLingui } from '@lingui/react/macro';
import Files from 'lucide-react-native/icons/files';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { IconTile, ListGroup, ListRow } from '../../components';
import { useStores } from '../../hooks/useStores';
import { SectionHeading } from '../shared/SectionHeading';
import { useOpenVisit } from '../shared/useOpenVisit';

export const ConflictedVisits = observer(function ConflictedVisits(): ReactNode {
  const { t } = useLingui();
  const { visits } = useStores().sync.conflicts;
  const openVisit = useOpenVisit();
  if (visits.length === 0) return null;

  return (
    <>
      <SectionHeading title={t`Edited on two phones`} />
      <ListGroup>
        {visits.map((visit) => (
          <ListRow
            key={`${visit.searchId}/${visit.id}`}
            leading={<IconTile icon={Files} tone="warning" size={44} />}
            title={visit.addressLabel}
            subtitle={t`Open the visit to choose what to keep`}
            onPress={() => openVisit(visit)}
          />
        ))}
      </ListGroup>
    </>
  );
});
