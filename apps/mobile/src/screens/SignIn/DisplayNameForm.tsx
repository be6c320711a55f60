import { useLingui } from '@lingui/react/macro';
import { displayNameSchema } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { RequestForm } from '../shared/RequestForm';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export const DisplayNameForm = observer(function DisplayNameForm({
  submitLabel,
  onSaved,
}: DisplayNameFormProps): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const nameUpdate = useRequest(async (signal, displayName: string) => {
    const result = await account.setDisplayName(displayName, signal);
    if (result.ok && !signal.aborted) onSaved?.();
    return result;
  });

  return (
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
  );
});
