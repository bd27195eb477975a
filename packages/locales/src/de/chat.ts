export const chat = {
  commands: {
    find: 'suche',
    undo: 'zurück',
    help: 'hilfe',
    stop: 'stopp',
  },
  help: `*Sende oder leite weiter, was du speichern willst*
Links, Fotos, Sprachnotizen, Dokumente, Orte und Gedanken. Ein ✅ heißt: Es ist in deiner Bibliothek.

*Ordnen*
Schreib #Tags in jede Nachricht.
Antworte auf eine gespeicherte Nachricht, um eine Notiz oder #Tags zu ergänzen.

*Befehle*
? Pasta oder /{{find}} Pasta – Bibliothek durchsuchen
erinnere mich Freitag um 17 Uhr an den Einkauf – Erinnerung stellen, auch als Antwort auf eine gespeicherte Nachricht (Premium)
/{{undo}} – letzten Eintrag in den Papierkorb legen
/{{stop}} – Tagesrückblick ausschalten
/{{help}} – diese Nachricht anzeigen`,
  linked:
    'Dieser Chat ist jetzt mit {{email}} verbunden. Sende Links, Fotos, Sprachnotizen, Dokumente, Orte oder Gedanken oder leite sie weiter, um sie zu speichern. Mit /{{help}} siehst du, was noch geht.',
  alreadySaved: 'Das hast du schon am {{date}} gespeichert.',
  someAlreadySaved: 'Einige dieser Links waren schon in deiner Bibliothek, der erste seit dem {{date}}.',
  quotaWarning:
    'Du hast {{itemCount}} von {{limit}} Gratis-Einträgen genutzt. Mit Premium speicherst du unbegrenzt: {{url}}',
  digestStopped: 'Dein Tagesrückblick ist aus. In den Einstellungen der App kannst du ihn wieder einschalten.',
  problems: {
    unlinked: 'Verbinde diese Nummer zuerst in der App.',
    invalidCode: 'Der Code ist falsch oder abgelaufen. Hol dir in der App einen neuen und sende ihn hierher.',
    tooManyCodes: 'Zu viele falsche Codes. Warte {{minutes}} Minuten und hol dir dann in der App einen neuen.',
    itemLimit:
      'Nicht gespeichert: Deine Gratis-Bibliothek ist voll ({{limit}} Einträge). Mit Premium geht es weiter: {{url}}',
    itemLimitPartial:
      'Nur ein Teil wurde gespeichert: Deine Gratis-Bibliothek ist voll ({{limit}} Einträge). Mit Premium geht es weiter: {{url}}',
    fileTooLarge: 'Datei zu groß (max. {{megabytes}} MB).',
    noteTooLong: 'Nicht gespeichert: Eine Notiz kann bis zu {{limit, number}} Zeichen haben.',
    downloadFailed: 'Nicht gespeichert: Die Datei ließ sich nicht von WhatsApp laden. Bitte sende sie noch mal.',
    unexpected: 'Bei dieser Nachricht ist etwas schiefgelaufen. Bitte sende sie noch mal.',
    unsupported:
      'Solche Nachrichten lassen sich nicht speichern. Sende Links, Fotos, Videos, Sprachnotizen, Dokumente, Orte, Kontakte oder Text.',
  },
  undo: {
    done: '„{{title}}“ liegt jetzt im Papierkorb. Du kannst es in der App wiederherstellen.',
    doneMany_one: '{{count}} Eintrag liegt jetzt im Papierkorb. Du kannst ihn in der App wiederherstellen.',
    doneMany_other: '{{count}} Einträge liegen jetzt im Papierkorb. Du kannst sie in der App wiederherstellen.',
    nothing: 'Nichts rückgängig zu machen: Deine letzte Nachricht hat nichts zur Bibliothek hinzugefügt.',
  },
  search: {
    usage: 'Schreib dazu, was du suchst, zum Beispiel: ? Pasta Rezept',
    tooLong: 'Eine Suche kann bis zu {{limit}} Zeichen haben.',
    noResults: 'Nichts gefunden für „{{query}}“. Versuch es mit weniger oder anderen Wörtern.',
    results_one: '{{count, number}} Treffer für „{{query}}“. Wähle ihn aus, um ihn hier zu bekommen.',
    results_other: '{{count, number}} Treffer für „{{query}}“. Wähle einen aus, um ihn hier zu bekommen.',
    bestResults:
      'Die besten {{shownCount}} von {{total, number}} Treffern für „{{query}}“. Wähle einen aus, um ihn hier zu bekommen.',
    relatedResults: 'Kein genauer Treffer für „{{query}}“, aber das hier könnte passen.',
    button: 'Treffer anzeigen',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Dieser Eintrag ist nicht mehr in deiner Bibliothek.',
    openInApp: 'WhatsApp kann „{{title}}“ hier nicht senden. Öffne es in der App: {{url}}',
  },
};
