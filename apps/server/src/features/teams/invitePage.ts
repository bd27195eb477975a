import { getInvitePath } from '@save-search/contract';
import type { FastifyReply } from 'fastify';
import { sendAppLinkPage } from '../../http/pages/appLinkPage.tsx';
import type { Services } from '../../services.ts';
import { getTeamInvite } from './invites.ts';

/** Anyone with the link can read this page, so it names no member. */
export async function sendInvitePage(
  services: Services,
  reply: FastifyReply,
  inviteToken: string,
): Promise<FastifyReply> {
  const { teamName, memberCount } = await getTeamInvite(services, inviteToken, null);
  const appPath = getInvitePath(inviteToken);
  return sendAppLinkPage(reply, (t) => {
    const message = t('teams.page.message', { count: memberCount });
    return {
      title: t('teams.join.title', { name: teamName }),
      message,
      appPath,
      buttonLabel: t('teams.page.button'),
      hint: t('teams.page.hint'),
      linkPreview: { description: message, url: services.settings.publicUrl + appPath },
    };
  });
}
