import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  MAX_ATTEMPTS_PER_SIGN_IN_CODE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@property-visit-notes/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import type { FailureMessage } from '../shared/describeFailure';
import { RequestForm } from '../shared/RequestForm';
import { LocalModeButton } from './LocalModeButton';
import { ResendButton } from './ResendButton';
import { StepLayout } from './StepLayout';
import { useHardwareBack } from './useHardwareBack';

const INCORRECT_CODE: FailureMessage = {
  title: msg`Sign-in failed`,
  description: msg`This code is wrong or has expired. Check it, or ask for a new one.`,
};
const TOO_MANY_ATTEMPTS: FailureMessage = {
  title: msg`Too many attempts`,
  description: msg`This code no longer works. Ask for a new one.`,
};

interface CodeStepProps {
  email: string;
  onResent: () => void;
  onBack: () => void;
}

export const CodeStep = observer(function CodeStep({
  email,
  onResent,
  onBack,
}: CodeStepProps): ReactNode {
  const { t } = useLingui();
  const { account, device } = useStores();
  // Counted here because the server answers alike for a wrong code and for one with no attempt left.
  const [refusalCount, setRefusalCount] = useState(0);
  useHardwareBack(onBack);

  const verification = useRequest(async (signal, code: string) => {
    const result = await account.verifyCode(email, code, signal);
    if (
      !result.ok &&
      result.failure.kind === 'refused' &&
      result.failure.code === 'sign_in_failed'
    ) {
      setRefusalCount((count) => count + 1);
    }
    return result;
  });

  return (
    <StepLayout
      icon={MailOpen}
      title={t`Check your email`}
      description={t`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      onBack={onBack}
    >
      <RequestForm
        schema={signInCodeSchema}
        fieldProps={{ label: t`Sign-in code`, format: 'signInCode', autoFocus: true }}
        submitLabel={t`Sign in`}
        autoSubmit="onChange"
        request={verification}
        refusalMessages={{
          sign_in_failed:
            refusalCount < MAX_ATTEMPTS_PER_SIGN_IN_CODE ? INCORRECT_CODE : TOO_MANY_ATTEMPTS,
        }}
      />
      {verification.failure?.kind === 'unreachable' && !device.isSignedIn && <LocalModeButton />}
      <View>
        <ResendButton email={email} onResent={onResent} />
        {!device.isSignedIn && <Button variant="text" label={t`Change email`} onPress={onBack} />}
      </View>
    </StepLayout>
  );
});
