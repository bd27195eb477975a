import type { TeamMember } from '@save-search/contract';
import type { Generated } from 'kysely';

export interface TeamsTables {
  teams: { id: Generated<string>; ownerId: string; name: string; inviteToken: string; createdAt: Date };
  teamMembers: { teamId: string; userId: string; role: TeamMember['role']; joinedAt: Date };
}
