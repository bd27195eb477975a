export const drawer = {
  library: 'Bibliothek',
  search: 'Suche',
  tags: 'Tags',
  reminders: 'Erinnerungen',
  automations: 'Automationen',
  team: 'Team',
  import: 'Import',
  trash: 'Papierkorb',
  settings: 'Einstellungen',
  close: 'Menü schließen',
  plan: {
    free: 'Gratis-Tarif',
    usage: '{{itemCount, number}} von {{limit, number}} Einträgen',
    unlimited: 'Unbegrenzt speichern',
  },
};
