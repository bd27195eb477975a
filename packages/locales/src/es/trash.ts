export const trash = {
  retention: 'Las tarjetas eliminadas se quedan aquí {{days, number}} días y luego se borran para siempre.',
  daysLeft_one: 'Queda {{count, number}} día',
  daysLeft_many: 'Quedan {{count, number}} de días',
  daysLeft_other: 'Quedan {{count, number}} días',
  restore: 'Restaurar',
  restoreNamed: 'Restaurar {{title}}',
  restored: 'De vuelta en tu biblioteca',
  emptyTitle: 'La papelera está vacía',
  emptyTrash: 'Vaciar papelera',
  confirmation: {
    title: '¿Vaciar la papelera?',
    message:
      'Todas las tarjetas de la papelera se eliminan para siempre, con sus fotos y archivos. No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    rejectedRestore:
      'Una tarjeta que restauraste sigue en la papelera. Primero toca Revisar en la biblioteca para reintentar o descartar ese cambio.',
  },
};
