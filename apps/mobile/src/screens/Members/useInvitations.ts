import type { Invitation } from '@property-visit-notes/domain';
import { unionBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useStores } from '../../hooks/useStores';
import type { ApiFailure } from '../../services/ApiResult';
import type { SearchStore } from '../../stores/SearchStore';

export interface InvitationsState {
  /** Newest first; null until they are loaded. */
  pending: Invitation[] | null;
  /** The invitation that was last created on this screen. */
  createdId: string | null;
  loadFailure: ApiFailure | null;
  reloadInvitations: () => void;
  addInvitation: (invitation: Invitation) => void;
  removeInvitation: (invitationId: string) => void;
}

/** Loads the pending invitations of a search that the user owns. Call it from an observer. */
export function useInvitations(search: SearchStore): InvitationsState {
  const { sharing, sync } = useStores();
  const [pending, setPending] = useState<Invitation[] | null>(null);
  const [createdId, setCreatedId] = useState<string | null>(null);
  const [loadFailure, setLoadFailure] = useState<ApiFailure | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const { canSync } = sync.runner;
  const memberCount = search.members.active.length;

  // `memberCount` is a dependency because each new member has used an invitation.
  useEffect(() => {
    if (!canSync) return;
    const controller = new AbortController();
    void sharing.listInvitations(search.id, controller.signal).then((result) => {
      if (controller.signal.aborted) return;
      setLoadFailure(result.ok ? null : result.failure);
      if (result.ok) setPending(result.value.filter(({ state }) => state === 'pending'));
    });
    return (): void => controller.abort();
  }, [sharing, search.id, canSync, memberCount, reloadCount]);

  /** Also cancels a load in progress, whose list may predate the user's last action. */
  function reloadInvitations(): void {
    setLoadFailure(null);
    setReloadCount((count) => count + 1);
  }

  function removeInvitation(invitationId: string): void {
    setPending((invitations) => invitations?.filter(({ id }) => id !== invitationId) ?? null);
    reloadInvitations();
  }

  function addInvitation(invitation: Invitation): void {
    setPending((invitations) => unionBy([invitation], invitations ?? [], ({ id }) => id));
    setCreatedId(invitation.id);
    reloadInvitations();
  }

  return { pending, createdId, loadFailure, reloadInvitations, addInvitation, removeInvitation };
}
