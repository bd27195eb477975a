export const chat = {
  commands: {
    find: 'buscar',
    undo: 'deshacer',
    help: 'ayuda',
    stop: 'parar',
  },
  help: `*Envía o reenvía lo que quieras guardar*
Enlaces, fotos, notas de voz, documentos, lugares e ideas. Un ✅ significa que ya está en tu biblioteca.

*Organiza*
Añade #etiquetas a cualquier mensaje.
Responde a un mensaje guardado para añadir una nota o #etiquetas.

*Comandos*
? pasta o /{{find}} pasta – busca en tu biblioteca
recuérdame el viernes a las 5 llamar a Ana – crea un recordatorio, también como respuesta a un mensaje guardado (Premium)
/{{undo}} – mueve tu último guardado a la papelera
/{{stop}} – desactiva el resumen diario
/{{help}} – muestra este mensaje`,
  linked:
    'Este chat ya está vinculado a {{email}}. Envía o reenvía un enlace, foto, nota de voz, documento, lugar o idea para guardarlo. Envía /{{help}} para ver qué más puedes hacer.',
  alreadySaved: 'Ya lo guardaste el {{date}}.',
  someAlreadySaved: 'Algunos de estos enlaces ya estaban en tu biblioteca, el primero desde el {{date}}.',
  quotaWarning:
    'Has usado {{itemCount}} de tus {{limit}} guardados gratis. Pásate a Premium para guardar sin límite: {{url}}',
  digestStopped: 'Tu resumen diario está desactivado. Puedes reactivarlo en los Ajustes de la app.',
  problems: {
    unlinked: 'Primero vincula este número en la app.',
    invalidCode: 'Ese código es incorrecto o ha caducado. Pide otro en la app y envíalo aquí.',
    tooManyCodes: 'Demasiados códigos incorrectos. Espera {{minutes}} minutos y pide otro en la app.',
    itemLimit:
      'No se guardó: tu biblioteca gratis está llena ({{limit}} elementos). Pásate a Premium para seguir guardando: {{url}}',
    itemLimitPartial:
      'Solo se guardó una parte: tu biblioteca gratis está llena ({{limit}} elementos). Pásate a Premium para seguir guardando: {{url}}',
    fileTooLarge: 'Archivo demasiado grande (máx. {{megabytes}} MB).',
    noteTooLong: 'No se guardó: una nota puede tener hasta {{limit, number}} caracteres.',
    downloadFailed: 'No se guardó: no se pudo descargar el archivo de WhatsApp. Envíalo otra vez.',
    unexpected: 'Algo falló con este mensaje. Envíalo otra vez.',
    unsupported:
      'Este tipo de mensaje no se puede guardar. Envía un enlace, foto, vídeo, nota de voz, documento, lugar, contacto o texto.',
  },
  undo: {
    done: '«{{title}}» se movió a la papelera. Puedes restaurarlo en la app.',
    doneMany_one: '{{count}} elemento se movió a la papelera. Puedes restaurarlo en la app.',
    doneMany_many: '{{count}} de elementos se movieron a la papelera. Puedes restaurarlos en la app.',
    doneMany_other: '{{count}} elementos se movieron a la papelera. Puedes restaurarlos en la app.',
    nothing: 'Nada que deshacer: tu último mensaje no añadió nada a tu biblioteca.',
  },
  search: {
    usage: 'Añade lo que buscas, así: ? receta de pasta',
    tooLong: 'Una búsqueda puede tener hasta {{limit}} caracteres.',
    noResults: 'No hay resultados para «{{query}}». Prueba con menos palabras o con otras.',
    results_one: '{{count, number}} resultado para «{{query}}». Elígelo para recibirlo aquí.',
    results_many: '{{count, number}} de resultados para «{{query}}». Elige uno para recibirlo aquí.',
    results_other: '{{count, number}} resultados para «{{query}}». Elige uno para recibirlo aquí.',
    bestResults:
      'Los {{shownCount}} mejores de {{total, number}} resultados para «{{query}}». Elige uno para recibirlo aquí.',
    relatedResults: 'No hay resultados exactos para «{{query}}», pero esto parece relacionado.',
    button: 'Ver resultados',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Ese elemento ya no está en tu biblioteca.',
    openInApp: 'WhatsApp no puede enviar «{{title}}» aquí. Ábrelo en la app: {{url}}',
  },
};
