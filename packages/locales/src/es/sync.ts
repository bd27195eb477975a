export const sync = {
  offline: 'Sin conexión. Tus guardados siguen aquí.',
  offlineWithChanges_one: 'Sin conexión. {{count, number}} cambio se sincronizará más tarde.',
  offlineWithChanges_many: 'Sin conexión. {{count, number}} de cambios se sincronizarán más tarde.',
  offlineWithChanges_other: 'Sin conexión. {{count, number}} cambios se sincronizarán más tarde.',
  rejected: {
    summary_one: 'No se pudo sincronizar {{count, number}} cambio.',
    summary_many: 'No se pudieron sincronizar {{count, number}} de cambios.',
    summary_other: 'No se pudieron sincronizar {{count, number}} cambios.',
    review: 'Revisar',
    title: 'Sin sincronizar',
    explanation: 'Estos cambios se quedan en este teléfono hasta que los reintentes o los descartes.',
    missingItem: 'Una tarjeta eliminada',
    discard: 'Descartar',
    discardTitle: '¿Descartar este cambio?',
    discardMessage: 'Solo existe en este teléfono y no se podrá recuperar.',
    kinds: {
      create: 'Nuevo guardado',
      upload: 'Nueva subida',
      edit: 'Edición',
      retry: 'Otro intento de lectura',
    },
  },
};
