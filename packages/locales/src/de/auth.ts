export const auth = {
  email: {
    subject: 'Bei Save Search anmelden',
    body: 'Öffne diesen Link auf deinem Handy, um dich anzumelden.',
    button: 'Anmelden',
    code: 'Du liest das auf einem anderen Gerät? Gib diesen Code in der App ein:',
    footer:
      'Link und Code gelten einmal und für {{minutes}} Minuten. Wenn du sie nicht angefordert hast, ignoriere diese E-Mail.',
  },
  page: {
    title: 'Anmeldung abschließen',
    body: 'Öffne Save Search auf diesem Handy, um zu deiner Bibliothek zu kommen.',
    hint: 'Am Computer? Gib den Code aus der E-Mail in der App auf deinem Handy ein.',
  },
};
