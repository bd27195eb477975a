export const chat = {
  commands: {
    find: 'buscar',
    undo: 'desfazer',
    help: 'ajuda',
    stop: 'parar',
  },
  help: `*Envie ou encaminhe o que quiser salvar*
Links, fotos, áudios, documentos, lugares e ideias. Um ✅ quer dizer que já está na sua biblioteca.

*Organize*
Adicione #tags a qualquer mensagem.
Responda a uma mensagem salva para adicionar uma nota ou #tags.

*Comandos*
? bolo ou /{{find}} bolo – busca na sua biblioteca
me lembre sexta às 17h de ligar para a Ana – cria um lembrete, também em resposta a uma mensagem salva (Premium)
/{{undo}} – move o último item para a lixeira
/{{stop}} – desativa o resumo diário
/{{help}} – mostra esta mensagem`,
  linked:
    'Esta conversa agora está vinculada a {{email}}. Envie ou encaminhe um link, foto, áudio, documento, lugar ou ideia para salvar. Envie /{{help}} para ver o que mais dá para fazer.',
  alreadySaved: 'Você já salvou isto em {{date}}.',
  someAlreadySaved: 'Alguns destes links já estavam na sua biblioteca, o primeiro desde {{date}}.',
  quotaWarning:
    'Você usou {{itemCount}} dos seus {{limit}} itens grátis. Assine o Premium para salvar sem limite: {{url}}',
  digestStopped: 'Seu resumo diário está desativado. Você pode reativá-lo nos Ajustes do app.',
  problems: {
    unlinked: 'Primeiro vincule este número no app.',
    invalidCode: 'Esse código está errado ou expirou. Gere outro no app e envie aqui.',
    tooManyCodes: 'Muitos códigos errados. Espere {{minutes}} minutos e gere outro no app.',
    itemLimit:
      'Não foi salvo: sua biblioteca grátis está cheia ({{limit}} itens). Assine o Premium para continuar salvando: {{url}}',
    itemLimitPartial:
      'Só uma parte foi salva: sua biblioteca grátis está cheia ({{limit}} itens). Assine o Premium para continuar salvando: {{url}}',
    fileTooLarge: 'Arquivo grande demais (máx. {{megabytes}} MB).',
    noteTooLong: 'Não foi salvo: uma nota pode ter até {{limit, number}} caracteres.',
    downloadFailed: 'Não foi salvo: não deu para baixar o arquivo do WhatsApp. Envie de novo.',
    unexpected: 'Algo deu errado com esta mensagem. Envie de novo.',
    unsupported:
      'Não dá para salvar este tipo de mensagem. Envie um link, foto, vídeo, áudio, documento, lugar, contato ou texto.',
  },
  undo: {
    done: '“{{title}}” foi para a lixeira. Você pode restaurar no app.',
    doneMany_one: '{{count}} item foi para a lixeira. Você pode restaurar no app.',
    doneMany_many: '{{count}} de itens foram para a lixeira. Você pode restaurar no app.',
    doneMany_other: '{{count}} itens foram para a lixeira. Você pode restaurar no app.',
    nothing: 'Nada para desfazer: sua última mensagem não adicionou nada à biblioteca.',
  },
  search: {
    usage: 'Diga o que procura, assim: ? receita de bolo',
    tooLong: 'Uma busca pode ter até {{limit}} caracteres.',
    noResults: 'Nada encontrado para “{{query}}”. Tente menos palavras ou outras.',
    results_one: '{{count, number}} resultado para “{{query}}”. Toque nele para receber aqui.',
    results_many: '{{count, number}} de resultados para “{{query}}”. Escolha um para receber aqui.',
    results_other: '{{count, number}} resultados para “{{query}}”. Escolha um para receber aqui.',
    bestResults:
      'Os {{shownCount}} melhores de {{total, number}} resultados para “{{query}}”. Escolha um para receber aqui.',
    relatedResults: 'Nenhum resultado exato para “{{query}}”, mas isto parece relacionado.',
    button: 'Ver resultados',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Esse item não está mais na sua biblioteca.',
    openInApp: 'O WhatsApp não consegue enviar “{{title}}” aqui. Abra no app: {{url}}',
  },
};
