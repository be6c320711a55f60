import type { Invitation } from '@property-visit-notes/domain';
import {
  invitationParamsSchema,
  invitationSchema,
  memberParamsSchema,
  memberSchema,
  redeemRequestSchema,
  redemptionSchema,
  searchParamsSchema,
} from '@property-visit-notes/protocol';

import {
  createInvitation,
  listInvitations,
  revokeInvitation,
  type StoredInvitation,
} from '../commands/invitations';
import { listMembers, revokeMember } from '../commands/members';
import { redeemInvitation } from '../commands/redeemInvitation';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

function presentInvitation(invitation: StoredInvitation, publicUrl: string): Invitation {
  return { ...invitation, url: `${publicUrl}/join/${invitation.code}` };
}

export const addSharingRoutes: Routes = async (server, { getPublicUrl }) => {
  server.get('/searches/:searchId/invitations', {
    schema: { params: searchParamsSchema, response: { 200: invitationSchema.array() } },
    handler: async (request) => {
      const invitations = await listInvitations(request.caller, request.params.searchId);
      return invitations.map((invitation) => presentInvitation(invitation, getPublicUrl(request)));
    },
  });

  server.post('/searches/:searchId/invitations', {
    schema: {
      operationId: 'createInvitation',
      params: searchParamsSchema,
      response: { 200: invitationSchema },
    },
    handler: async (request) => {
      const invitation = await createInvitation(request.caller, request.params.searchId);
      return presentInvitation(invitation, getPublicUrl(request));
    },
  });

  server.delete('/searches/:searchId/invitations/:invitationId', {
    schema: { params: invitationParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await revokeInvitation(caller, params);
      reply.code(204);
    },
  });

  server.post('/invitations/redeem', {
    schema: {
      operationId: 'redeemInvitation',
      body: redeemRequestSchema,
      response: { 200: redemptionSchema },
    },
    handler: ({ caller, body }) => redeemInvitation(caller, body.code),
  });

  server.get('/searches/:searchId/members', {
    schema: { params: searchParamsSchema, response: { 200: memberSchema.array() } },
    handler: ({ caller, params }) => listMembers(caller, params.searchId),
  });

  server.delete('/searches/:searchId/members/:userId', {
    schema: {
      operationId: 'revokeMember',
      params: memberParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      await revokeMember(caller, params);
      reply.code(204);
    },
  });
};
