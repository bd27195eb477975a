export const drawer = {
  library: 'Biblioteca',
  search: 'Buscar',
  tags: 'Tags',
  reminders: 'Lembretes',
  automations: 'Automações',
  team: 'Equipe',
  import: 'Importar',
  trash: 'Lixeira',
  settings: 'Ajustes',
  close: 'Fechar menu',
  plan: {
    free: 'Plano grátis',
    usage: '{{itemCount, number}} de {{limit, number}} itens',
    unlimited: 'Itens ilimitados',
  },
};
