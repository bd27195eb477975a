import type { ParsedReminder } from '@save-search/text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../data/hooks/useAccount';
import { Column, createStyles, Icon, radii, Row, spacing, Text, useFormatter } from '../../ui';

/** Shows how the typed words were understood. Its height is the same in every state, so the sheet does not jump. */
export function TimePreview({ time }: { time: ParsedReminder }): ReactElement {
  const { t } = useTranslation();
  const { isMessengerLinked } = useAccount();
  const { toDateTime, formatDate, formatTime } = useFormatter();

  if (time.status !== 'parsed') {
    const isRefused = time.status !== 'noTime';
    return (
      <PreviewCard
        tone={isRefused ? 'warning' : 'neutral'}
        title={t(`reminders.preview.${time.status}.title`)}
        message={t(`reminders.preview.${time.status}.message`)}
      >
        <Column flex={1} align="center" justify="center">
          <Icon icon={isRefused ? CalendarX : CalendarClock} size={24} color={isRefused ? 'warning' : 'secondary'} />
        </Column>
      </PreviewCard>
    );
  }

  const weekday = toDateTime(time.dueAt).toLocaleString({ weekday: 'long' });
  const date = formatDate(time.dueAt);
  return (
    <PreviewCard
      tone="accent"
      title={t('reminders.preview.weekdayAndTime', { weekday, time: formatTime(time.dueAt) })}
      message={
        isMessengerLinked ? t('reminders.preview.viaMessenger', { date }) : t('reminders.preview.viaPush', { date })
      }
    >
      <CalendarDay date={time.dueAt} />
    </PreviewCard>
  );
}

interface PreviewCardProps {
  tone: 'accent' | 'warning' | 'neutral';
  title: string;
  message: string;
  /** The content of the tile. */
  children: ReactNode;
}

function PreviewCard({ tone, title, message, children }: PreviewCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="status" aria-live="polite" style={[styles.card, styles[tone]]}>
      <View aria-hidden style={styles.tile}>
        {children}
      </View>
      <Column flex={1}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

function CalendarDay({ date }: { date: Date }): ReactElement {
  const styles = useStyles();
  const dateTime = useFormatter().toDateTime(date);
  return (
    <>
      <Text
        variant="tag"
        font="semibold"
        color="onAccent"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.month}
      >
        {dateTime.toLocaleString({ month: 'short' })}
      </Text>
      <Text variant="title" align="center" allowFontScaling={false} style={styles.day}>
        {dateTime.toFormat('d')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 14, padding: 14, borderRadius: radii.card },
  accent: { backgroundColor: colors.tones.accent.tint },
  warning: { backgroundColor: colors.tones.warning.tint },
  neutral: { backgroundColor: colors.fill },
  tile: { width: 52, height: 56, overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.surface },
  month: { paddingVertical: 1, textTransform: 'uppercase', backgroundColor: colors.tones.accent.color },
  day: { paddingTop: spacing.xs },
}));
