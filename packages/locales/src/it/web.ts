export const web = {
  openApp: 'Apri l’app',
  continueInApp: { title: 'Continua in Save Search', body: 'Questo link si apre nell’app sul tuo telefono.' },
  notFound: { title: 'Pagina non trovata', body: 'Il link è errato o non è più condiviso.' },
};
