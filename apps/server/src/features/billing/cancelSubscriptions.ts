import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { findCustomer, getPaymentGateway } from './customers.ts';

const payloadSchema = z.object({ customerId: z.string() });
type CancellationPayload = z.infer<typeof payloadSchema>;

export const cancelSubscriptionsJob: JobType<CancellationPayload> = {
  name: 'cancel_subscriptions',
  queue: 'outbound',
  payloadSchema,
};

/** Stops all charges to the user after `transaction` commits. The job is retried, also after the user is purged. */
export async function enqueueSubscriptionCancellation(transaction: Transaction, userId: string): Promise<void> {
  const customer = await findCustomer(transaction, { ownerId: userId });
  if (customer) {
    await enqueueJobs(transaction, cancelSubscriptionsJob, [{ payload: { customerId: customer.customerId } }]);
  }
}

export async function cancelSubscriptions(services: Services, { customerId }: CancellationPayload): Promise<void> {
  const gateway = getPaymentGateway(services);
  await gateway.expireCheckoutSessions(customerId);
  const subscriptions = await gateway.listSubscriptions(customerId);
  for (const subscription of subscriptions.filter(({ status }) => status !== 'ended')) {
    await gateway.cancelSubscription(subscription.id);
  }
}
