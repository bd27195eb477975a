export const chat = {
  commands: {
    find: 'cerca',
    undo: 'annulla',
    help: 'aiuto',
    stop: 'stop',
  },
  help: `*Invia o inoltra ciò che vuoi salvare*
Link, foto, note vocali, documenti, luoghi e idee. Un ✅ significa che è nella tua libreria.

*Organizza*
Aggiungi #tag a qualsiasi messaggio.
Rispondi a un messaggio salvato per aggiungere una nota o dei #tag.

*Comandi*
? pasta o /{{find}} pasta – cerca nella libreria
ricordami venerdì alle 17 di chiamare Anna – crea un promemoria, anche in risposta a un messaggio salvato (Premium)
/{{undo}} – sposta l’ultimo elemento nel cestino
/{{stop}} – disattiva il riepilogo giornaliero
/{{help}} – mostra questo messaggio`,
  linked:
    'Questa chat ora è collegata a {{email}}. Invia o inoltra un link, una foto, una nota vocale, un documento, un luogo o un’idea per salvarli. Invia /{{help}} per scoprire cos’altro puoi fare.',
  alreadySaved: 'L’hai già salvato in data {{date}}.',
  someAlreadySaved: 'Alcuni di questi link erano già nella tua libreria, il primo dal giorno {{date}}.',
  quotaWarning:
    'Hai usato {{itemCount}} dei tuoi {{limit}} salvataggi gratuiti. Passa a Premium per non avere limiti: {{url}}',
  digestStopped: 'Il riepilogo giornaliero è disattivato. Puoi riattivarlo nelle Impostazioni dell’app.',
  problems: {
    unlinked: 'Prima collega questo numero nell’app.',
    invalidCode: 'Il codice è errato o scaduto. Richiedine uno nuovo nell’app e invialo qui.',
    tooManyCodes: 'Troppi codici errati. Aspetta {{minutes}} minuti, poi richiedine uno nuovo nell’app.',
    itemLimit:
      'Non salvato: la tua libreria gratuita è piena ({{limit}} elementi). Passa a Premium per continuare: {{url}}',
    itemLimitPartial:
      'Salvati solo in parte: la tua libreria gratuita è piena ({{limit}} elementi). Passa a Premium per continuare: {{url}}',
    fileTooLarge: 'File troppo grande (max {{megabytes}} MB).',
    noteTooLong: 'Non salvato: una nota può avere fino a {{limit, number}} caratteri.',
    downloadFailed: 'Non salvato: impossibile scaricare il file da WhatsApp. Invialo di nuovo.',
    unexpected: 'Qualcosa è andato storto con questo messaggio. Invialo di nuovo.',
    unsupported:
      'Questo tipo di messaggio non si può salvare. Invia un link, una foto, un video, una nota vocale, un documento, un luogo, un contatto o del testo.',
  },
  undo: {
    done: '“{{title}}” è nel cestino. Puoi ripristinarlo nell’app.',
    doneMany_one: '{{count}} elemento spostato nel cestino. Puoi ripristinarlo nell’app.',
    doneMany_many: '{{count}} di elementi spostati nel cestino. Puoi ripristinarli nell’app.',
    doneMany_other: '{{count}} elementi spostati nel cestino. Puoi ripristinarli nell’app.',
    nothing: 'Niente da annullare: l’ultimo messaggio non ha aggiunto nulla alla libreria.',
  },
  search: {
    usage: 'Aggiungi cosa cerchi, così: ? ricetta pasta',
    tooLong: 'Una ricerca può avere fino a {{limit}} caratteri.',
    noResults: 'Nessun risultato per “{{query}}”. Prova con meno parole o con altre.',
    results_one: '{{count, number}} risultato per “{{query}}”. Sceglilo per riceverlo qui.',
    results_many: '{{count, number}} di risultati per “{{query}}”. Scegline uno per riceverlo qui.',
    results_other: '{{count, number}} risultati per “{{query}}”. Scegline uno per riceverlo qui.',
    bestResults:
      'I migliori {{shownCount}} di {{total, number}} risultati per “{{query}}”. Scegline uno per riceverlo qui.',
    relatedResults: 'Nessun risultato esatto per “{{query}}”, ma ecco cosa sembra correlato.',
    button: 'Mostra risultati',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Quell’elemento non è più nella tua libreria.',
    openInApp: 'WhatsApp non può inviare “{{title}}” qui. Aprilo nell’app: {{url}}',
  },
};
