import type { AccountStore } from '../../stores/AccountStore';

/** Returns whether a step of `SignInFlow` remains to be done. */
export function needsSignIn(account: AccountStore): boolean {
  return !account.profile || account.isSessionExpired || account.needsDisplayName;
}
