export const web = {
  openApp: 'Abrir la app',
  continueInApp: { title: 'Continúa en Save Search', body: 'Este enlace se abre en la app de tu teléfono.' },
  notFound: { title: 'Página no encontrada', body: 'El enlace está mal escrito o su propietario dejó de compartirlo.' },
};
