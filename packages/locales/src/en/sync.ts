export const sync = {
  offline: "You're offline. Your saves are still here.",
  offlineWithChanges_one: "You're offline. {{count, number}} change will sync later.",
  offlineWithChanges_other: "You're offline. {{count, number}} changes will sync later.",
  rejected: {
    summary_one: "{{count, number}} change couldn't be synced.",
    summary_other: "{{count, number}} changes couldn't be synced.",
    review: 'Review',
    title: 'Not synced',
    explanation: 'These changes stay on this phone until you retry or discard them.',
    missingItem: 'A deleted card',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage: "It exists only on this phone, and can't be brought back.",
    kinds: {
      create: 'New save',
      upload: 'New upload',
      edit: 'Edit',
      retry: 'Another try at reading it',
    },
  },
};
