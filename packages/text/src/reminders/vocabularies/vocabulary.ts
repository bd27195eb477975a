/** The words in which one language states a time. Every list is comma-separated, and ignores case and accents. */
export interface Vocabulary {
  /** "remind me" */
  commands: string;
  /** Whether the command can follow the reminder's text, because the language puts the verb last. */
  isVerbFinal?: boolean;
  /** Whether "at 5" is always 05:00. */
  uses24HourClock?: boolean;
  /** Words that introduce the reminder's text: "to", "about". */
  connectors: string;
  /** Those connectors that introduce a statement, whose own time is not the due time: "that". */
  statementConnectors?: string;
  /** Days and seasons whose date is unknown, so a reminder that is due on one is refused: "Christmas", "birthday". */
  namedDays: string;
  /** Words that make one of `namedDays` the due day: "by Christmas". They follow it if `isVerbFinal` is set. */
  dayPrepositions: string;
  /** Like `dayPrepositions`, but before the reminder's text they make any word a day: "on Founders' Day". */
  dayIntroducers: string;
  /** Maps digits to the words that spell them. */
  numbers: Record<string, string>;
  /**
   * Maps the English that chrono-node reads to the phrases that mean it. `#` in a phrase matches a number, which
   * fills the next placeholder: `{n}` as written, `{nn}` with two digits, `{n-1}` as the previous hour,
   * `{60-n}` as the minutes past that hour.
   *
   * chrono-node does not see these markers:
   * - `<morning>`, `<afternoon>`, `<evening>` and `<night>` are parts of the day.
   * - `<beforeNoon>` is a morning whose hour 12 is midnight: "12:30 in the morning".
   * - `<eveningOrNight>` is a night whose hour 5 is 17:00: "tonight at 5".
   * - `<frequency>` is a repetition, unless it describes a noun: "the weekly report".
   * - `<article>`, `<prefix>` and `<suffix>` belong to an adjacent time: "by Friday".
   * - `<datePrefix>` belongs to a named day only: "this Friday", but not "read this tomorrow".
   * - `<next>`, on either side of a weekday, rules out today.
   * - `<modifier>` changes the time after it in a way that is not resolved, so the text is refused: "end of June".
   * - `<vagueTime>` has no known hour, so a day that only it qualifies is refused: "Thursday after lunch".
   * - `<vagueSuffix>` starts a vague time if it directly follows the day: "Thursday after yoga".
   * - `<unresolved>` changes an adjacent time, on either side, so the text is refused: "the Friday after next".
   * - `<and>` joins the parts of a duration: "2 days and 3 hours".
   * - `<subject>` precedes a time that is the reminder's subject: "book a table for Friday".
   */
  phrases: Record<string, string>;
}
