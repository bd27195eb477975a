import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { postStripeEvent, startStripeStub } from '../../../test/stripeStub.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createStripeGateway } from '../../adapters/payments/stripeGateway.ts';
import { runAsUser } from '../../database/database.ts';
import { enqueueSubscriptionCancellation } from './cancelSubscriptions.ts';
import { advanceVersion, findCustomer } from './customers.ts';
import { endLapsedPlans } from './endLapsedPlans.ts';

const PAID = { status: 'active', invoiceStatus: 'paid', periodEnd: '2027-02-01T00:00:00.000Z' };
const RENEWED = { ...PAID, periodEnd: '2027-03-01T00:00:00.000Z' };
const CANCELLED = { ...PAID, status: 'canceled', endedAt: '2027-01-01T06:00:00.000Z' };
const FREE_PLAN = { plan: 'free', planExpiresAt: null };
const FIRST_PERIOD_PLAN = { plan: 'premium', planExpiresAt: '2027-02-04T00:00:00.000Z' };

const [server, stripe] = await Promise.all([startTestServer(), startStripeStub()]);
afterAll(() => Promise.all([server.stop(), stripe.stop()]));

let user: TestUser;

beforeEach(async () => {
  server.services.payments = createStripeGateway(stripe.gatewayOptions);
  server.clock.setTime('2027-01-01T12:00:00Z');
  user = await createLinkedUser(server);
  await startCheckout();
});

const refreshSubscription = () => server.callApi(user, 'POST', '/api/v1/billing/subscription/refresh');
const startCheckout = () =>
  server.sendRequest(user, 'POST', '/api/v1/billing/checkout-sessions', { billingPeriod: 'monthly' });
const postEvent = (type: string, signingOptions = {}) =>
  postStripeEvent(server.url, { type, object: { customer: `cus_${user.id}` } }, signingOptions);
const listCheckoutStatuses = () =>
  stripe.checkoutSessions.filter(({ customer }) => customer === `cus_${user.id}`).map(({ status }) => status);

async function changeSubscription(state: Parameters<typeof stripe.setSubscription>[1]) {
  stripe.setSubscription(user.id, state);
  expect(await postEvent('customer.subscription.updated')).toBe(200);
}

function createReminder(dueAt: string) {
  return server.callApi(user, 'POST', '/api/v1/reminders', { id: randomUUID(), text: 'Call Anna', dueAt });
}

