export const sync = {
  offline: 'Você está offline. Seus itens continuam aqui.',
  offlineWithChanges_one: 'Você está offline. {{count, number}} alteração sincroniza depois.',
  offlineWithChanges_many: 'Você está offline. {{count, number}} de alterações sincronizam depois.',
  offlineWithChanges_other: 'Você está offline. {{count, number}} alterações sincronizam depois.',
  rejected: {
    summary_one: 'Não foi possível sincronizar {{count, number}} alteração.',
    summary_many: 'Não foi possível sincronizar {{count, number}} de alterações.',
    summary_other: 'Não foi possível sincronizar {{count, number}} alterações.',
    review: 'Revisar',
    title: 'Não sincronizado',
    explanation: 'Estas alterações ficam neste celular até você tentar de novo ou descartar.',
    missingItem: 'Um cartão excluído',
    discard: 'Descartar',
    discardTitle: 'Descartar esta alteração?',
    discardMessage: 'Ela só existe neste celular e não poderá ser recuperada.',
    kinds: {
      create: 'Novo item',
      upload: 'Novo envio',
      edit: 'Edição',
      retry: 'Nova tentativa de leitura',
    },
  },
};
