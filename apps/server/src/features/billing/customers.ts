import type { PaymentGateway } from '../../adapters/payments/paymentGateway.ts';
import { runAsUser, type Database } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';

export function getPaymentGateway({ payments }: Services): PaymentGateway {
  if (!payments) {
    throw new ApiError('service_unavailable', 'The STRIPE_* variables are not set');
  }
  return payments;
}

export async function findCustomerId(database: Database, userId: string): Promise<string | undefined> {
  const customer = await database
    .selectFrom('billingCustomers')
    .select('customerId')
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  return customer?.customerId;
}

export async function findOrCreateCustomerId(services: Services, user: User): Promise<string> {
  const { database } = services;
  const storedCustomerId = await runAsUser(database, user.id, (transaction) => findCustomerId(transaction, user.id));
  if (storedCustomerId) {
    return storedCustomerId;
  }

  const newCustomerId = await getPaymentGateway(services).createCustomer(user);
  const { customerId } = await runAsUser(database, user.id, (transaction) =>
    transaction
      .insertInto('billingCustomers')
      .values({ ownerId: user.id, customerId: newCustomerId })
      // The update changes nothing. It makes the statement return the row of a concurrent request.
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ ownerId: user.id }))
      .returning('customerId')
      .executeTakeFirstOrThrow(),
  );
  return customerId;
}
