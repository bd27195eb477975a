export const auth = {
  email: {
    subject: 'Accedi a Save Search',
    body: 'Apri questo link sul telefono per accedere.',
    button: 'Accedi',
    code: 'Stai leggendo da un altro dispositivo? Inserisci questo codice nell’app:',
    footer:
      'Il link e il codice valgono una volta, per {{minutes}} minuti. Se non li hai richiesti, ignora questa email.',
  },
  page: {
    title: 'Completa l’accesso',
    body: 'Apri Save Search su questo telefono per andare alla tua libreria.',
    hint: 'Sei al computer? Inserisci il codice dell’email nell’app sul telefono.',
  },
};
