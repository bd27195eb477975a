import type { Reminder } from '@save-search/contract';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks/useAccount';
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
  type Action,
} from '../../ui';
import { ReminderList } from './ReminderList';
import { ReminderSheet } from './ReminderSheet';
import { RemindersPremiumState } from './RemindersPremiumState';
import { useReminders, type RemindersQuery } from './useReminders';

const TABS = ['upcoming', 'past'] as const;
type Tab = (typeof TABS)[number];

function getTab({ status }: Reminder): Tab {
  return status === 'scheduled' ? 'upcoming' : 'past';
}

export function RemindersScreen({ route: { params } }: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAccount().plan === 'premium';
  const isOffline = useIsOffline();
  const query = useReminders();
  const [tab, setTab] = useState(params?.tab ?? 'upcoming');
  const [sheet, setSheet] = useState<{ reminder?: Reminder } | null>(null);

  useEffect(() => {
    if (params) {
      setTab(params.tab);
    }
  }, [params]);

  const allReminders = query.data?.reminders ?? [];
  const reminders = allReminders.filter((reminder) => getTab(reminder) === tab);
  const hasReminders = reminders.length > 0;
  const addAction = { label: t('reminders.add'), icon: Plus, onPress: () => setSheet({}) };
  const refreshControl = <RefreshControl onRefresh={() => query.refetch({ throwOnError: true })} />;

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
        {hasReminders ? (
          <ReminderList
            key={tab}
            reminders={reminders}
            onSelect={(reminder) => setSheet({ reminder })}
            refreshControl={refreshControl}
          />
        ) : (
          <RemindersPlaceholder query={query} tab={tab} addAction={addAction} />
        )}
      </Screen>
      <ReminderSheet isVisible={sheet !== null} reminder={sheet?.reminder} onClose={() => setSheet(null)} />
    </>
  );
}

interface RemindersPlaceholderProps {
  query: RemindersQuery;
  tab: Tab;
  addAction: Action;
}

function RemindersPlaceholder({ query, tab, addAction }: RemindersPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { plan } = useAccount();

  if (plan !== 'premium') {
    return <RemindersPremiumState />;
  }
  if (!query.data) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <RowListSkeleton />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={Bell} tone="voice" />}
      title={t(`reminders.empty.${tab}.title`)}
      message={t(`reminders.empty.${tab}.message`)}
      action={addAction}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.screenMargin },
  placeholder: { paddingTop: spacing.lg },
});
