import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const hi: QueryGrammar = {
  types: {
    link: 'लिंक|लेख|आर्टिकल|वेबसाइट',
    photo: 'फ़ोटो|तस्वीर(ें|ों)?|चित्र',
    voice: '(वॉइस|वॉयस) (नोट|नोट्स|मैसेज)|ऑडियो|रिकॉर्डिंग',
    document: 'दस्तावेज़|डॉक्यूमेंट|फ़ाइल(ें)?',
    location: 'लोकेशन|स्थान|जगह(ें)?',
    text: 'नोट|नोट्स',
  },
  receipts: { phrase: 'रसीदें', tagName: 'रसीद' },
  units: { day: 'दिन(ों)?', week: 'हफ़्ता|हफ़्ते|हफ़्तों|सप्ताह', month: 'महीना|महीने|महीनों', year: 'साल(ों)?|वर्ष' },
  months: `जनवरी, फ़रवरी, मार्च, अप्रैल, मई, जून, जुलाई, अगस्त, सितंबर|सितम्बर, अक्टूबर|अक्तूबर, नवंबर|नवम्बर,
    दिसंबर|दिसम्बर`,
  weekdays: 'सोमवार, मंगलवार, बुधवार, गुरुवार, शुक्रवार, शनिवार, रविवार',
  counts: 'एक, दो, तीन, चार, पाँच, छह, सात, आठ, नौ, दस',
  periods: {
    today: ['आज( सुबह)?'],
    yesterday: ['कल( रात)?'],
    currentUnit: ['इस {unit}'],
    previousUnit: ['(पिछले|पिछला) {unit}'],
    recentUnits: ['पिछले {count} {unit}'],
    unitsAgo: ['{count} {unit} पहले'],
    currentWeekend: ['इस (वीकेंड|सप्ताहांत)'],
    previousWeekend: ['पिछले (वीकेंड|सप्ताहांत)'],
    currentWeekday: ['इस {weekday}'],
    weekday: ['पिछले {weekday}'],
    previousMonth: ['(पिछले|पिछली) {month}'],
    monthOfPreviousYear: ['पिछले (साल|वर्ष) {month}'],
    calendarDate: ['{month} {year}', '{day} {month}( {year})?'],
  },
  ranges: {
    during: '{period} (का|की|के|में|को|वाला|वाली|वाले)',
    since: '{period} से',
    after: '{period} के बाद',
    before: '{period} (से|के) पहले',
  },
  questionWords: 'क्या कौन कब कहाँ कैसे क्यों कितना कितनी कितने किस',
  stopWords: `इस उस एक और का कि किया की के को खोजो था थी थे दिखाओ दिखाएँ ने पर बारे मुझे में मेरा मेरी मेरे मैं
    मैंने यह या लिए वह वाला वाली वाले वो सब सभी से सेव है हैं`,
};
