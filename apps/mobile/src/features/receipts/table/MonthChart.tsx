import type { ReceiptMonth } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDevice } from '../../../device/DeviceProvider';
import {
  createStyles,
  durations,
  MAX_LABEL_FONT_SCALE,
  Pressable,
  radii,
  Row,
  spacing,
  Text,
  useFormatter,
} from '../../../ui';
import { formatTotals } from './months';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

interface MonthChartProps {
  months: ReceiptMonth[];
  currency: string | undefined;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

export function MonthChart({ months, currency, selectedMonth, onSelectMonth }: MonthChartProps): ReactElement {
  const { haptics } = useDevice();
  const styles = useStyles();
  const getAmount = ({ totals }: ReceiptMonth): number =>
    Number(totals.find((total) => total.currency === currency)?.amount ?? 0);
  const maxAmount = Math.max(...months.map(getAmount));

  function selectMonth(month: string): void {
    haptics.triggerFeedback('selection');
    onSelectMonth(month);
  }

  return (
    <Row role="tablist" style={styles.chart}>
      {months.map((summary, index) => (
        <MonthBar
          key={index}
          summary={summary}
          fraction={maxAmount > 0 ? getAmount(summary) / maxAmount : 0}
          isSelected={summary.month === selectedMonth}
          onPress={() => selectMonth(summary.month)}
        />
      ))}
    </Row>
  );
}

interface MonthBarProps {
  summary: ReceiptMonth;
  /** The month's amount relative to the largest one of the chart. */
  fraction: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ summary, fraction, isSelected, onPress }: MonthBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: durations.long }) }));
  const otherCurrency = fraction === 0 ? summary.totals[0]?.currency : undefined;
  const label = t('receipts.table.monthAndTotals', {
    month: formatter.formatMonth(summary.month),
    totals: formatTotals(summary, formatter) || t('receipts.table.noTotal'),
  });

  return (
    <Pressable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.column}>
      <View style={styles.track}>
        {otherCurrency ? (
          <Text
            variant="tag"
            color="secondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {otherCurrency}
          </Text>
        ) : null}
        <Animated.View
          style={[styles.bar, fraction === 0 && styles.emptyBar, isSelected && styles.selectedBar, heightStyle]}
        />
      </View>
      <Text
        variant={isSelected ? 'heading' : 'caption'}
        color={isSelected ? 'primary' : 'secondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatter.toDateTime(summary.month).toLocaleString({ month: 'short' })}
      </Text>
    </Pressable>
  );
}

const BAR_MARGIN = 6;

const useStyles = createStyles(({ colors }) => ({
  chart: { marginHorizontal: -BAR_MARGIN },
  column: { flex: 1, gap: spacing.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', gap: spacing.xs },
  bar: { marginHorizontal: BAR_MARGIN, borderRadius: radii.badge, backgroundColor: colors.tones.accent.tint },
  emptyBar: { backgroundColor: colors.fill },
  selectedBar: { backgroundColor: colors.tones.accent.color },
}));
