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

interface SectionEnd {
  section: Section;
  /** Exclusive, in milliseconds since the epoch. */
  endTime: number;
}

/** Returns the sections that have an end, earliest first. */
function listSectionEnds(now: DateTime): SectionEnd[] {
  const today = now.startOf('day');
  const getDayStart = (dayOffset: number): number => today.plus({ days: dayOffset }).toMillis();
  return [
    { section: 'earlier', endTime: getDayStart(-DAYS_PER_WEEK) },
    { section: 'lastSevenDays', endTime: getDayStart(0) },
    { section: 'today', endTime: getDayStart(1) },
    { section: 'tomorrow', endTime: getDayStart(2) },
    { section: 'nextSevenDays', endTime: getDayStart(DAYS_PER_WEEK + 1) },
  ];
}

function getSection({ status, dueAt }: Reminder, sectionEnds: SectionEnd[]): Section {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  return sectionEnds.find(({ endTime }) => Date.parse(dueAt) < endTime)?.section ?? 'later';
}

/** Keeps the order of `reminders` within each section. Days start in the time zone of `now`. */
export function groupReminders(reminders: Reminder[], now: DateTime): GroupedReminder[] {
  const sectionEnds = listSectionEnds(now);
  const rows = reminders.map((reminder) => ({ reminder, section: getSection(reminder, sectionEnds) }));
  return SECTIONS.flatMap((section) => {
    const sectionRows = rows.filter((row) => row.section === section);
    return sectionRows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === sectionRows.length - 1,
    }));
  });
}
