import type { Reminder } from '@save-search/contract';
import type { DateTime } from 'luxon';

const SECTIONS = ['today', 'tomorrow', 'nextSevenDays', 'later', 'lastSevenDays', 'earlier', 'cancelled'] as const;
type Section = (typeof SECTIONS)[number];

const DAYS_PER_WEEK = 7;

interface GroupedReminder {
  reminder: Reminder;
  section: Section;
  /** Both flags are relative to the section. */
  isFirst: boolean;
  isLast: boolean;
}

function getSection({ status, dueAt }: Reminder, now: DateTime): Section {
  const isBeforeDay = (dayOffset: number): boolean =>
    Date.parse(dueAt) < now.startOf('day').plus({ days: dayOffset }).toMillis();

  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (isBeforeDay(0)) {
    return isBeforeDay(-DAYS_PER_WEEK) ? 'earlier' : 'lastSevenDays';
  }
  if (isBeforeDay(2)) {
    return isBeforeDay(1) ? 'today' : 'tomorrow';
  }
  return isBeforeDay(DAYS_PER_WEEK + 1) ? 'nextSevenDays' : 'later';
}

/** Keeps the order of `reminders` within each section. Days start in the time zone of `now`. */
export function groupReminders(reminders: Reminder[], now: DateTime): GroupedReminder[] {
  const rows = reminders.map((reminder) => ({ reminder, section: getSection(reminder, now) }));
  return SECTIONS.flatMap((section) => {
    const sectionRows = rows.filter((row) => row.section === section);
    return sectionRows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === sectionRows.length - 1,
    }));
  });
}
