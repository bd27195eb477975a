export const drawer = {
  library: 'Biblioteca',
  search: 'Buscar',
  tags: 'Etiquetas',
  reminders: 'Recordatorios',
  automations: 'Automatizaciones',
  team: 'Equipo',
  import: 'Importar',
  trash: 'Papelera',
  settings: 'Ajustes',
  close: 'Cerrar menú',
  plan: {
    free: 'Plan gratis',
    usage: '{{itemCount, number}} de {{limit, number}} guardados',
    unlimited: 'Guardados ilimitados',
  },
};
