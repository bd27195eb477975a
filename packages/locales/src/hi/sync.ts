export const sync = {
  offline: 'आप ऑफ़लाइन हैं। आपके आइटम यहीं हैं।',
  offlineWithChanges_one: 'आप ऑफ़लाइन हैं। {{count, number}} बदलाव बाद में सिंक होगा।',
  offlineWithChanges_other: 'आप ऑफ़लाइन हैं। {{count, number}} बदलाव बाद में सिंक होंगे।',
  rejected: {
    summary_one: '{{count, number}} बदलाव सिंक नहीं हो पाया।',
    summary_other: '{{count, number}} बदलाव सिंक नहीं हो पाए।',
    review: 'देखें',
    title: 'सिंक नहीं हुआ',
    explanation: 'फिर कोशिश करने या छोड़ने तक ये बदलाव इस फ़ोन में रहेंगे।',
    missingItem: 'मिटाया हुआ कार्ड',
    discard: 'छोड़ दें',
    discardTitle: 'यह बदलाव छोड़ दें?',
    discardMessage: 'यह सिर्फ़ इसी फ़ोन पर है और वापस नहीं लाया जा सकेगा।',
    kinds: {
      create: 'नया आइटम',
      upload: 'नया अपलोड',
      edit: 'बदलाव',
      retry: 'पढ़ने की एक और कोशिश',
    },
  },
};
