export const drawer = {
  library: 'लाइब्रेरी',
  search: 'खोज',
  tags: 'टैग',
  reminders: 'रिमाइंडर',
  automations: 'ऑटोमेशन',
  team: 'टीम',
  import: 'इंपोर्ट',
  trash: 'ट्रैश',
  settings: 'सेटिंग',
  close: 'मेन्यू बंद करें',
  plan: { free: 'फ़्री प्लान', usage: '{{limit, number}} में से {{itemCount, number}} आइटम', unlimited: 'अनलिमिटेड सेव' },
};
