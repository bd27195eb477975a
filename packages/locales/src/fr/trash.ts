export const trash = {
  retention: 'Les fiches supprimées restent ici {{days, number}} jours, puis disparaissent pour de bon.',
  daysLeft_one: 'Encore {{count, number}} jour',
  daysLeft_many: 'Encore {{count, number}} de jours',
  daysLeft_other: 'Encore {{count, number}} jours',
  restore: 'Restaurer',
  restoreNamed: 'Restaurer {{title}}',
  restored: 'De retour dans ta bibliothèque',
  emptyTitle: 'La corbeille est vide',
  emptyTrash: 'Vider la corbeille',
  confirmation: {
    title: 'Vider la corbeille ?',
    message:
      'Toutes les fiches de la corbeille sont supprimées définitivement, avec leurs photos et fichiers. C’est irréversible.',
    confirm: 'Supprimer définitivement',
    rejectedRestore:
      'Une fiche que tu as restaurée est encore dans la corbeille. Touche d’abord Vérifier dans la bibliothèque pour réessayer ou abandonner cette modification.',
  },
};
