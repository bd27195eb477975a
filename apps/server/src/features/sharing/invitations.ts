import { getSharedTagPath, idSchema } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { z } from 'zod';
import { renderEmail } from '../../adapters/email/renderEmail.tsx';
import { DAY_MS } from '../../clock.ts';
import type { RequestRateLimit } from '../../http/assertRateLimit.ts';
import type { JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';

export const INVITATION_LIMIT: RequestRateLimit = {
  name: 'tag_invitation',
  maxCount: 50,
  windowMs: DAY_MS,
  unit: 'invitations a day',
};

const payloadSchema = z.object({ shareId: idSchema });
type InvitationPayload = z.infer<typeof payloadSchema>;

export const sendInvitationJob: JobType<InvitationPayload> = {
  name: 'send_tag_invitation',
  queue: 'outbound',
  payloadSchema,
};

/** An address without an account gets the sender's language. A share that was revoked in the meantime sends nothing. */
export async function sendInvitation(
  { database, email, settings }: Services,
  { shareId }: InvitationPayload,
): Promise<void> {
  const invitation = await database
    .selectFrom('tagShares')
    .innerJoin('tags', 'tags.id', 'tagShares.tagId')
    .innerJoin('users as sender', 'sender.id', 'tagShares.ownerId')
    .leftJoin('users as recipient', 'recipient.email', 'tagShares.email')
    .select(['tagId', 'tags.name', 'tagShares.email as to', 'sender.email as sender'])
    .select(({ fn }) => fn.coalesce('recipient.locale', 'sender.locale').as('locale'))
    .where('tagShares.id', '=', shareId)
    .executeTakeFirst();
  if (!invitation?.to) {
    return;
  }

  const { tagId, name, to, sender, locale } = invitation;
  const t = getTranslator(locale);
  await email.sendEmail(
    renderEmail({
      to,
      locale,
      subject: t('sharing.email.subject', { name }),
      body: t('sharing.email.body', { name, sender }),
      action: { label: t('sharing.email.button'), url: settings.publicUrl + getSharedTagPath(tagId) },
      footer: t('sharing.email.footer', { email: to }),
    }),
  );
}