describe('checkout', () => {
  it('links from the return page to the app', async () => {
    const page = await server.sendRequest(user, 'GET', '/checkout/return');

    expect(page.body).toContain('href="savesearch://checkout/return"');
  });

  it('grants nothing for a visit to the return page', async () => {
    await server.callApi(user, 'GET', '/checkout/return');

    expect(await refreshSubscription()).toEqual({ subscription: null });
    expect(await server.getAccount(user)).toMatchObject(FREE_PLAN);
  });

  it('grants a paid plan on return, before the webhook arrives', async () => {
    stripe.setSubscription(user.id, PAID);

    expect(await refreshSubscription()).toEqual({
      subscription: { status: 'paid', billingPeriod: 'monthly', periodEndsAt: PAID.periodEnd, endsAt: null },
    });
    expect(await server.getAccount(user)).toMatchObject(FIRST_PERIOD_PLAN);
  });

  it('expires the earlier checkout page when another is opened', async () => {
    await startCheckout();

    expect(listCheckoutStatuses()).toEqual(['expired', 'open']);
  });

  it('leaves one payable page after concurrent requests', async () => {
    const responses = await Promise.all([startCheckout(), startCheckout(), startCheckout()]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(listCheckoutStatuses().filter((status) => status === 'open')).toHaveLength(1);
  });

  it('refuses a second subscription, also before the webhook of the first', async () => {
    stripe.setSubscription(user.id, PAID);

    expect((await startCheckout()).status).toBe(409);
  });

  it('keeps the free plan after a declined payment', async () => {
    await changeSubscription({ ...PAID, status: 'incomplete', invoiceStatus: 'open' });

    expect(await server.getAccount(user)).toMatchObject(FREE_PLAN);
  });

  it('allows another checkout after a declined payment', async () => {
    await changeSubscription({ ...PAID, status: 'incomplete', invoiceStatus: 'open' });

    expect((await startCheckout()).status).toBe(200);
  });

  it('hides the subscription from another user', async () => {
    await changeSubscription(PAID);
    const otherUser = await server.createUser();

    expect(await server.callApi(otherUser, 'GET', '/api/v1/billing/subscription')).toEqual({ subscription: null });
  });

  it("refuses the subscriber's portal to another user", async () => {
    await changeSubscription(PAID);
    const otherUser = await server.createUser();

    expect((await server.sendRequest(otherUser, 'POST', '/api/v1/billing/portal-sessions')).status).toBe(404);
  });

  it('lists no prices without a gateway', async () => {
    server.services.payments = null;

    expect(await server.callApi(user, 'GET', '/api/v1/billing/prices')).toEqual({ prices: [] });
  });

  it('refuses a checkout without a gateway', async () => {
    server.services.payments = null;

    expect((await startCheckout()).body.error.code).toBe('service_unavailable');
  });
});

describe('webhook', () => {
  it('extends the plan once for repeated concurrent events', async () => {
    stripe.setSubscription(user.id, PAID);

    const statusCodes = await Promise.all([1, 2, 3].map(() => postEvent('invoice.paid')));

    expect(statusCodes).toEqual([200, 200, 200]);
    expect(await server.getAccount(user)).toMatchObject(FIRST_PERIOD_PLAN);
  });

  it('does not restore a cancelled plan for a late payment event', async () => {
    await changeSubscription(PAID);
    await changeSubscription(CANCELLED);

    await postEvent('invoice.paid');

    expect(await server.getAccount(user)).toMatchObject({ plan: 'free', planExpiresAt: CANCELLED.endedAt });
  });

  it("keeps a new subscription's plan when the old one's deletion arrives late", async () => {
    await changeSubscription(PAID);
    await changeSubscription({ ...RENEWED, id: `sub_${randomUUID()}` });

    await changeSubscription(CANCELLED);

    expect(await server.getAccount(user)).toMatchObject({ plan: 'premium', planExpiresAt: '2027-03-04T00:00:00.000Z' });
  });

  it.each(['active', 'past_due'])('does not extend the plan for an unpaid renewal in status %s', async (status) => {
    await changeSubscription(PAID);

    await changeSubscription({ ...RENEWED, status, invoiceStatus: 'open' });

    expect(await server.getAccount(user)).toMatchObject(FIRST_PERIOD_PLAN);
  });

  it('ends a cancelled plan with its period, without the grace period', async () => {
    await changeSubscription({ ...PAID, cancelAtPeriodEnd: true });

    expect(await server.getAccount(user)).toMatchObject({ plan: 'premium', planExpiresAt: PAID.periodEnd });
  });

  it('ends the plan when the subscription is suspended', async () => {
    await changeSubscription(PAID);

    await changeSubscription({ ...PAID, status: 'paused' });

    expect((await server.getAccount(user)).plan).toBe('free');
  });

  it.each([{ secret: 'whsec_other' }, { timestamp: 1 }])('refuses an event signed with %j', async (signingOptions) => {
    stripe.setSubscription(user.id, PAID);

    expect(await postEvent('invoice.paid', signingOptions)).toBe(401);
    expect(await server.getAccount(user)).toMatchObject(FREE_PLAN);
  });

  it('answers 503 while Stripe fails', async () => {
    stripe.failNextRequests(500);

    expect(await postEvent('invoice.paid')).toBe(503);
  });

  it('applies an event that is repeated after a failure of Stripe', async () => {
    stripe.setSubscription(user.id, PAID);
    stripe.failNextRequests(500);
    await postEvent('invoice.paid');

    expect(await postEvent('invoice.paid')).toBe(200);
    expect(await server.getAccount(user)).toMatchObject(FIRST_PERIOD_PLAN);
  });

  it.each([{ customer: 'cus_purged' }, { id: 'price_1' }])('acknowledges an event about %j', async (object) => {
    expect(await postStripeEvent(server.url, { type: 'invoice.paid', object })).toBe(200);
  });
});

describe('a slow response of Stripe', () => {
  /** Runs `callback` after Stripe has listed the subscriptions, and before the server gets that list. */
  function delayNextList(callback: () => Promise<void>) {
    const gateway = createStripeGateway(stripe.gatewayOptions);
    jest.spyOn(server.services.payments, 'listSubscriptions').mockImplementationOnce(async (customerId) => {
      const subscriptions = await gateway.listSubscriptions(customerId);
      await callback();
      return subscriptions;
    });
  }

  async function countOpenTransactions() {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'
    `.execute(server.services.database);
    return rows.length;
  }

  it.each([
    ['an event', () => postEvent('invoice.paid')],
    ['a checkout', startCheckout],
  ])('holds no database transaction during %s', async (_description, sendRequest) => {
    let transactionCount;
    delayNextList(async () => {
      transactionCount = await countOpenTransactions();
    });

    await sendRequest();

    expect(transactionCount).toBe(0);
  });

  it('is requested at most five times while concurrent requests outdate it', async () => {
    const { database, payments } = server.services;
    const listSubscriptions = jest.spyOn(payments, 'listSubscriptions').mockImplementation(async (customerId) => {
      await advanceVersion(database, await findCustomer(database, { customerId }));
      return [];
    });

    expect(await postEvent('invoice.paid')).toBe(503);
    expect(listSubscriptions).toHaveBeenCalledTimes(5);
  });

  it('does not overwrite a newer subscription state', async () => {
    stripe.setSubscription(user.id, { ...PAID, cancelAtPeriodEnd: true });
    delayNextList(() => changeSubscription(PAID));

    await postEvent('customer.subscription.updated');

    expect(await server.getAccount(user)).toMatchObject(FIRST_PERIOD_PLAN);
  });
});

describe('lapse', () => {
  beforeEach(async () => {
    await changeSubscription(PAID);
    await createReminder('2027-02-04T00:30:00Z');
    await createReminder('2027-02-20T09:00:00Z');
  });

  it('keeps the reminders when a renewal is paid within the grace period', async () => {
    await server.runSchedulesAt('2027-02-03T23:00:00Z');
    await changeSubscription(RENEWED);

    await server.runSchedulesAt('2027-02-04T01:00:00Z');

    expect(await server.listReminders(user)).toMatchObject([{ status: 'scheduled' }, { status: 'sent' }]);
  });

  it('cancels the reminders with one notice, also with several workers', async () => {
    server.clock.setTime('2027-02-04T01:00:00Z');

    await Promise.all([endLapsedPlans(server.services), endLapsedPlans(server.services)]);
    await postEvent('invoice.paid');
    await server.runSchedules();

    expect(await server.listReminders(user)).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
    expect(server.listSentMessages(user)).toMatchObject([{ content: { name: 'premium_ended', parameters: ['2'] } }]);
  });

  it('restores the plan when a renewal is paid after the lapse', async () => {
    await server.runSchedulesAt('2027-02-06T00:00:00Z');

    await changeSubscription(RENEWED);

    expect((await server.getAccount(user)).plan).toBe('premium');
  });
});

it('retries the cancellation of a deleted account after its purge', async () => {
  const { database, payments } = server.services;
  await changeSubscription(PAID);
  await runAsUser(database, user.id, (transaction) => enqueueSubscriptionCancellation(transaction, user.id));
  stripe.failNextRequests(500);

  await server.runJobs();
  await database.deleteFrom('users').where('id', '=', user.id).execute();
  await server.runDelayedJobs();

  expect(await payments?.listSubscriptions(`cus_${user.id}`)).toMatchObject([{ status: 'ended' }]);
  expect(listCheckoutStatuses()).toEqual(['expired']);
});
