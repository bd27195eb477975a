import type { BillingPeriod, Price } from '@save-search/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import { Badge, Card, Column, Icon, radii, Skeleton, SkeletonBlock, spacing, Text, useFormatter } from '../../ui';

const MONTHS_PER_YEAR = 12;
const OPTION_HEIGHT = 68;

interface PriceOptionsProps {
  prices: Price[];
  selectedPeriod: BillingPeriod;
  onSelect: (billingPeriod: BillingPeriod) => void;
}

/** Returns a fraction, rounded down to a whole percent so that the badge never overstates it. */
function computeYearlySaving(prices: Price[]): number {
  const yearly = prices.find((price) => price.billingPeriod === 'yearly');
  const monthly = prices.find((price) => price.billingPeriod === 'monthly');
  if (!yearly || yearly.currency !== monthly?.currency) {
    return 0;
  }
  const pricePercent = (100 * Number(yearly.amount)) / (MONTHS_PER_YEAR * Number(monthly.amount));
  return Math.floor(100 - pricePercent) / 100;
}

export function PriceOptions({ prices, selectedPeriod, onSelect }: PriceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { formatMoney, formatPercent } = useFormatter();
  const yearlySaving = computeYearlySaving(prices);

  function selectPeriod(billingPeriod: BillingPeriod): void {
    haptics.triggerFeedback('selection');
    onSelect(billingPeriod);
  }

  return (
    <Column role="radiogroup" gap="sm">
      {prices.map(({ billingPeriod, amount, currency }) => {
        const isSelected = billingPeriod === selectedPeriod;
        return (
          <Card
            key={billingPeriod}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => selectPeriod(billingPeriod)}
            padding="md"
            gap="md"
            style={styles.option}
          >
            <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={isSelected ? 'accent' : 'secondary'} />
            <Column flex={1}>
              <Text variant="cardTitle">{t(`billing.periods.${billingPeriod}.name`)}</Text>
              <Text variant="caption" color="secondary">
                {t(`billing.periods.${billingPeriod}.price`, { price: formatMoney(amount, currency) })}
              </Text>
            </Column>
            {billingPeriod === 'yearly' && yearlySaving > 0 && (
              <Badge label={t('billing.saving', { percent: formatPercent(yearlySaving) })} />
            )}
          </Card>
        );
      })}
    </Column>
  );
}

export function PriceOptionsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={OPTION_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={OPTION_HEIGHT} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: OPTION_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
});
