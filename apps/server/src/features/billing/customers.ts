import { sql } from 'kysely';
import type { PaymentGateway } from '../../adapters/payments/paymentGateway.ts';
import { runAsUser, type Database } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';

interface Customer {
  customerId: string;
  ownerId: string;
  version: string;
}

/** PostgreSQL changes this system column at every update of a row. */
const rowVersion = sql<string>`xmin::text`;
const CUSTOMER_COLUMNS = ['customerId', 'ownerId', rowVersion.as('version')] as const;

/** Without a limit, the gateway requests would grow with the square of a customer's concurrent requests. */
const MAX_ATTEMPT_COUNT = 5;

class VersionConflictError extends ApiError {
  constructor() {
    super('service_unavailable', 'A concurrent request has changed the billing customer');
  }
}

export function getPaymentGateway({ payments }: Services): PaymentGateway {
  if (!payments) {
    throw new ApiError('service_unavailable', 'The STRIPE_* variables are not set');
  }
  return payments;
}

export function findCustomer(
  database: Database,
  key: { ownerId: string } | { customerId: string },
): Promise<Customer | undefined> {
  return database
    .selectFrom('billingCustomers')
    .select(CUSTOMER_COLUMNS)
    .where(({ and }) => and(key))
    .executeTakeFirst();
}

export function findOwnCustomer(database: Database, user: User): Promise<Customer | undefined> {
  return runAsUser(database, user.id, (transaction) => findCustomer(transaction, { ownerId: user.id }));
}

export async function findOrCreateCustomer(services: Services, user: User): Promise<Customer> {
  const { database } = services;
  const storedCustomer = await findOwnCustomer(database, user);
  if (storedCustomer) {
    return storedCustomer;
  }

  const customerId = await getPaymentGateway(services).createCustomer(user);
  return runAsUser(database, user.id, (transaction) =>
    transaction
      .insertInto('billingCustomers')
      .values({ ownerId: user.id, customerId })
      // The update makes the statement return the row of a concurrent request.
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ ownerId: user.id }))
      .returning(CUSTOMER_COLUMNS)
      .executeTakeFirstOrThrow(),
  );
}

/**
 * An optimistic lock, so that no database connection waits for the gateway. Throws `VersionConflictError` if another
 * request has advanced the version since `customer` was read.
 */
export async function advanceVersion(database: Database, { customerId, version }: Customer): Promise<void> {
  await database
    .updateTable('billingCustomers')
    .set({ customerId })
    .where('customerId', '=', customerId)
    .where(rowVersion, '=', version)
    .returning('customerId')
    .executeTakeFirstOrThrow(() => new VersionConflictError());
}

/** `runAttempt` reads the customer, sends its gateway requests, and then calls `advanceVersion`. */
export async function retryOnVersionConflict<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!(error instanceof VersionConflictError)) {
        throw error;
      }
    }
  }
  return runAttempt();
}
