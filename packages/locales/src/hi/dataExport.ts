export const dataExport = {
  title: 'सब एक्सपोर्ट करें',
  summary: 'CSV, JSON',
  message: 'किसी भी प्लान में अपनी पूरी लाइब्रेरी की कॉपी लें। ट्रैश इसमें शामिल नहीं है।',
  formats: {
    csv: { title: 'CSV', description: 'हर आइटम की एक पंक्ति, स्प्रेडशीट के लिए' },
    json: { title: 'JSON', description: 'आइटम, टैग, रिमाइंडर और रसीदें' },
    zip: { title: 'ZIP', description: 'फ़ोटो, रिकॉर्डिंग, फ़ाइलें और लेख भी' },
  },
  preparing: 'फ़ाइल तैयार हो रही है…',
  downloaded: '{{size}} डाउनलोड हुआ…',
};
