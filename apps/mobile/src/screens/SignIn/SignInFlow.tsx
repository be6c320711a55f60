import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { CodeStep } from './CodeStep';
import { DisplayNameForm } from './DisplayNameForm';
import { EmailForm } from './EmailForm';
import { ExpiredSessionStep } from './ExpiredSessionStep';
import { StepLayout } from './StepLayout';

interface SignInFlowProps {
  /** Lays out the first step around `emailForm`, and says why to sign in. */
  renderEmailStep: (emailForm: ReactNode) => ReactNode;
}

/** The email, the code, then a new account's name. Render it while `needsSignIn` is true. */
export const SignInFlow = observer(function SignInFlow({
  renderEmailStep,
}: SignInFlowProps): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const isFocused = useIsFocused();
  const [email, setEmail] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);

  const codeRequest = useRequest(async (signal, submittedEmail: string) => {
    const result = await account.requestCode(submittedEmail, signal);
    if (result.ok) {
      setEmail(submittedEmail);
      setSentCodeCount(1);
    }
    return result;
  });

  if (account.needsDisplayName && !account.isSessionExpired) {
    return (
      <StepLayout
        icon={UserRound}
        title={t`What’s your name?`}
        description={t`Your relatives see it beside your scores.`}
      >
        {/* The welcome screen stays mounted under Join, where its field would take the keyboard. */}
        {isFocused && (
          <DisplayNameForm
            submitLabel={t`Continue`}
            onPostpone={() => account.postponeDisplayName()}
          />
        )}
      </StepLayout>
    );
  }
  if (sentCodeCount > 0) {
    // The key gives each new code an empty field, its own attempts and a new resend delay.
    return (
      <CodeStep
        key={sentCodeCount}
        email={email}
        onResent={() => setSentCodeCount(sentCodeCount + 1)}
        onBack={() => setSentCodeCount(0)}
      />
    );
  }
  if (account.profile) {
    return <ExpiredSessionStep email={account.profile.email} codeRequest={codeRequest} />;
  }
  return renderEmailStep(<EmailForm initialEmail={email} codeRequest={codeRequest} />);
});
