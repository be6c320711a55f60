import type { ReactNode } from 'react';

import { SignInScreen } from '../screens/SignIn/SignInScreen';

export default function SignInRoute(): ReactNode {
  return <SignInScreen />;
}
