export const auth = {
  email: {
    subject: 'Inloggen bij Save Search',
    body: 'Open deze link op je telefoon om in te loggen.',
    button: 'Inloggen',
    code: 'Lees je dit op een ander apparaat? Vul deze code in de app in:',
    footer: 'De link en de code werken één keer, {{minutes}} minuten lang. Niet aangevraagd? Negeer deze e-mail dan.',
  },
  page: {
    title: 'Inloggen afronden',
    body: 'Open Save Search op deze telefoon om naar je bibliotheek te gaan.',
    hint: 'Op een computer? Vul de code uit de e-mail in de app op je telefoon in.',
  },
};
