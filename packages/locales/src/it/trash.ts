export const trash = {
  retention: 'Le schede eliminate restano qui per {{days, number}} giorni, poi spariscono per sempre.',
  daysLeft_one: 'Ancora {{count, number}} giorno',
  daysLeft_many: 'Ancora {{count, number}} di giorni',
  daysLeft_other: 'Ancora {{count, number}} giorni',
  restore: 'Ripristina',
  restoreNamed: 'Ripristina {{title}}',
  restored: 'Di nuovo nella tua libreria',
  emptyTitle: 'Il cestino è vuoto',
  emptyTrash: 'Svuota cestino',
  confirmation: {
    title: 'Svuotare il cestino?',
    message: 'Tutte le schede nel cestino vengono eliminate per sempre, con foto e file. Non si può annullare.',
    confirm: 'Elimina per sempre',
    rejectedRestore:
      'Una scheda che hai ripristinato è ancora nel cestino. Prima tocca Verifica nella libreria per riprovare o scartare quella modifica.',
  },
};
