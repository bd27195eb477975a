import type { Reminder } from '@save-search/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { ListCell, ListRow, SectionHeading, sizes, spacing, useBottomInset, useFormatter, VirtualList } from '../../ui';
import { groupReminders } from './groupReminders';

const STATUS_ICONS = { scheduled: Bell, sent: CheckCheck, failed: TriangleAlert, cancelled: BellOff };

interface ReminderListProps {
  reminders: Reminder[];
  onSelect: (reminder: Reminder) => void;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function ReminderList({ reminders, onSelect, refreshControl }: ReminderListProps): ReactElement {
  const { t } = useTranslation();
  const { toDateTime } = useFormatter();
  const bottomInset = useBottomInset();

  return (
    <VirtualList
      data={groupReminders(reminders, toDateTime(new Date()))}
      keyExtractor={(row) => row.reminder.id}
      renderItem={({ item: { reminder, section, isFirst, isLast } }) => (
        <>
          {isFirst && <SectionHeading title={t(`reminders.sections.${section}`)} style={styles.heading} />}
          <ListCell isFirst={isFirst} isLast={isLast}>
            <ReminderRow reminder={reminder} onPress={() => onSelect(reminder)} />
          </ListCell>
        </>
      )}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}

function ReminderRow({ reminder, onPress }: { reminder: Reminder; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatRelativeDayAndTime(reminder.dueAt);
  const hasFailed = reminder.status === 'failed';

  return (
    <ListRow
      icon={STATUS_ICONS[reminder.status]}
      tone={hasFailed ? 'warning' : (reminder.itemType ?? 'accent')}
      title={reminder.text}
      subtitle={hasFailed ? t('reminders.failed', { time }) : time}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg } });
