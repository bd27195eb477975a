export const auth = {
  email: {
    subject: 'Inicia sesión en Save Search',
    body: 'Abre este enlace en tu teléfono para iniciar sesión.',
    button: 'Iniciar sesión',
    code: '¿Lees esto en otro dispositivo? Escribe este código en la app:',
    footer: 'El enlace y el código sirven una vez, durante {{minutes}} minutos. Si no los pediste, ignora este correo.',
  },
  page: {
    title: 'Termina de iniciar sesión',
    body: 'Abre Save Search en este teléfono para ir a tu biblioteca.',
    hint: '¿Estás en un ordenador? Escribe el código del correo en la app de tu teléfono.',
  },
};
