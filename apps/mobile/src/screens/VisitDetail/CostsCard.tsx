import { useLingui } from '@lingui/react/macro';
import { computeVisitTotalCost } from '@property-visit-notes/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VisitFact } from '../../reports/describeVisitFacts';
import { SectionHeading } from '../shared/SectionHeading';
import { FactRow } from './FactRow';
import type { VisitProps } from './VisitProps';

export const CostsCard = observer(function CostsCard({
  search,
  visit,
  facts,
}: VisitProps & { facts: VisitFact[] }): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const totalCost = computeVisitTotalCost(visit, search.record);

  return (
    <>
      <SectionHeading title={t`Costs`} />
      <ListGroup>
        {facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
        {totalCost?.listingType === 'sale' && (
          <ListRow
            icon={Calculator}
            title={t`Simulate the loan`}
            onPress={() => navigation.dismissTo(`/calculators?principal=${totalCost.amount}`)}
          />
        )}
      </ListGroup>
    </>
  );
});
