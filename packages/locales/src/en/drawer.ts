export const drawer = {
  library: 'Library',
  search: 'Search',
  tags: 'Tags',
  reminders: 'Reminders',
  automations: 'Automations',
  team: 'Team',
  import: 'Import',
  trash: 'Trash',
  settings: 'Settings',
  close: 'Close menu',
  plan: {
    free: 'Free plan',
    usage: '{{itemCount, number}} of {{limit, number}} saves',
    unlimited: 'Unlimited saves',
  },
};
