// The words that WhatsApp writes into an export, in lower case.

/** Day periods without their dots and spaces: "a. m." is "am". */
export const MORNING_PERIODS = [
  'am',
  'ص',
  'vorm',
  'morgens',
  'vormittags',
  'nachts',
  'delamañana',
  'delamadrugada',
  'damanhã',
  'damadrugada',
  'पूर्वाह्न',
  'सुबह',
  '上午',
  '凌晨',
  '清晨',
  '早上',
  '午前',
  '오전',
];
export const AFTERNOON_PERIODS = [
  'pm',
  'م',
  'nachm',
  'mittags',
  'nachmittags',
  'abends',
  'delatarde',
  'delanoche',
  'datarde',
  'danoite',
  'अपराह्न',
  'दोपहर',
  'शाम',
  '下午',
  '中午',
  '傍晚',
  '晚上',
  '午後',
  '오후',
];

/** Before and after midnight. */
export const NIGHT_PERIODS = ['रात'];

/** A part of each label that Android writes in angle brackets for omitted media: "<Medien ausgeschlossen>". */
export const OMITTED_MEDIA_WORDS = [
  'omit',
  'media',
  'medien',
  'média',
  'mídia',
  'ficheiro',
  'המדיה',
  'medya',
  'मीडिया',
  'الوسائط',
  'медиа',
  '媒',
  'メディア',
  '미디어',
];

/** In parentheses after a file name, on Android. */
export const ATTACHMENT_LABELS = [
  'file attached',
  'archivo adjunto',
  'arquivo anexado',
  'ficheiro anexado',
  'fichier joint',
  'datei angehängt',
  'file allegato',
  'bestand bijgevoegd',
  'file terlampir',
  'फ़ाइल अटैच की गई',
  'الملف مرفق',
];

export const LOCATION_LABELS = [
  'location',
  'ubicación',
  'localização',
  'localisation',
  'position',
  'standort',
  'posizione',
  'locatie',
  'lokasi',
  'लोकेशन',
  'الموقع',
];

/** In angle brackets after the text of an edited message. */
export const EDIT_LABELS = [
  'this message was edited',
  'se editó este mensaje',
  'mensagem editada',
  'ce message a été modifié',
  'diese nachricht wurde bearbeitet',
  'questo messaggio è stato modificato',
  'dit bericht is bewerkt',
  'pesan ini diedit',
  'यह मैसेज एडिट किया गया',
  'تم تعديل هذه الرسالة',
];

/** The whole text of a deleted message, without its final dot. */
export const DELETION_NOTICES = [
  'you deleted this message',
  'this message was deleted',
  'eliminaste este mensaje',
  'se eliminó este mensaje',
  'mensagem apagada',
  'você apagou esta mensagem',
  'vous avez supprimé ce message',
  'ce message a été supprimé',
  'du hast diese nachricht gelöscht',
  'diese nachricht wurde gelöscht',
  'hai eliminato questo messaggio',
  'questo messaggio è stato eliminato',
  'je hebt dit bericht verwijderd',
  'dit bericht is verwijderd',
  'anda menghapus pesan ini',
  'pesan ini dihapus',
  'आपने यह मैसेज डिलीट किया',
  'لقد حذفت هذه الرسالة',
  'تم حذف هذه الرسالة',
];
