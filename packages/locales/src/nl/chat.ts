export const chat = {
  commands: {
    find: 'zoek',
    undo: 'terug',
    help: 'help',
    stop: 'stop',
  },
  help: `*Stuur iets (door) om het te bewaren*
Links, foto’s, spraakberichten, documenten, plekken en ideeën. Een ✅ betekent dat het in je bibliotheek staat.

*Ordenen*
Zet #tags in elk bericht.
Antwoord op een bewaard bericht om een notitie of #tags toe te voegen.

*Opdrachten*
? pasta of /{{find}} pasta – zoek in je bibliotheek
herinner me vrijdag om 17:00 aan de boodschappen – stel een herinnering in, ook als antwoord op een bewaard bericht (Premium)
/{{undo}} – verplaats je laatste item naar de prullenbak
/{{stop}} – zet het dagoverzicht uit
/{{help}} – toon dit bericht`,
  linked:
    'Deze chat is nu gekoppeld aan {{email}}. Stuur een link, foto, spraakbericht, document, plek of idee (door) om het te bewaren. Stuur /{{help}} om te zien wat er nog meer kan.',
  alreadySaved: 'Dit heb je al op {{date}} bewaard.',
  someAlreadySaved: 'Sommige van deze links stonden al in je bibliotheek, de eerste sinds {{date}}.',
  quotaWarning:
    'Je hebt {{itemCount}} van je {{limit}} gratis items gebruikt. Upgrade om onbeperkt te bewaren: {{url}}',
  digestStopped: 'Je dagoverzicht staat uit. Je zet het weer aan bij Instellingen in de app.',
  problems: {
    unlinked: 'Koppel dit nummer eerst in de app.',
    invalidCode: 'Die code is onjuist of verlopen. Vraag een nieuwe aan in de app en stuur die hierheen.',
    tooManyCodes: 'Te veel onjuiste codes. Wacht {{minutes}} minuten en vraag dan een nieuwe aan in de app.',
    itemLimit: 'Niet bewaard: je gratis bibliotheek is vol ({{limit}} items). Upgrade om door te gaan: {{url}}',
    itemLimitPartial:
      'Maar een deel is bewaard: je gratis bibliotheek is vol ({{limit}} items). Upgrade om door te gaan: {{url}}',
    fileTooLarge: 'Bestand te groot (max. {{megabytes}} MB).',
    noteTooLong: 'Niet bewaard: een notitie mag maximaal {{limit, number}} tekens hebben.',
    downloadFailed: 'Niet bewaard: dit bestand kon niet van WhatsApp worden gedownload. Stuur het opnieuw.',
    unexpected: 'Er ging iets mis met dit bericht. Stuur het opnieuw.',
    unsupported:
      'Dit soort bericht kan niet worden bewaard. Stuur een link, foto, video, spraakbericht, document, plek, contact of tekst.',
  },
  undo: {
    done: '“{{title}}” staat nu in de prullenbak. Je kunt het terugzetten in de app.',
    doneMany_one: '{{count}} item staat nu in de prullenbak. Je kunt het terugzetten in de app.',
    doneMany_other: '{{count}} items staan nu in de prullenbak. Je kunt ze terugzetten in de app.',
    nothing: 'Niets om ongedaan te maken: je laatste bericht heeft niets aan je bibliotheek toegevoegd.',
  },
  search: {
    usage: 'Zet erbij wat je zoekt, zoals: ? pasta recept',
    tooLong: 'Een zoekopdracht mag maximaal {{limit}} tekens hebben.',
    noResults: 'Niets gevonden voor “{{query}}”. Probeer minder of andere woorden.',
    results_one: '{{count, number}} resultaat voor “{{query}}”. Kies het om het hier te ontvangen.',
    results_other: '{{count, number}} resultaten voor “{{query}}”. Kies er een om het hier te ontvangen.',
    bestResults:
      'De beste {{shownCount}} van {{total, number}} resultaten voor “{{query}}”. Kies er een om het hier te ontvangen.',
    relatedResults: 'Geen exact resultaat voor “{{query}}”, maar dit lijkt erop.',
    button: 'Toon resultaten',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Dat item staat niet meer in je bibliotheek.',
    openInApp: 'WhatsApp kan “{{title}}” hier niet sturen. Open het in de app: {{url}}',
  },
};
