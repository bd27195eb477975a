export const reminders = {
  remind: 'Erinnern',
  add: 'Neue Erinnerung',
  tabs: { upcoming: 'Anstehend', past: 'Vergangen' },
  sections: {
    today: 'Heute',
    tomorrow: 'Morgen',
    nextSevenDays: 'Nächste 7 Tage',
    later: 'Später',
    lastSevenDays: 'Letzte 7 Tage',
    earlier: 'Früher',
    cancelled: 'Abgesagt',
  },
  failed:
    'Dein Tagesrückblick ist da. In den letzten 24 Stunden gespeicherte Einträge: {{time}}. Öffne Save Search, um sie anzusehen.',
  offline: 'Du bist offline. Deine Erinnerungen kommen trotzdem pünktlich.',
  empty: {
    upcoming: {
      title: 'Nichts steht an',
      message: 'Sag in deinen Worten, wann, etwa „Anna am Freitag um 17 Uhr anrufen“. Wir schreiben dir dann.',
    },
    past: { title: 'Keine vergangenen Erinnerungen', message: 'Gesendete und abgesagte Erinnerungen landen hier.' },
  },
  premium: {
    title: 'Komm rechtzeitig darauf zurück',
    message:
      'Hier ist deine Belegübersicht für undefined. Anzahl der Belege: undefined. Gesamtbetrag: undefined. Die ganze Tabelle findest du in der Save-Search-App.',
  },
  form: {
    titles: { create: 'Erinnere mich', edit: 'Erinnerung bearbeiten', repeat: 'Noch mal erinnern' },
    text: 'Erinnerung',
    time: 'Wann',
    newTime: 'Neue Zeit',
    textAndTime: 'Was und wann',
    timeExample: 'Samstag oder morgen um 18 Uhr',
    textAndTimeExample: 'Anna Freitag um 17 Uhr anrufen',
    suggestions: { tonight: 'Heute Abend', tomorrow: 'Morgen', nextWeek: 'Nächste Woche' },
    submit: 'Erinnerung stellen',
    cancel: 'Erinnerung absagen',
    itemUnsynced:
      'Dein Premium-Tarif ist abgelaufen, daher sind Erinnerungen und Automationen pausiert. Abgesagte Erinnerungen: undefined. Alles Gespeicherte gehört weiterhin dir.',
    textMissing: 'Schreib dazu, woran wir dich erinnern sollen.',
    textTooLong: 'Eine Erinnerung kann bis zu {{limit}} Zeichen haben.',
  },
  preview: {
    weekdayAndTime: '{{weekday}} um {{time}}',
    viaMessenger: 'Rückblick abbestellen',
    viaPush: '{{date}}\nArrives as a notification',
    noTime: { title: 'Nenn einen Tag oder eine Uhrzeit', message: 'Try “in 2 hours” or “Friday at 5”.' },
    inPast: { title: 'Diese Zeit ist schon vorbei', message: 'Wähle eine Zeit in der Zukunft.' },
    recurring: {
      title: 'Erinnerungen wiederholen sich nicht',
      message: 'Wähle einen einzelnen Tag, etwa „nächsten Montag“.',
    },
  },
  confirmation: 'Erinnerung gestellt: {{time}}',
  cancelled: 'Erinnerung abgesagt',
  notNow: 'Nicht jetzt',
  chat: {
    confirmation: '⏰ Erinnerung gestellt für *{{date}}*\n{{text}}',
    savedAsNote: '{{reason}}\n\nDeine Nachricht ist als Notiz gespeichert.',
    premiumRequired: 'Keine Erinnerung gestellt: Erinnerungen gehören zu Premium. Hier geht es zum Upgrade: {{url}}',
    noTime:
      'Keine Erinnerung gestellt: Es fehlt ein Tag oder eine Uhrzeit, etwa „erinnere mich Freitag um 17 Uhr an den Einkauf“.',
    inPast: 'Keine Erinnerung gestellt: Diese Zeit ist schon vorbei.',
    recurring:
      'Keine Erinnerung gestellt: Erinnerungen wiederholen sich nicht. Wähle einen einzelnen Tag, etwa „erinnere mich nächsten Montag“.',
    tooLong: 'Keine Erinnerung gestellt: Eine Erinnerung kann bis zu {{limit}} Zeichen haben.',
  },
};
