import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListGroup } from '../../components';
import type { VisitFact } from '../../reports/describeVisitFacts';
import { SectionHeading } from '../shared/SectionHeading';
import { useMemberName } from '../shared/useMemberName';
import { FactRow } from './FactRow';
import type { VisitProps } from './VisitProps';

export const DetailsCard = observer(function DetailsCard({
  search,
  visit: { contactName, createdBy },
  facts,
}: VisitProps & { facts: VisitFact[] }): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const isCreatorShown = search.members.isShared || createdBy !== search.ownProfile.id;

  return (
    <>
      <SectionHeading title={t`Details`} />
      <ListGroup>
        {facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
        {contactName ? <FactRow label={t`Contact`} value={contactName} /> : null}
        {isCreatorShown && <FactRow label={t`Added by`} value={getMemberName(createdBy)} />}
      </ListGroup>
    </>
  );
});
