import { useIsFocused } from '@react-navigation/native';
import { listRemindersEndpoint, type Reminder } from '@save-search/contract';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/routes';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Illustration,
  RefreshControl,
  RowListSkeleton,
  Screen,
  SegmentedControl,
  sizes,
  spacing,
} from '../../ui';
import { ReminderList } from './ReminderList';
import { ReminderSheet } from './ReminderSheet';
import { RemindersPremiumState } from './RemindersPremiumState';

const TABS = ['upcoming', 'past'] as const;
/** A reminder that is sent, or set in the chat, changes no item, so the sync does not report it. */
const REFETCH_INTERVAL_MS = 10_000;

export function RemindersScreen({ route: { params } }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAccount().plan === 'premium';
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const query = useEndpointQuery(
    listRemindersEndpoint,
    {},
    { enabled: isFocused, refetchInterval: ({ state }) => state.data !== undefined && REFETCH_INTERVAL_MS },
  );
  const [tab, setTab] = useState(params?.tab ?? 'upcoming');
  const [sheet, setSheet] = useState<{ reminder?: Reminder } | null>(null);

  useEffect(() => {
    if (params) {
      setTab(params.tab);
    }
  }, [params]);

  const allReminders = query.data?.reminders ?? [];
  const reminders = allReminders.filter(({ status }) => (status === 'scheduled' ? 'upcoming' : 'past') === tab);
  const hasReminders = reminders.length > 0;
  const addAction = { label: t('reminders.add'), icon: Plus, onPress: () => setSheet({}) };
  const refreshControl = <RefreshControl onRefresh={() => query.refetch({ throwOnError: true })} />;

  function renderContent(): ReactElement {
    if (hasReminders) {
      const editReminder = (reminder: Reminder): void => setSheet({ reminder });
      return <ReminderList key={tab} reminders={reminders} onSelect={editReminder} refreshControl={refreshControl} />;
    }
    if (!isPremium) {
      return <RemindersPremiumState />;
    }
    if (query.data) {
      return (
        <EmptyState
          illustration={<Illustration icon={Bell} tone="voice" />}
          title={t(`reminders.empty.${tab}.title`)}
          message={t(`reminders.empty.${tab}.message`)}
          action={addAction}
        />
      );
    }
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <RowListSkeleton />;
  }

  const header = (
    <>
      <Header leading="menu" title={t('drawer.reminders')} actions={isPremium && <IconButton {...addAction} />} />
      <Column gap="sm" style={styles.controls}>
        {(isPremium || allReminders.length > 0) && (
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`reminders.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )}
        {isOffline && hasReminders && <Banner icon={CloudOff} message={t('reminders.offline')} />}
      </Column>
    </>
  );

  return (
    <>
      <Screen
        header={header}
        layout={hasReminders ? 'fill' : 'scroll'}
        refreshControl={refreshControl}
        contentStyle={!hasReminders && styles.placeholder}
      >
        {renderContent()}
      </Screen>
      <ReminderSheet isVisible={sheet !== null} reminder={sheet?.reminder} onClose={() => setSheet(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.screenMargin },
  placeholder: { paddingTop: spacing.lg },
});
