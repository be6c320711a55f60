import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback, useState } from 'react';

import { LoadingState } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { LocalModeButton } from './LocalModeButton';
import { needsSignIn } from './needsSignIn';
import { SignInFlow } from './SignInFlow';
import { StepLayout } from './StepLayout';
import { Welcome } from './Welcome';

/** Ends by going back to the screen that opened it, so no link can choose where it leads. */
export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const { account, device } = useStores();
  const navigation = useAppNavigation();
  // Read once, so that the layout does not change while the screen closes.
  const [isWelcome] = useState(device.needsWelcome);
  const isComplete = !needsSignIn(account);

  useFocusEffect(
    useCallback(() => {
      if (isComplete) navigation.goBack();
    }, [isComplete, navigation]),
  );

  function renderEmailStep(emailForm: ReactNode): ReactNode {
    if (isWelcome) return <Welcome>{emailForm}</Welcome>;
    return (
      <StepLayout
        icon={Mail}
        title={t`Sign in`}
        description={t`No password: we email you a code. Your first sign-in creates your account.`}
      >
        {emailForm}
        <LocalModeButton />
      </StepLayout>
    );
  }

  if (isComplete) return <LoadingState label={t`Signing in…`} />;
  return <SignInFlow renderEmailStep={renderEmailStep} />;
});
