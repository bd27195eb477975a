import { getSubscriptionEndpoint, isOpenSubscription } from '@save-search/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import type { ScreenProps } from '../../navigation/routes';
import { Banner, useFormatter } from '../../ui';
import { PlanDetails } from './PlanDetails';
import { PremiumOffer } from './PremiumOffer';
import { useCheckoutReturn } from './useCheckoutReturn';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, planExpiresAt } = useAccount();
  const query = useEndpointQuery(getSubscriptionEndpoint, {});
  const verification = useCheckoutReturn(route.params);
  const subscription = query.data?.subscription;
  const openSubscription = subscription && isOpenSubscription(subscription) ? subscription : null;

  function renderNotice(): ReactElement | null {
    if (verification.isError) {
      const action = { label: t('common.retry'), onPress: verification.mutate };
      return <Banner icon={CircleAlert} message={t('billing.unconfirmed')} action={action} />;
    }
    if (subscription?.status === 'declined') {
      return <Banner tone="danger" icon={CreditCard} message={t('billing.paymentStatuses.declined')} />;
    }
    if (verification.isSuccess) {
      return <Banner tone="link" icon={Info} message={t('billing.notCompleted')} />;
    }
    return planExpiresAt ? (
      <Banner icon={Info} message={t('billing.lapsed', { date: formatDate(planExpiresAt) })} />
    ) : null;
  }

  if (plan === 'premium' || openSubscription) {
    return (
      <PlanDetails subscription={openSubscription} subscriptionError={query.error} isNewPlan={verification.isSuccess} />
    );
  }
  return <PremiumOffer notice={renderNotice()} isVerifyingCheckout={verification.isPending} />;
}
