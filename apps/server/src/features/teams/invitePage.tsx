import { getInvitePath } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import type { FastifyReply } from 'fastify';
import { MessageLayout, messageStylesheet } from '../../http/pages/MessageLayout.tsx';
import { OpenGraphTags } from '../../http/pages/OpenGraphTags.tsx';
import { getRequestLocale, sendPage } from '../../http/pages/sendPage.tsx';
import type { Services } from '../../services.ts';
import { getTeamInvite } from './invites.ts';

/** Anyone with the link can read this page, so it names no member. */
export async function sendInvitePage(
  services: Services,
  reply: FastifyReply,
  inviteToken: string,
): Promise<FastifyReply> {
  const { teamName, memberCount } = await getTeamInvite(services, inviteToken, null);
  const locale = getRequestLocale(reply.request);
  const t = getTranslator(locale);
  const path = getInvitePath(inviteToken);
  const title = t('teams.join.title', { name: teamName });
  const message = t('teams.page.message', { count: memberCount });

  return sendPage(reply, {
    locale,
    title,
    head: (
      <OpenGraphTags
        siteName={t('common.appName')}
        title={title}
        description={message}
        url={services.settings.publicUrl + path}
      />
    ),
    stylesheet: messageStylesheet,
    body: (
      <MessageLayout title={title} message={message}>
        <a class="button" href={`savesearch:/${path}`}>
          {t('teams.page.button')}
        </a>
        <p class="caption">{t('teams.page.hint')}</p>
      </MessageLayout>
    ),
  });
}
