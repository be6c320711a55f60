import { useLingui } from '@lingui/react/macro';
import { formatInvitationCode, pastedInvitationSchema } from '@property-visit-notes/domain';
import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { RequestForm } from '../shared/RequestForm';
import { needsSignIn } from '../SignIn/needsSignIn';
import { resetToSearches } from '../SignIn/resetToSearches';
import { SignInFlow } from '../SignIn/SignInFlow';
import { StepLayout } from '../SignIn/StepLayout';
import { INVITATION_REFUSALS } from './invitationRefusals';

/** Signs the user in first where needed, then redeems the code that was typed or in the link. */
export const JoinScreen = observer(function JoinScreen({
  linkCode = '',
}: {
  linkCode?: string;
}): ReactNode {
  const { t } = useLingui();
  const { account, sharing } = useStores();
  const router = useRouter();
  const [submittedCode, setSubmittedCode] = useState(
    pastedInvitationSchema.safeParse(linkCode).data,
  );

  const redemption = useRequest(async (signal, parsedCode: string) => {
    setSubmittedCode(parsedCode);
    // The form submits the code again when it remounts after sign-in.
    if (needsSignIn(account)) return { ok: true };

    const result = await sharing.joinSearch(parsedCode);
    if (result.ok && !signal.aborted) {
      resetToSearches(router);
      router.push(`/searches/${result.value.searchId}`);
    }
    return result;
  });

  const code = submittedCode ? formatInvitationCode(submittedCode) : linkCode;
  if (submittedCode && needsSignIn(account)) {
    return (
      <SignInFlow
        renderEmailStep={(emailForm) => (
          <StepLayout
            icon={Mail}
            title={t`Sign in to join`}
            description={t`To use invitation ${code}, confirm your email. No password needed.`}
          >
            {emailForm}
          </StepLayout>
        )}
      />
    );
  }

  return (
    <StepLayout
      icon={Users}
      title={t`Join a search`}
      description={t`Enter the code that your relative sent you, or paste their message.`}
    >
      <RequestForm
        schema={pastedInvitationSchema}
        initialText={code}
        fieldProps={{
          label: t`Invitation code`,
          format: 'invitationCode',
          autoFocus: !submittedCode,
        }}
        submitLabel={t`Join the search`}
        autoSubmit="onMount"
        request={redemption}
        refusalMessages={INVITATION_REFUSALS}
      />
    </StepLayout>
  );
});
