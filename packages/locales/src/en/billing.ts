export const billing = {
  offerTitle: 'Keep everything, for good',
  premiumTitle: 'You’re on Premium',
  welcomeTitle: 'Welcome to Premium',
  benefits: {
    saves: { title: 'Unlimited saves', description: 'No {{limit, number}}-item limit' },
    articles: { title: 'Permanent article copies', description: 'Still there when the page is gone' },
    reminders: { title: 'Reminders', description: 'In plain words, sent to WhatsApp' },
    receipts: { title: 'Receipt tables', description: 'Monthly totals, ready to export' },
  },
  periods: {
    yearly: { name: 'Yearly', price: '{{price}} a year', plan: 'Premium, billed yearly' },
    monthly: { name: 'Monthly', price: '{{price}} a month', plan: 'Premium, billed monthly' },
  },
  saving: 'Save {{percent}}',
  checkout: 'Continue to checkout',
  footnote: 'Cancel anytime. Your saves stay yours.',
  unavailable: 'Upgrading isn’t available on this server. Everything in the free plan keeps working.',
  confirming: 'Checking your payment…',
  notCompleted: 'Checkout wasn’t finished, so you haven’t been charged.',
  lapsed: 'Your Premium plan ended on {{date}}. Everything you saved is still yours.',
  paymentStatuses: {
    pending: 'Your payment is being processed. Your plan updates as soon as it goes through.',
    declined: 'Your payment didn’t go through, so your plan is unchanged. Try again or use another card.',
    overdue: 'We couldn’t renew your plan. Update your payment details in Manage subscription.',
    suspended: 'Your subscription is on hold. You can restart it in Manage subscription.',
  },
  plan: {
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
    unlimited: 'No end date',
  },
  manage: 'Manage subscription',
  manageFootnote: 'Change your plan or card, see invoices, or cancel.',
  returnPage: {
    title: 'Back to Save Search',
    message: 'Open the app to see your plan. You can close this page.',
  },
};
