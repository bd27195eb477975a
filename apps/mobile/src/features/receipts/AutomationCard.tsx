import { useNavigation } from '@react-navigation/native';
import { listReceiptMonthsEndpoint, type Automation } from '@save-search/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import {
  Badge,
  Card,
  Column,
  createStyles,
  Divider,
  Icon,
  IconTile,
  Row,
  selectTone,
  spacing,
  Text,
  useFormatter,
} from '../../ui';
import { formatTotals } from './table/months';

export function AutomationCard({ automation, isPaused }: { automation: Automation; isPaused: boolean }): ReactElement {
  const { id, triggerTagName, rowCount, flaggedRowCount } = automation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Card onPress={() => navigation.navigate('ReceiptTable', { automationId: id })}>
      <Row gap="md">
        <IconTile icon={Hash} tone={triggerTagName === null ? 'danger' : selectTone(triggerTagName)} />
        <StepTitles caption={t('receipts.trigger.field')} title={triggerTagName ?? t('receipts.rules.deletedTag')} />
      </Row>
      <View style={styles.connector} />
      <Row gap="md">
        <IconTile icon={Table} />
        <StepTitles caption={t('receipts.rules.action')} title={t('receipts.rules.table')} />
        {isPaused && <Badge tone="neutral" label={t('receipts.rules.paused')} />}
      </Row>
      <Divider style={styles.divider} />
      <Row gap="sm">
        <Column flex={1} gap="sm">
          <LatestTotals automationId={id} />
          <Row gap="sm" wrap>
            <Badge tone="neutral" label={t('receipts.rowCount', { count: rowCount })} />
            {flaggedRowCount > 0 && (
              <Badge
                tone="warning"
                icon={TriangleAlert}
                label={t('receipts.rules.flaggedCount', { count: flaggedRowCount })}
              />
            )}
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </Row>
    </Card>
  );
}

function StepTitles({ caption, title }: { caption: string; title: string }): ReactElement {
  return (
    <Column flex={1}>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
      <Text variant="cardTitle">{title}</Text>
    </Column>
  );
}

function LatestTotals({ automationId }: { automationId: string }): ReactElement | null {
  const formatter = useFormatter();
  const { data } = useEndpointQuery(listReceiptMonthsEndpoint, { params: { id: automationId } });
  const latestMonth = data?.months.find(({ totals }) => totals.length > 0);
  if (!latestMonth) {
    return null;
  }
  return (
    <View>
      <Text variant="caption" color="secondary">
        {formatter.formatMonth(latestMonth.month)}
      </Text>
      <Text variant="title">{formatTotals(latestMonth, formatter)}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: {
    width: 2,
    height: 14,
    marginStart: 19,
    marginVertical: 3,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  divider: { marginHorizontal: -spacing.lg, marginTop: spacing.lg, marginBottom: spacing.md },
}));
