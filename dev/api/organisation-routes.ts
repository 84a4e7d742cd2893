import type {
  Invite,
  InviteAcceptance,
  OrganisationDetails,
  OrganisationRecord,
  OrganisationUpdate,
  PasswordConfirmation,
  User,
} from '@/services/api/generated';
import { convertToUser } from './in-memory-database';
import {
  Refusal,
  requireAccount,
  requireOwner,
  requirePassword,
  type RouteRequest,
  type Routes,
} from './route';

const INVITE_LIFETIME_MS = 7 * 86_400_000;

export const organisationRoutes: Routes = {
  'POST /organisations': (request: RouteRequest<OrganisationDetails>): OrganisationRecord => {
    const account = requireAccount(request);
    if (account.orgId)
      throw new Refusal(409, 'ALREADY_A_MEMBER', 'You already belong to an organisation.');
    const id = crypto.randomUUID();
    const organisation = { ...request.body, id, createdAt: new Date().toISOString() };
    request.database.setRecord(id, 'organisation', id, organisation);
    request.database.addMember(account, id, 'owner');
    return organisation;
  },

  'PATCH /organisations/current': (request: RouteRequest<OrganisationUpdate>) => {
    const { orgId } = requireOwner(request);
    const organisation = {
      ...request.database.findRecord(orgId, 'organisation', orgId),
      ...request.body,
    };
    request.database.setRecord(orgId, 'organisation', orgId, organisation);
    return organisation;
  },

  'DELETE /organisations/current': (request: RouteRequest<PasswordConfirmation>): void => {
    const { database } = request;
    const { orgId } = requireOwner(request);
    requirePassword(request, request.body.password);
    for (const { userId } of database.listRecords(orgId, 'membership'))
      database.removeMember(String(userId));
    database.setRecord(orgId, 'organisation', orgId, null);
  },

  'PATCH /members/:userId': (request: RouteRequest): void => {
    const { orgId } = requireOwner(request);
    for (const membership of request.database.listRecords(orgId, 'membership')) {
      const role = membership.userId === request.params.userId ? 'owner' : 'member';
      request.database.setRecord(orgId, 'membership', String(membership.id), {
        ...membership,
        role,
      });
    }
  },

  'DELETE /members/:userId': (request: RouteRequest): void => {
    requireOwner(request);
    request.database.removeMember(String(request.params.userId));
  },

  'GET /invites': (request: RouteRequest): Invite[] => {
    const { orgId } = requireOwner(request);
    return request.database.invites.filter((invite) => invite.orgId === orgId);
  },

  'POST /invites': (request: RouteRequest): Invite => {
    const { orgId } = requireOwner(request);
    const id = crypto.randomUUID();
    const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
    const invite = { id, orgId, code: id.slice(0, 8).toUpperCase(), expiresAt };
    request.database.invites.unshift(invite);
    return invite;
  },

  'DELETE /invites/:id': (request: RouteRequest): void => {
    const { database, params } = request;
    requireOwner(request);
    database.invites = database.invites.filter(({ id }) => id !== params.id);
  },

  'POST /invites/accept': (request: RouteRequest<InviteAcceptance>): User => {
    const { database, body } = request;
    const account = requireAccount(request);
    const invite = database.invites.find(({ code }) => code === body.code);
    if (!invite) throw new Refusal(404, 'INVITE_NOT_FOUND', "That code isn't valid.");
    database.invites = database.invites.filter(({ id }) => id !== invite.id);
    database.addMember(account, invite.orgId, 'member');
    return convertToUser(account);
  },
};
