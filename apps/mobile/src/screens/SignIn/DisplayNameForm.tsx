import { useLingui } from '@lingui/react/macro';
import { displayNameSchema } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { RequestForm } from '../shared/RequestForm';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
  /** Offered after a failure: saving the name needs the server, and the notebook does not. */
  onPostpone?: () => void;
}

export const DisplayNameForm = observer(function DisplayNameForm({
  submitLabel,
  onSaved,
  onPostpone,
}: DisplayNameFormProps): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const nameUpdate = useRequest(async (signal, displayName: string) => {
    const result = await account.setDisplayName(displayName, signal);
    if (result.ok && !signal.aborted) onSaved?.();
    return result;
  });

  return (
    <>
      <RequestForm
        schema={displayNameSchema}
        initialText={account.profile?.displayName}
        fieldProps={{
          label: t`Your name`,
          autoFocus: true,
          autoCapitalize: 'words',
          autoComplete: 'given-name',
        }}
        submitLabel={submitLabel}
        request={nameUpdate}
      />
      {nameUpdate.failure && onPostpone && (
        <Button variant="tonal" label={t`Add my name later`} onPress={onPostpone} />
      )}
    </>
  );
});
