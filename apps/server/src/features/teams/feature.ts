import {
  createTeamEndpoint,
  deleteTeamEndpoint,
  getInvitePath,
  getTeamInviteEndpoint,
  inviteParamsSchema,
  joinTeamEndpoint,
  leaveTeamEndpoint,
  listTeamsEndpoint,
  regenerateInviteEndpoint,
  removeTeamMemberEndpoint,
  renameTeamEndpoint,
} from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import { sendInvitePage } from './invitePage.ts';
import { getTeamInvite, joinTeam } from './invites.ts';
import { listTeams } from './listTeams.ts';
import { leaveTeam, removeMember } from './members.ts';
import { createTeam, deleteTeam, regenerateInviteToken, renameTeam } from './teams.ts';

export const teamsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...listTeamsEndpoint, handler: async ({ user }) => ({ teams: await listTeams(services, user) }) });
    app.route({ ...createTeamEndpoint, handler: ({ user, body }) => createTeam(services, user, body.name) });
    app.route({
      ...renameTeamEndpoint,
      handler: ({ user, params, body }) => renameTeam(services, user, params.id, body.name),
    });
    app.route({ ...deleteTeamEndpoint, handler: ({ user, params }) => deleteTeam(services, user, params.id) });
    app.route({ ...leaveTeamEndpoint, handler: ({ user, params }) => leaveTeam(services, user, params.id) });
    app.route({
      ...removeTeamMemberEndpoint,
      handler: ({ user, params }) => removeMember(services, user, params.id, params.userId),
    });
    app.route({
      ...regenerateInviteEndpoint,
      handler: ({ user, params }) => regenerateInviteToken(services, user, params.id),
    });
    app.route({
      ...getTeamInviteEndpoint,
      handler: ({ user, params }) => getTeamInvite(services, params.inviteToken, user.id),
    });
    app.route({ ...joinTeamEndpoint, handler: ({ user, params }) => joinTeam(services, user, params.inviteToken) });
    app.route({
      ...pageRoute,
      url: getInvitePath(':inviteToken'),
      schema: { hide: true, params: inviteParamsSchema },
      handler: ({ params }, reply) => sendInvitePage(services, reply, params.inviteToken),
    });
  },
};
