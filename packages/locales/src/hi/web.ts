export const web = {
  openApp: 'ऐप खोलें',
  continueInApp: { title: 'Save Search में जारी रखें', body: 'यह लिंक आपके फ़ोन के ऐप में खुलता है।' },
  notFound: { title: 'पेज नहीं मिला', body: 'यह लिंक गलत है, या इसे शेयर करना बंद कर दिया गया है।' },
};
