import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Columns, ConfirmSheet, Text } from '../../components';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import type { RejectedChange } from '../../stores/RejectionStore';
import { SectionHeading } from '../shared/SectionHeading';
import { getChangeLabel, getRejectionReason } from './describeRejection';

export const RejectedChanges = observer(function RejectedChanges(): ReactNode {
  const { t } = useLingui();
  const { rejections } = useStores().sync;
  const save = useSave();
  const [changeToDiscard, setChangeToDiscard] = useState<RejectedChange | null>(null);

  return (
    <>
      {rejections.all.length > 0 && <SectionHeading title={t`Refused changes`} />}
      {rejections.all.map((change) => (
        <Card key={change.key}>
          <View>
            <Text weight="semibold">{t(getChangeLabel(change))}</Text>
            <Text variant="caption" color="textSecondary">
              {compact([change.recordName, change.searchTitle]).join(' · ')}
            </Text>
          </View>
          <Text>{t(getRejectionReason(change))}</Text>
          <Columns>
            <Button
              isCompact
              variant="tonal"
              icon={RotateCw}
              label={t`Retry`}
              onPress={() => save(() => rejections.retryChange(change))}
            />
            <Button
              isCompact
              variant="outline"
              label={t({ message: 'Discard', context: 'refused change' })}
              onPress={() => setChangeToDiscard(change)}
            />
          </Columns>
        </Card>
      ))}
      <ConfirmSheet
        isOpen={changeToDiscard !== null}
        onClose={() => setChangeToDiscard(null)}
        icon={Trash}
        title={t`Discard this change?`}
        description={
          changeToDiscard?.operation === 'create'
            ? t`What you added is on this phone only. It will be deleted with everything in it. This can’t be undone.`
            : t`This phone will go back to the version saved in your account.`
        }
        confirmLabel={t`Discard the change`}
        onConfirm={() => changeToDiscard && save(() => rejections.discardChange(changeToDiscard))}
      />
    </>
  );
});
