export const drawer = {
  library: 'Bibliothèque',
  search: 'Recherche',
  tags: 'Tags',
  reminders: 'Rappels',
  automations: 'Automatisations',
  team: 'Équipe',
  import: 'Importer',
  trash: 'Corbeille',
  settings: 'Réglages',
  close: 'Fermer le menu',
  plan: {
    free: 'Offre gratuite',
    usage: 'Éléments : {{itemCount, number}} sur {{limit, number}}',
    unlimited: 'Éléments illimités',
  },
};
