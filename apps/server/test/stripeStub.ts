import { randomUUID } from 'node:crypto';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';
import Stripe from 'stripe';

const SECRET_KEY = 'sk_test_stub';
const WEBHOOK_SECRET = 'whsec_stub';

type Fields = Record<string, string>;
type Route = { Params: Fields; Querystring: Fields; Body: Fields };

/** Times are ISO 8601 text. */
interface SubscriptionState {
  id?: string;
  status: string;
  invoiceStatus: string;
  periodEnd: string;
  cancelAt?: string;
  cancelAtPeriodEnd?: boolean;
  endedAt?: string;
}

type SubscriptionsById = Map<string | undefined, SubscriptionState & { customer: string }>;

interface CheckoutSession {
  id: string;
  customer?: string;
  status: string;
  url: string;
}

function toUnixSeconds(time: string | undefined) {
  return time ? Date.parse(time) / 1000 : null;
}

function buildPrice(id: string, interval: string, unitAmount: number, currency = 'eur') {
  return { id, object: 'price', currency, unit_amount: unitAmount, recurring: { interval, interval_count: 1 } };
}

const PRICES = [
  buildPrice('price_monthly', 'month', 499),
  buildPrice('price_yearly', 'year', 3999),
  buildPrice('price_monthly_jpy', 'month', 700, 'jpy'),
];

function buildSubscription(state: SubscriptionState, expandedField?: string) {
  const invoice = { id: 'in_stub', object: 'invoice', status: state.invoiceStatus };
  return {
    id: state.id,
    object: 'subscription',
    status: state.status,
    created: toUnixSeconds('2027-01-01T00:00:00Z'),
    cancel_at: toUnixSeconds(state.cancelAt),
    cancel_at_period_end: state.cancelAtPeriodEnd ?? false,
    ended_at: toUnixSeconds(state.endedAt),
    items: buildList([{ current_period_end: toUnixSeconds(state.periodEnd), price: PRICES[0] }]),
    latest_invoice: expandedField === 'data.latest_invoice' ? invoice : invoice.id,
  };
}

function buildList(data: object[]) {
  return { object: 'list', data, has_more: false };
}

function sendError(reply: FastifyReply, statusCode: number) {
  const type = statusCode >= 500 ? 'api_error' : 'invalid_request_error';
  return reply.status(statusCode).send({ error: { type, message: `Status ${statusCode}` } });
}

function registerCheckoutRoutes(app: FastifyInstance, checkoutSessions: CheckoutSession[]) {
  app.post<Route>('/v1/checkout/sessions', async ({ body: { customer } }) => {
    const session = { id: `cs_${randomUUID()}`, customer, status: 'open', url: 'https://checkout.stripe.example/pay' };
    checkoutSessions.push(session);
    return session;
  });
  app.get<Route>('/v1/checkout/sessions', async ({ query }) =>
    buildList(
      checkoutSessions.filter(({ customer, status }) => customer === query.customer && status === query.status),
    ),
  );
  app.post<Route>('/v1/checkout/sessions/:id/expire', async ({ params }, reply) => {
    const session = checkoutSessions.find(({ id, status }) => id === params.id && status === 'open');
    return session ? Object.assign(session, { status: 'expired' }) : sendError(reply, 400);
  });
}

function registerSubscriptionRoutes(app: FastifyInstance, subscriptionsById: SubscriptionsById) {
  app.get<Route>('/v1/subscriptions', async ({ query }) => {
    const states = [...subscriptionsById.values()].filter(
      ({ customer, status }) => customer === query.customer && (query.status === 'all' || status !== 'canceled'),
    );
    return buildList(states.map((state) => buildSubscription(state, query['expand[0]'])));
  });
  app.delete<Route>('/v1/subscriptions/:id', async ({ params }, reply) => {
    const state = subscriptionsById.get(params.id);
    if (!state || state.status === 'canceled') {
      return sendError(reply, 404);
    }
    return buildSubscription(Object.assign(state, { status: 'canceled', endedAt: new Date().toISOString() }));
  });
}

/** Starts the Stripe endpoints that the gateway calls, on loopback. */
export async function startStripeStub() {
  const requests: { route: string; body: unknown; idempotencyKey: unknown }[] = [];
  const checkoutSessions: CheckoutSession[] = [];
  const subscriptionsById: SubscriptionsById = new Map();
  /** HTTP status codes, a closed connection, or no response at all. */
  const faults: (number | 'reset' | 'hang')[] = [];

  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  app.addHook('preHandler', async ({ method, routeOptions, headers, body }, reply) => {
    requests.push({ route: `${method} ${routeOptions.url}`, body, idempotencyKey: headers['idempotency-key'] });
    const fault = headers.authorization === `Bearer ${SECRET_KEY}` ? faults.shift() : 401;
    if (typeof fault === 'number') {
      await sendError(reply, fault);
    } else if (fault === 'reset') {
      reply.hijack().raw.destroy();
    } else if (fault === 'hang') {
      reply.hijack();
    }
  });

  app.get<Route>(
    '/v1/prices/:id',
    async ({ params }, reply) => PRICES.find(({ id }) => id === params.id) ?? sendError(reply, 404),
  );
  app.post<Route>('/v1/customers', async ({ body }) => ({ id: `cus_${body['metadata[userId]']}` }));
  app.post<Route>('/v1/billing_portal/sessions', async () => ({ url: 'https://billing.stripe.example/session' }));
  registerCheckoutRoutes(app, checkoutSessions);
  registerSubscriptionRoutes(app, subscriptionsById);

  const { hostname, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  return {
    gatewayOptions: {
      secretKey: SECRET_KEY,
      webhookSecret: WEBHOOK_SECRET,
      priceIds: { monthly: 'price_monthly', yearly: 'price_yearly' },
      clientOptions: { host: hostname, port, protocol: 'http', maxNetworkRetries: 0 } as const,
    },
    requests,
    checkoutSessions,
    /** Creates or replaces a subscription of the customer `cus_<userId>`. */
    setSubscription(userId: string, { id = `sub_${userId}`, ...state }: SubscriptionState) {
      subscriptionsById.set(id, { ...state, id, customer: `cus_${userId}` });
    },
    failNextRequests: (...nextFaults: typeof faults) => faults.push(...nextFaults),
    stop: () => app.close(),
  };
}

/** Posts a signed event about `object` to the server's webhook route, and returns the status code. */
export async function postStripeEvent(
  serverUrl: string,
  { type, object }: { type: string; object: object },
  signingOptions: { secret?: string; timestamp?: number } = {},
) {
  const payload = JSON.stringify({ id: `evt_${type}`, object: 'event', type, data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: WEBHOOK_SECRET, ...signingOptions });
  const response = await fetch(`${serverUrl}/webhooks/stripe`, {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body: payload,
  });
  return response.status;
}
