export const trash = {
  retention: 'मिटाए हुए कार्ड {{days, number}} दिन यहाँ रहते हैं, फिर हमेशा के लिए मिट जाते हैं।',
  daysLeft_one: '{{count, number}} दिन बाकी',
  daysLeft_other: '{{count, number}} दिन बाकी',
  restore: 'वापस लाएँ',
  restoreNamed: '{{title}} वापस लाएँ',
  restored: 'लाइब्रेरी में वापस आ गया',
  emptyTitle: 'ट्रैश खाली है',
  emptyTrash: 'ट्रैश खाली करें',
  confirmation: {
    title: 'ट्रैश खाली करें?',
    message: 'ट्रैश का हर कार्ड फ़ोटो और फ़ाइलों समेत हमेशा के लिए मिट जाएगा। इसे वापस नहीं लिया जा सकता।',
    confirm: 'हमेशा के लिए मिटाएँ',
    rejectedRestore:
      'आपका वापस लाया हुआ एक कार्ड अब भी ट्रैश में है। पहले लाइब्रेरी में देखें पर टैप करके फिर कोशिश करें या वह बदलाव छोड़ दें।',
  },
};
