import { createCheckoutSessionEndpoint, listPricesEndpoint, type BillingPeriod } from '@save-search/contract';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOT_LIVE } from '../../data/api/queryClient';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import {
  Banner,
  Button,
  ErrorBanner,
  getErrorReason,
  Header,
  Hero,
  RetryBanner,
  Screen,
  Text,
  useIsShortWindow,
} from '../../ui';
import { Benefits } from './Benefits';
import { PriceOptions, PriceOptionsSkeleton } from './PriceOptions';
import { useBillingPage } from './useBillingPage';

interface PremiumOfferProps {
  /** A banner about the last checkout or plan. It replaces the hero, so the prices stay in view. */
  notice: ReactNode;
  isVerifyingCheckout: boolean;
}

export function PremiumOffer({ notice, isVerifyingCheckout }: PremiumOfferProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const [billingPeriod, setBillingPeriod] = useState<BillingPeriod>('yearly');
  const priceQuery = useEndpointQuery(listPricesEndpoint, {}, { meta: NOT_LIVE });
  const checkout = useBillingPage((api) =>
    api.callEndpoint(createCheckoutSessionEndpoint, { body: { billingPeriod } }),
  );
  const prices = priceQuery.data?.prices;
  const isUnavailable = prices?.length === 0;

  function renderPrices(): ReactElement {
    if (isUnavailable) {
      return <Banner icon={Info} message={t('billing.unavailable')} />;
    }
    if (prices) {
      return <PriceOptions prices={prices} selectedPeriod={billingPeriod} onSelect={setBillingPeriod} />;
    }
    if (priceQuery.isError) {
      const isOffline = getErrorReason(priceQuery.error) === 'offline';
      const message = isOffline ? t('common.errors.offline') : t('billing.pricesFailed');
      return <RetryBanner message={message} onRetry={priceQuery.refetch} />;
    }
    return <PriceOptionsSkeleton />;
  }

  const footer = (
    <>
      <ErrorBanner error={checkout.error} />
      <Button
        label={isVerifyingCheckout ? t('billing.confirming') : t('billing.checkout')}
        isDisabled={!prices}
        isLoading={isVerifyingCheckout || checkout.isPending}
        onPress={checkout.mutate}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('billing.footnote')}
      </Text>
    </>
  );

  return (
    <Screen
      header={<Header leading="close" title={notice ? t('common.premium') : undefined} />}
      footer={!isUnavailable && footer}
    >
      {notice ?? <Hero icon={Sparkles} title={t('billing.offerTitle')} />}
      {/* A short window shows the prices first, so that nobody continues without seeing them. */}
      {!isShortWindow && <Benefits />}
      {renderPrices()}
      {isShortWindow && <Benefits />}
    </Screen>
  );
}
