export const drawer = {
  library: 'Libreria',
  search: 'Cerca',
  tags: 'Tag',
  reminders: 'Promemoria',
  automations: 'Automazioni',
  team: 'Team',
  import: 'Importa',
  trash: 'Cestino',
  settings: 'Impostazioni',
  close: 'Chiudi menu',
  plan: {
    free: 'Piano gratuito',
    usage: '{{itemCount, number}} di {{limit, number}} elementi',
    unlimited: 'Salvataggi illimitati',
  },
};
