import type { PlanContext } from '../messagePlan.ts';
import { sendText } from '../replies.ts';

export async function stopDigest(context: PlanContext): Promise<void> {
  const { transaction, user, t } = context;
  await transaction.updateTable('users').set({ digestEnabled: false }).where('id', '=', user.id).execute();
  await sendText(context, t('chat.digestStopped'));
}
