import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emptyResponse, idParamsSchema, idSchema, timestampSchema } from './primitives.ts';

export const MAX_TEAM_NAME_LENGTH = 60;
export const teamNameSchema = z.string().trim().min(1).max(MAX_TEAM_NAME_LENGTH);

const teamRoleSchema = z.enum(['owner', 'member']);

const teamMemberSchema = z.object({
  userId: idSchema,
  email: z.string(),
  role: teamRoleSchema,
  joinedAt: timestampSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The role of the requesting user. */
  role: teamRoleSchema,
  /** Null unless `role` is `owner`. */
  inviteToken: z.string().nullable(),
  members: z.array(teamMemberSchema),
});
export type Team = z.infer<typeof teamSchema>;

const teamInviteSchema = z.object({
  teamId: idSchema,
  teamName: z.string(),
  ownerEmail: z.string(),
  memberCount: z.int(),
  isMember: z.boolean(),
});
export type TeamInvite = z.infer<typeof teamInviteSchema>;

const teamNameBodySchema = z.object({ name: teamNameSchema });
export const inviteParamsSchema = z.object({ inviteToken: z.string() });

export const listTeamsEndpoint = {
  method: 'GET',
  url: '/api/v1/teams',
  schema: { summary: "List the user's teams", response: { 200: z.object({ teams: z.array(teamSchema) }) } },
} as const satisfies Endpoint;

export const createTeamEndpoint = {
  method: 'POST',
  url: '/api/v1/teams',
  schema: { summary: 'Create a team', body: teamNameBodySchema, response: { 200: teamSchema } },
} as const satisfies Endpoint;

export const renameTeamEndpoint = {
  method: 'PATCH',
  url: '/api/v1/teams/:id',
  schema: { summary: 'Rename a team', params: idParamsSchema, body: teamNameBodySchema, response: emptyResponse },
} as const satisfies Endpoint;

export const deleteTeamEndpoint = {
  method: 'DELETE',
  url: '/api/v1/teams/:id',
  schema: { summary: 'Delete a team and the shares with it', params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const regenerateInviteEndpoint = {
  method: 'POST',
  url: '/api/v1/teams/:id/invite-token',
  schema: { summary: "Replace a team's invite token", params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const removeTeamMemberEndpoint = {
  method: 'DELETE',
  url: '/api/v1/teams/:id/members/:userId',
  schema: {
    summary: 'Remove a member, and replace the invite token so that they cannot join again',
    params: idParamsSchema.extend({ userId: idSchema }),
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const leaveTeamEndpoint = {
  method: 'DELETE',
  url: '/api/v1/teams/:id/membership',
  schema: { summary: 'Leave a team that another user owns', params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const getTeamInviteEndpoint = {
  method: 'GET',
  url: '/api/v1/team-invites/:inviteToken',
  schema: { summary: 'Read an invitation', params: inviteParamsSchema, response: { 200: teamInviteSchema } },
} as const satisfies Endpoint;

export const joinTeamEndpoint = {
  method: 'POST',
  url: '/api/v1/team-invites/:inviteToken/acceptance',
  schema: { summary: 'Join the team of an invitation', params: inviteParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;
