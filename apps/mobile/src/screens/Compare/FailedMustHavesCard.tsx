import { Trans } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';

import { Card, Text } from '../../components';
import { listFailedMustHaves } from '../../stores/insights/listFailedMustHaves';
import { MustHaveFlags } from '../shared/MustHaveFlags';
import type { Comparison } from './Comparison';
import { PinnedView } from './TableScrollView';

export const FailedMustHavesCard = observer(function FailedMustHavesCard({
  search,
  profile,
  columns,
}: Comparison): ReactNode {
  const flaggedColumns = columns.filter(
    ({ visit }) => listFailedMustHaves(search, profile, visit.id).length > 0,
  );
  if (flaggedColumns.length === 0) return null;

  return (
    <PinnedView>
      <Card>
        <Text role="heading" variant="control" weight="semibold">
          <Trans>Must-haves not met</Trans>
        </Text>
        {flaggedColumns.map(({ visit }) => (
          <Fragment key={visit.id}>
            <Text variant="label">{visit.addressLabel}</Text>
            <MustHaveFlags search={search} profile={profile} visitId={visit.id} />
          </Fragment>
        ))}
      </Card>
    </PinnedView>
  );
});
