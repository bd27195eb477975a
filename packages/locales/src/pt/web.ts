export const web = {
  openApp: 'Abrir o app',
  continueInApp: { title: 'Continue no Save Search', body: 'Este link abre no app do seu celular.' },
  notFound: { title: 'Página não encontrada', body: 'O link está errado ou deixou de ser compartilhado.' },
};
