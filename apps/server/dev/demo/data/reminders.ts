interface DemoReminder {
  text: string;
  /** A key of the demo library. */
  itemName?: string;
  /** Days from today. A negative offset gives a sent reminder. */
  dayOffset: number;
  time: { hour: number; minute?: number };
}

export const DEMO_REMINDERS: DemoReminder[] = [
  { text: 'Buy eggs and feta for shakshuka', itemName: 'shakshuka', dayOffset: 1, time: { hour: 17, minute: 30 } },
  { text: 'Call the landlord', itemName: 'landlord', dayOffset: 3, time: { hour: 9 } },
  { text: 'Sign the rental agreement', itemName: 'lease', dayOffset: 5, time: { hour: 18, minute: 30 } },
  { text: 'Book the pottery class', itemName: 'giftIdea', dayOffset: 12, time: { hour: 10 } },
  { text: 'Renew the passport', dayOffset: 40, time: { hour: 9 } },
  { text: 'Water the plants', itemName: 'houseplants', dayOffset: -1, time: { hour: 19 } },
  { text: 'Return the library books', dayOffset: -4, time: { hour: 12 } },
  { text: 'Book a dentist appointment', dayOffset: -15, time: { hour: 9 } },
];
