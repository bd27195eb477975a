export const web = {
  openApp: 'Ouvrir l’app',
  continueInApp: { title: 'Continue dans Save Search', body: 'Ce lien s’ouvre dans l’app de ton téléphone.' },
  notFound: { title: 'Page introuvable', body: 'Ce lien est mal saisi, ou son propriétaire ne le partage plus.' },
};
