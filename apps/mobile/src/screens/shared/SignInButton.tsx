import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';

/** Opens Sign-in above the current screen, to which it returns. */
export const SignInButton = observer(function SignInButton(): ReactNode {
  const { t } = useLingui();
  const { device } = useStores();
  const navigation = useAppNavigation();
  return (
    <Button
      label={device.isSignedIn ? t`Sign in again` : t`Sign in`}
      onPress={() => navigation.push('/sign-in')}
    />
  );
});
