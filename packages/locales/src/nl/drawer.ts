export const drawer = {
  library: 'Bibliotheek',
  search: 'Zoeken',
  tags: 'Tags',
  reminders: 'Herinneringen',
  automations: 'Automatisering',
  team: 'Team',
  import: 'Importeren',
  trash: 'Prullenbak',
  settings: 'Instellingen',
  close: 'Menu sluiten',
  plan: { free: 'Gratis', usage: '{{itemCount, number}} van {{limit, number}} items', unlimited: 'Onbeperkt bewaren' },
};
