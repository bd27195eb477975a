export const addItem = {
  title: 'लाइब्रेरी में जोड़ें',
  field: 'लिंक या नोट',
  placeholder: 'लिंक पेस्ट करें या नोट लिखें',
  hint: 'चाहें तो #टैग जोड़ें। हम भी आपके लिए टैग लगाते हैं।',
  paste: 'पेस्ट करें',
  saveNote: 'नोट सेव करें',
  saveLinks_one: 'लिंक सेव करें',
  saveLinks_other: '{{count, number}} लिंक सेव करें',
  fileSources: { photos: 'फ़ोटो', camera: 'कैमरा', files: 'फ़ाइल' },
  libraryFull: 'आपकी लाइब्रेरी भर गई है',
  saved_one: 'लाइब्रेरी में सेव हो गया',
  saved_other: '{{count, number}} कार्ड सेव हो गए',
  errors: {
    fileTooLarge: '{{fileName}} बहुत बड़ी है (अधिकतम {{megabytes, number}} MB)।',
    fileEmpty: '{{fileName}} खाली है।',
  },
};
