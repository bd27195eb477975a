export const auth = {
  email: {
    subject: 'Entre no Save Search',
    body: 'Abra este link no seu celular para entrar.',
    button: 'Entrar',
    code: 'Lendo em outro aparelho? Digite este código no app:',
    footer: 'O link e o código valem uma vez, por {{minutes}} minutos. Se você não os pediu, ignore este e-mail.',
  },
  page: {
    title: 'Termine de entrar',
    body: 'Abra o Save Search neste celular para ir à sua biblioteca.',
    hint: 'No computador? Digite o código do e-mail no app do seu celular.',
  },
};
