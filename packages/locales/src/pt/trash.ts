export const trash = {
  retention: 'Os cartões excluídos ficam aqui por {{days, number}} dias e depois somem de vez.',
  daysLeft_one: 'Falta {{count, number}} dia',
  daysLeft_many: 'Faltam {{count, number}} de dias',
  daysLeft_other: 'Faltam {{count, number}} dias',
  restore: 'Restaurar',
  restoreNamed: 'Restaurar {{title}}',
  restored: 'De volta à sua biblioteca',
  emptyTitle: 'A lixeira está vazia',
  emptyTrash: 'Esvaziar lixeira',
  confirmation: {
    title: 'Esvaziar a lixeira?',
    message: 'Todos os cartões da lixeira são excluídos de vez, com fotos e arquivos. Não dá para desfazer.',
    confirm: 'Excluir de vez',
    rejectedRestore:
      'Um cartão que você restaurou ainda está na lixeira. Primeiro toque em Revisar na biblioteca para tentar de novo ou descartar essa alteração.',
  },
};
