export const web = {
  openApp: 'App öffnen',
  continueInApp: { title: 'Weiter in Save Search', body: 'Dieser Link öffnet sich in der App auf deinem Handy.' },
  notFound: { title: 'Seite nicht gefunden', body: 'Der Link ist falsch geschrieben oder wird nicht mehr geteilt.' },
};
