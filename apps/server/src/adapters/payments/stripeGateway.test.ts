import { startStripeStub } from '../../../test/stripeStub.ts';
import { PaymentGatewayError } from './paymentGateway.ts';
import { createStripeGateway } from './stripeGateway.ts';

const PERIOD_END = '2027-02-01T00:00:00.000Z';
const SESSION = { customerId: 'cus_1', locale: 'de', returnUrl: 'https://save.example/checkout/return' } as const;

const stripe = await startStripeStub();
afterAll(() => stripe.stop());

function createGateway({ clientOptions = {}, ...options }: Partial<Parameters<typeof createStripeGateway>[0]> = {}) {
  const defaults = stripe.gatewayOptions;
  return createStripeGateway({
    ...defaults,
    ...options,
    clientOptions: { ...defaults.clientOptions, ...clientOptions },
  });
}

describe('prices', () => {
  it("converts minor units by the currency's fraction digits", async () => {
    const gateway = createGateway({ priceIds: { yearly: 'price_yearly', monthly: 'price_monthly_jpy' } });

    expect(await gateway.listPrices()).toEqual([
      { billingPeriod: 'yearly', amount: '39.99', currency: 'EUR' },
      { billingPeriod: 'monthly', amount: '700', currency: 'JPY' },
    ]);
  });

  it('rejects a price whose interval is not the configured one', async () => {
    const gateway = createGateway({ priceIds: { yearly: 'price_monthly', monthly: 'price_monthly' } });

    await expect(gateway.listPrices()).rejects.toThrow('Price price_monthly is not a fixed yearly price');
  });
});

describe('sessions', () => {
  it('creates a subscription checkout for the chosen price', async () => {
    const url = await createGateway().createCheckoutSession({ ...SESSION, billingPeriod: 'yearly' });

    expect(url).toBe('https://checkout.stripe.example/pay');
    expect(stripe.requests.at(-1)?.body).toEqual({
      mode: 'subscription',
      customer: 'cus_1',
      'line_items[0][price]': 'price_yearly',
      'line_items[0][quantity]': '1',
      'allowed_payment_method_types[0]': 'card',
      locale: 'de',
      origin_context: 'mobile_app',
      success_url: 'https://save.example/checkout/return',
      cancel_url: 'https://save.example/checkout/return',
    });
  });

  it('ignores a checkout session that a concurrent request has expired', async () => {
    const gateway = createGateway();
    await gateway.createCheckoutSession({ ...SESSION, customerId: 'cus_3', billingPeriod: 'yearly' });

    const expirations = [gateway.expireCheckoutSessions('cus_3'), gateway.expireCheckoutSessions('cus_3')];

    expect(await Promise.allSettled(expirations)).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  it("opens the portal in the browser's language if Stripe lacks the user's", async () => {
    const url = await createGateway().createPortalSession({ ...SESSION, locale: 'hi' });

    expect(url).toBe('https://billing.stripe.example/session');
    expect(stripe.requests.at(-1)?.body).toEqual({ customer: 'cus_1', locale: 'auto', return_url: SESSION.returnUrl });
  });
});

describe('subscriptions', () => {
  it.each([
    ['active', 'paid', 'paid'],
    ['trialing', 'paid', 'paid'],
    ['active', 'draft', 'pending'],
    ['active', 'open', 'pending'],
    ['incomplete', 'open', 'declined'],
    ['past_due', 'open', 'overdue'],
    ['unpaid', 'open', 'suspended'],
    ['paused', 'paid', 'suspended'],
    ['canceled', 'paid', 'ended'],
    ['incomplete_expired', 'void', 'ended'],
  ])('maps status %s with invoice status %s to %s', async (status, invoiceStatus, expectedStatus) => {
    stripe.setSubscription('1', { status, invoiceStatus, periodEnd: PERIOD_END });

    expect(await createGateway().listSubscriptions('cus_1')).toMatchObject([
      { id: 'sub_1', status: expectedStatus, billingPeriod: 'monthly', periodEndsAt: new Date(PERIOD_END) },
    ]);
  });

  it.each([{ cancelAt: PERIOD_END }, { cancelAtPeriodEnd: true }])(
    'reads a pending cancellation from %j',
    async (fields) => {
      stripe.setSubscription('1', { status: 'active', invoiceStatus: 'paid', periodEnd: PERIOD_END, ...fields });

      expect(await createGateway().listSubscriptions('cus_1')).toMatchObject([{ endsAt: new Date(PERIOD_END) }]);
    },
  );
});

describe('errors', () => {
  it.each([400, 429, 500])('throws PaymentGatewayError for status %d', async (statusCode) => {
    stripe.failNextRequests(statusCode);

    await expect(createGateway().listSubscriptions('cus_1')).rejects.toThrow(PaymentGatewayError);
  });

  it('throws PaymentGatewayError for a wrong key', async () => {
    await expect(createGateway({ secretKey: 'sk_test_wrong' }).listSubscriptions('cus_1')).rejects.toThrow(
      PaymentGatewayError,
    );
  });

  it('repeats a request with the same idempotency key after a closed connection', async () => {
    const gateway = createGateway({ clientOptions: { maxNetworkRetries: 1 } });
    stripe.failNextRequests('reset');

    expect(await gateway.createCustomer({ id: '2', email: 'anna@example.com' })).toBe('cus_2');

    const [firstRequest, secondRequest] = stripe.requests.slice(-2);
    expect(firstRequest?.idempotencyKey).toEqual(expect.any(String));
    expect(secondRequest).toEqual(firstRequest);
  });

  it('throws PaymentGatewayError after the timeout', async () => {
    const gateway = createGateway({ clientOptions: { timeout: 100 } });
    stripe.failNextRequests('hang');

    await expect(gateway.listSubscriptions('cus_1')).rejects.toThrow(PaymentGatewayError);
  });
});
