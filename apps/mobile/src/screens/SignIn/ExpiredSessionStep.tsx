import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components';
import type { RequestState } from '../../hooks/useRequest';
import { SignOutSheets } from '../Settings/SignOutSheets';
import { FailureBanner } from '../shared/FailureBanner';
import { StepLayout } from './StepLayout';

interface ExpiredSessionStepProps {
  email: string;
  codeRequest: RequestState<[email: string]>;
}

/** `email` cannot be edited: this phone holds that account's data until it signs out. */
export function ExpiredSessionStep({ email, codeRequest }: ExpiredSessionStepProps): ReactNode {
  const { t } = useLingui();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <StepLayout
      icon={KeyRound}
      title={t`Sign in again`}
      description={t`Your sign-in as ${email} has expired. Everything is still on this phone, and will sync once you are back in.`}
    >
      {codeRequest.failure && <FailureBanner failure={codeRequest.failure} />}
      <Button
        label={t`Email me a code`}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.run(email)}
      />
      <Button
        variant="text"
        label={t`Sign in as someone else`}
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheets isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </StepLayout>
  );
}
