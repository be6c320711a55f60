import { useState } from 'react';

import type { SignInFailure, SignInResult } from '../stores/AccountStore';
import { useAsyncAction } from './useAsyncAction';
import { useStores } from './useStores';

export interface RequestState<Arguments extends unknown[]> {
  /** Does nothing while a previous call is pending. */
  run: (...requestArguments: Arguments) => void;
  isPending: boolean;
  /** Why the last call failed; null while one is pending and after a success. */
  failure: SignInFailure | null;
  clearFailure: () => void;
}

/** Like `useAsyncAction`, for a call to the server whose failure the screen shows. */
export function useRequest<Arguments extends unknown[]>(
  sendRequest: (signal: AbortSignal, ...requestArguments: Arguments) => Promise<SignInResult>,
): RequestState<Arguments> {
  const { sync } = useStores();
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const action = useAsyncAction(async (signal, ...requestArguments: Arguments) => {
    setFailure(null);
    const result = await sendRequest(signal, ...requestArguments);
    if (result.ok) return;
    setFailure(result.failure);
    // Only a sync sets `account.isSessionExpired`, which makes the screens offer sign-in.
    if (result.failure.kind === 'sessionExpired') await sync.syncNow();
  });

  return { ...action, failure, clearFailure: () => setFailure(null) };
}
