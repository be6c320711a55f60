import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { emailSchema } from '@property-visit-notes/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner } from '../../components';
import type { RequestState } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { RequestForm } from '../shared/RequestForm';

interface EmailFormProps {
  initialEmail: string;
  codeRequest: RequestState<[email: string]>;
}

export const EmailForm = observer(function EmailForm({
  initialEmail,
  codeRequest,
}: EmailFormProps): ReactNode {
  const { t } = useLingui();
  const searchCount = useStores().notebook.searches.length;
  return (
    <>
      {searchCount > 0 && (
        <Banner
          icon={CloudUpload}
          title={t`${plural(searchCount, {
            one: 'The search on this phone will move into your account, with its visits and photos.',
            other:
              'The # searches on this phone will move into your account, with their visits and photos.',
          })}`}
        />
      )}
      <RequestForm
        schema={emailSchema}
        initialText={initialEmail}
        fieldProps={{ label: t`Email`, format: 'email', placeholder: t`you@example.com` }}
        submitLabel={t`Email me a code`}
        request={codeRequest}
      />
    </>
  );
});
