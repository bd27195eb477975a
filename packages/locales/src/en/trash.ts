export const trash = {
  retention: 'Deleted cards stay here for {{days, number}} days, and then they are gone for good.',
  daysLeft_one: '{{count, number}} day left',
  daysLeft_other: '{{count, number}} days left',
  restore: 'Restore',
  restoreNamed: 'Restore {{title}}',
  restored: 'Back in your library',
  emptyTitle: 'Trash is empty',
  emptyTrash: 'Empty Trash',
  confirmation: {
    title: 'Empty Trash?',
    message: "Every card in Trash is deleted for good, with its photos and files. You can't undo this.",
    confirm: 'Delete for good',
    rejectedRestore:
      'A card that you restored is still in Trash. Tap Review in Library to retry or discard that change first.',
  },
};
