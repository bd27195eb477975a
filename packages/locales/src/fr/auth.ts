export const auth = {
  email: {
    subject: 'Connecte-toi à Save Search',
    body: 'Ouvre ce lien sur ton téléphone pour te connecter.',
    button: 'Se connecter',
    code: 'Tu lis ceci sur un autre appareil ? Saisis ce code dans l’app :',
    footer:
      'Le lien et le code ne servent qu’une fois, pendant {{minutes}} minutes. Si tu ne les as pas demandés, ignore cet e-mail.',
  },
  page: {
    title: 'Termine ta connexion',
    body: 'Ouvre Save Search sur ce téléphone pour accéder à ta bibliothèque.',
    hint: 'Sur ordinateur ? Saisis le code de l’e-mail dans l’app de ton téléphone.',
  },
};
