import { useNavigation } from '@react-navigation/native';
import { createPortalSessionEndpoint, type Subscription } from '@save-search/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks/useAccount';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Header,
  Hero,
  ListRow,
  Screen,
  spacing,
  Text,
  useFormatter,
} from '../../ui';
import { Benefits } from './Benefits';
import { useBillingPage } from './useBillingPage';
import { usePlanDescription } from './usePlanDescription';

interface PlanDetailsProps {
  /** The open subscription. It is null while it loads, and for a plan that an operator granted. */
  subscription: Subscription | null;
  subscriptionError: Error | null;
  isNewPlan: boolean;
}

export function PlanDetails({ subscription, subscriptionError, isNewPlan }: PlanDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, planExpiresAt } = useAccount();
  const isPremium = plan === 'premium';
  const planDescription = usePlanDescription();
  const status = subscription?.status;
  // Every renewal is pending for a short time, during which the plan continues.
  const needsAttention = status === 'overdue' || status === 'suspended' || (status === 'pending' && !isPremium);
  const premiumTitle = isNewPlan ? t('billing.welcomeTitle') : t('billing.premiumTitle');

  function renderNotice(): ReactElement | null {
    if (needsAttention) {
      return <Banner icon={CreditCard} message={t(`billing.paymentStatuses.${status}`)} />;
    }
    if (!isPremium && planExpiresAt) {
      return <Banner icon={Info} message={t('billing.lapsed', { date: formatDate(planExpiresAt) })} />;
    }
    return null;
  }

  const footer = subscription ? (
    <SubscriptionActions isActiveAndPaid={isPremium && !needsAttention} isNewPlan={isNewPlan} />
  ) : (
    <ErrorBanner error={subscriptionError} />
  );
  return (
    <Screen header={<Header leading="close" />} footer={footer}>
      <Hero icon={Sparkles} title={isPremium ? premiumTitle : t('billing.inactiveTitle')} />
      {renderNotice()}
      <Card padding="none" style={styles.plan}>
        <ListRow
          variant="strong"
          icon={CalendarCheck}
          title={subscription ? t(`billing.periods.${subscription.billingPeriod}.plan`) : t('common.premium')}
          subtitle={planDescription}
        />
      </Card>
      <Benefits />
    </Screen>
  );
}

interface SubscriptionActionsProps {
  isActiveAndPaid: boolean;
  isNewPlan: boolean;
}

function SubscriptionActions({ isActiveAndPaid, isNewPlan }: SubscriptionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const portal = useBillingPage((api) => api.callEndpoint(createPortalSessionEndpoint, {}));

  return (
    <>
      <ErrorBanner error={portal.error} />
      {isNewPlan && isActiveAndPaid && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      <Button
        variant={isActiveAndPaid ? 'secondary' : 'primary'}
        label={t('billing.manage')}
        isLoading={portal.isPending}
        onPress={portal.mutate}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('billing.manageFootnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ plan: { paddingVertical: spacing.sm } });
