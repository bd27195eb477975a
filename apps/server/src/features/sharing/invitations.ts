import { idSchema } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { z } from 'zod';
import { renderEmail } from '../../adapters/email/renderEmail.tsx';
import { DAY_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import { consumeRateLimit, type RateLimit } from '../../database/rateLimits.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import { createJobHandler, enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';

const INVITATION_LIMIT: RateLimit = { name: 'tag_invitation', maxCount: 50, windowMs: DAY_MS };

const sendInvitationJob: JobType<{ shareId: string }> = {
  name: 'send_tag_invitation',
  queue: 'outbound',
  payloadSchema: z.object({ shareId: idSchema }),
};

export function getSharedTagPath(tagId: string): string {
  return `/shared/${tagId}`;
}

export async function assertInvitationLimit({ database, clock }: Services, user: User): Promise<void> {
  if (!(await consumeRateLimit(database, INVITATION_LIMIT, user.id, clock.getNow()))) {
    throw new ApiError('rate_limited', `The user reached the limit of ${INVITATION_LIMIT.maxCount} invitations a day`);
  }
}

export function enqueueInvitation(transaction: Transaction, shareId: string): Promise<void> {
  return enqueueJobs(transaction, sendInvitationJob, [{ payload: { shareId } }]);
}

/** An address without an account gets the sender's language. A share that was revoked in the meantime sends nothing. */
async function sendInvitation(
  { database, email, settings }: Services,
  { shareId }: { shareId: string },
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

export const sendInvitationHandler = createJobHandler(sendInvitationJob, sendInvitation);
