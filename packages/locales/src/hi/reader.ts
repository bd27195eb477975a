export const reader = {
  appearance: 'टेक्स्ट का आकार और थीम',
  fontSize: 'टेक्स्ट का आकार',
  fontSample: 'अ',
  themes: { light: 'लाइट', sepia: 'सेपिया', dark: 'डार्क' },
  progress: 'कितना पढ़ा',
  offline: 'आप ऑफ़लाइन हैं। यह कॉपी आपके फ़ोन में है।',
  listMarker: '{{number, number}}.',
  empty: { title: 'यहाँ पढ़ने को कुछ नहीं', message: 'इस पेज पर कोई लेख नहीं मिला।' },
};
