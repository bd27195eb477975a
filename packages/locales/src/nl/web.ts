export const web = {
  openApp: 'App openen',
  continueInApp: { title: 'Ga verder in Save Search', body: 'Deze link opent in de app op je telefoon.' },
  notFound: { title: 'Pagina niet gevonden', body: 'Deze link is verkeerd getypt of wordt niet meer gedeeld.' },
};
